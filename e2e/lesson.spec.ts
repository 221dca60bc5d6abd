import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { control, press, test } from './support/app';
import { importSongs } from './support/import-songs';

const TITLE = 'Week 3: <b>&"../x';
const DRAWBAR_ORGAN_PROGRAM = 16;

test('a teacher writes a tune, gives its style an organ combo, prints it and shares it', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Create a song');
  await control(page, 'Title', 'textbox').fill(TITLE);
  for (const key of ['Enter chords', 'D', 'm7', 'G', '7', 'C', '6', 'A', '7♭9', 'Save']) await press(page, key);

  for (const step of ['Open player', 'Sounds', 'Organ combo']) await press(page, step);
  await expect(control(page, 'Chords: Drawbar organ')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Share');
  await press(page, 'Print');
  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText(TITLE);

  await press(page, 'Share');
  const [midi] = await Promise.all([page.waitForEvent('download'), press(page, 'MIDI')]);
  expect(readFileSync(await midi.path()).includes(Buffer.from([0xc0, DRAWBAR_ORGAN_PROGRAM]))).toBe(true);

  await press(page, 'Share');
  await press(page, 'Share link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('irealb://');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto('/credits');
  await page.evaluate(() => localStorage.clear());
  await importSongs(page, link);
  await press(page, TITLE);
  await expect(control(page, 'Measure 4: A7♭9')).toBeVisible();
});
