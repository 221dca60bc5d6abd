import { expect } from '@playwright/test';

import { COLORS } from '../src/constants/colors';
import { readShared } from '../test/support/shared';
import { writtenChart } from '../test/support/written-chart';
import { control, press, shown, test } from './support/app';
import { importSongs } from './support/import-songs';
import { seedSongs } from './support/seed-songs';

const A_FEW_SCREENS_OF_ROWS = 40;

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the page has the app's ${colorScheme} colour before the app has loaded`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');
    const channels = Buffer.from(COLORS[colorScheme].page.slice(1), 'hex');
    await expect(page.locator('html')).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
  });
}

test('a toast gives way to a sheet that opens', async ({ page }) => {
  await page.goto('/sounds?styleId=medium-swing');
  await press(page, /^Apply to all/);
  await expect(control(page, 'Undo')).toBeVisible();
  await press(page, /^Chords:/);
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await control(page, 'Undo').count()).toBe(0);
});

test('under a chart, the Library keeps its place and draws no more rows', async ({ page }) => {
  await importSongs(page, readShared('charts', 'links', 'jazz1460.txt'));
  await control(page, '26-2').hover();
  await page.mouse.wheel(0, 3000);
  await press(page, 'Alone Together');
  await control(page, 'Open player').waitFor();
  await press(page, 'Back');
  await expect(shown(page, '1,460 songs')).toBeVisible();
  expect(await page.getByLabel(/^More for/).count()).toBeLessThan(A_FEW_SCREENS_OF_ROWS);
  await expect(control(page, 'Alone Together')).toBeInViewport();
});

test('under another screen, a long chart keeps its place and draws no more rows', async ({ page }) => {
  const [address] = await seedSongs(page, [writtenChart(Array(999).fill('C7').join(' | '))]);
  await page.goto(address);
  await control(page, 'Measure 1: C7').hover();
  await page.mouse.wheel(0, 3000);
  await expect(control(page, 'Measure 1: C7')).not.toBeInViewport();
  for (const step of ['Open player', 'Sounds', 'Organ combo', 'Back', 'Close player']) await press(page, step);
  expect(await page.getByTestId('measure-row').count()).toBeLessThan(A_FEW_SCREENS_OF_ROWS);
  await expect(control(page, 'Measure 1: C7')).not.toBeInViewport();
});

test('a double tap on a row selects none of its text', async ({ page }) => {
  await page.goto('/settings');
  await shown(page, 'Handwritten').dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe('');
});
