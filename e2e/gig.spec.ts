import { expect } from '@playwright/test';

import { CHROMIUM } from '../scripts/chromium';
import { readShared } from '../test/support/shared';
import { control, press, shown, test } from './support/app';
import { watchHighlights } from './support/playing-measures';
import { download } from './support/stored-files';

const SET = ['Cherokee', 'Oleo'];
const WAV_BYTES_PER_SECOND = 44_100 * 4;

test.use({
  viewport: { width: 360, height: 640 },
  permissions: ['microphone'],
  launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, '--use-fake-device-for-media-stream'] },
});

test('a tenor player imports the jazz list, builds a set, loops a bridge and records it', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Settings');
  await press(page, 'B♭', 'radio');
  await press(page, 'Back');
  await press(page, 'Import from forum');
  await control(page, 'Chart link or forum address', 'textbox').fill(readShared('charts', 'links', 'jazz1460.txt'));
  await press(page, 'Import all');

  await press(page, 'Playlists', 'tab');
  await press(page, 'Create a playlist');
  await control(page, 'Name', 'textbox').fill('Friday');
  await press(page, 'Save');
  await press(page, 'Add songs');
  for (const title of SET) {
    await page.getByLabel('Search songs to add').fill(title);
    await press(page, title, 'checkbox');
  }
  await press(page, 'Add 2 songs');
  await expect(shown(page, '2 songs')).toBeVisible();

  await press(page, 'Oleo');
  await expect(control(page, 'Transpose: Key C · B♭ part')).toBeVisible();
  await press(page, /^Loop section B/);
  await expect(control(page, 'Measure 11: E7')).toBeVisible();
  await press(page, 'Open player');
  for (const end of [/^Measure 11:/, /^Measure 18:/]) await expect(control(page, end)).toBeInViewport({ ratio: 0.9 });
  for (let repeats = 3; repeats > 1; repeats--) await press(page, 'Decrease repeats');
  await press(page, 'Count-in', 'switch');
  const tempo = Number(await control(page, 'Tempo', 'slider').getAttribute('aria-valuenow'));
  const highlights = await watchHighlights(page);
  await press(page, 'Record');

  await expect(shown(page, 'Take 1 saved')).toBeVisible({ timeout: 40_000 });
  expect((await highlights()).map(({ measure }) => measure)).toEqual([11, 12, 13, 14, 15, 16, 17, 18]);
  const toast = (await page.getByRole('status').filter({ hasText: 'Take 1 saved' }).boundingBox())!;
  const player = (await control(page, 'Player', 'region').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan(player.y);

  await press(page, 'Play');
  await control(page, 'Pause').waitFor();
  expect(await shown(page, 'Take 1 saved').count()).toBe(0);
  await press(page, 'Stop');

  await press(page, 'Recordings');
  await expect(control(page, 'Take 1')).toContainText(`C · ${tempo} BPM`);
  await press(page, 'More for Take 1');
  const { bytes } = await download(page, 'Export');
  expect(bytes.length / WAV_BYTES_PER_SECOND).toBeGreaterThan((8 * 4 * 60) / tempo);
});
