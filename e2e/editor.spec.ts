import { expect } from '@playwright/test';

import { control, press, shown, test } from './support/app';

test('checks 2 and 3: a song needs a title; with one, a 12-bar song in F shows as 3 rows and joins the Library', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Create a song');
  await press(page, 'Save');
  await expect(shown(page, 'Give the song a title.')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'No songs yet')).toBeVisible();

  await press(page, 'Create a song');
  await control(page, 'Title', 'textbox').fill('Test Blues');
  await press(page, '12-bar', 'radio');
  await press(page, 'Key of F', 'radio');
  await press(page, 'Save');
  await expect(page).toHaveURL(/\/song\//);
  await expect(page.getByTestId('measure-row').filter({ visible: true })).toHaveCount(3);
  await press(page, 'Back');
  await expect(shown(page, 'Test Blues')).toBeVisible();
});

/** The written bars: A with two endings, the bridge, the last A. An empty one holds the chord before it. */
const AABA = [
  'FΔ7', 'Dm7', 'Gm7', 'C7', 'Am7 D7', 'Gm7 C7', 'F6', 'Gm7 C7', 'F6', '',
  'Cm7', 'F7', 'B♭Δ7', '', 'B♭m7', 'E♭7', 'Aø7 D7♭9', 'G7 C7',
  'FΔ7', 'Dm7', 'Gm7', 'C7', 'Am7 D7', 'Gm7 C7', 'F6', '',
];

function keysFor(bar: string): string[] {
  if (bar === '') return ['Next bar'];
  return bar.split(' ').flatMap((chord) => ['Same bar', ...chord.split(/(?<=^[A-G]♭?)(?!♭)/)]).slice(1);
}

test('a 32-bar AABA tune with two endings and 30 changes takes at most 100 taps on a small phone', async ({ page }) => {
  expect(AABA.join(' ').split(' ').filter(Boolean).length).toBe(30);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => sessionStorage.taps++, true);
  });
  await press(page, 'Create a song');
  await control(page, 'Title', 'textbox').fill('Counted Tune');
  await press(page, 'AABA', 'radio');
  await press(page, 'Key of F', 'radio');
  await press(page, 'Enter chords');
  for (const key of AABA.flatMap(keysFor)) await press(page, key);
  await expect(control(page, 'Add a measure')).toBeInViewport({ ratio: 0.9 });
  await press(page, 'Save');

  await expect(page).toHaveURL(/\/song\//);
  const taps = Number(await page.evaluate(() => sessionStorage.taps));
  console.log(`${taps} taps`);
  expect(taps).toBeLessThanOrEqual(100);
  await page.setViewportSize({ width: 390, height: 1400 });
  for (const [index, bar] of AABA.entries()) {
    await expect(control(page, `Measure ${index + 1}: ${bar || 'empty'}`)).toBeVisible();
  }
});

test("the browser's Back button asks first, and unsaved work outlives a reload", async ({ page }) => {
  await page.goto('/');
  await press(page, 'Create a song');
  await control(page, 'Title', 'textbox').fill('Half Done');
  for (const key of ['Enter chords', 'D', 'm7']) await press(page, key);
  await page.evaluate(() => history.back());
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/\/edit$/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/Half Done.*D-7/);

  await page.reload();
  await expect(shown(page, 'Unsaved changes restored')).toBeVisible();
  await expect(control(page, 'Measure 1: Dm7')).toBeVisible();
  await page.evaluate(() => history.back());
  await press(page, 'Save and leave');
  await expect(page).toHaveURL(/\/$/);
  await expect(shown(page, 'Half Done')).toBeVisible();
});
