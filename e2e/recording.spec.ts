import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { CHROMIUM } from '../scripts/chromium';
import { EXERCISES } from '../src/lib/music/exercises/exercises';
import { press, shown, test } from './support/app';

test.use({ launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, '--use-fake-device-for-media-stream'] } });

async function tapRecord(page: Page): Promise<void> {
  await page.goto(`/song/${EXERCISES[0].id}`);
  await press(page, 'Open player');
  await press(page, 'Record');
}

test('with the microphone denied, Record explains and saves nothing', async ({ page }) => {
  await tapRecord(page);
  await expect(shown(page, 'Recording needs the microphone')).toBeVisible();
  await page.goto('/recordings');
  await expect(shown(page, 'No recordings yet')).toBeVisible();
});

test('a take is saved on Stop and exports as a WAV file with sound in it', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await tapRecord(page);
  await page.waitForTimeout(5000);
  await press(page, 'Stop recording');
  await expect(shown(page, 'Take 1 saved')).toBeVisible();
  await page.goto('/recordings');
  await press(page, 'More for Take 1');
  const download = page.waitForEvent('download');
  await press(page, 'Export');
  const wav = readFileSync(await (await download).path());
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  expect(wav.filter(Boolean).length).toBeGreaterThan(20_000);
});
