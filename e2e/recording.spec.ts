import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { pcmBytes, wavHeader } from '../src/lib/formats/wav';
import { EXERCISES } from '../src/lib/music/exercises/exercises';
import { control, press, shown, test } from './support/app';
import { download, filesIn } from './support/stored-files';

const CLICK_FRAMES = 22_050;
/** In a take the band alone never reaches this level. */
const CLICK_LEVEL = 20_000;

test.use({
  launchOptions: async ({ launchOptions }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'clicks-'));
    const file = join(folder, 'clicks.wav');
    const clicks = Int16Array.from({ length: 40 * CLICK_FRAMES }, (_, frame) => (
      frame % CLICK_FRAMES < 220 ? 30_000 * Math.sin(frame / 3) : 0
    ));
    writeFileSync(file, Buffer.concat([wavHeader(clicks.length, 1), pcmBytes(clicks)]));
    const microphone = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${file}`];
    await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...microphone] });
    rmSync(folder, { recursive: true });
  },
});

async function tapRecord(page: Page): Promise<void> {
  await page.goto(`/song/${EXERCISES[0].id}`);
  await press(page, 'Open player');
  await press(page, 'Record');
}

function clickFrames(take: Int16Array): number[] {
  const frames: number[] = [];
  for (let frame = 0; 2 * frame < take.length; frame++) {
    if (take[2 * frame] > CLICK_LEVEL && frame > (frames.at(-1) ?? -Infinity) + 1000) frames.push(frame);
  }
  return frames;
}

test('acceptance 10: with the microphone denied, Record says how to allow it and makes no file', async ({ page }) => {
  await tapRecord(page);
  await expect(shown(page, /site settings.*allow the microphone/)).toBeVisible();
  expect([await filesIn(page, 'scratch'), await filesIn(page, 'takes')]).toEqual([[], []]);
});

test('a take holds the microphone’s clicks and the band, even if a second tab opens meanwhile', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await tapRecord(page);
  await press(page, 'Close player');
  await expect(control(page, 'Stop recording')).toHaveText(/0:(0[6-9]|[1-5]\d)/);
  await press(page, 'Pause');
  const secondTab = await context.newPage();
  await secondTab.goto('/recordings');
  await expect(shown(secondTab, 'No recordings yet')).toBeVisible();
  await secondTab.close();
  await press(page, 'Stop recording');
  await press(page, 'Show');
  await expect.poll(() => filesIn(page, 'scratch')).toEqual([]);

  await page.reload();
  await press(page, 'More for Take 1');
  const { bytes } = await download(page, 'Export');
  expect(bytes.readUInt32LE(40)).toBe(bytes.length - 44);
  const take = new Int16Array(new Uint8Array(bytes.subarray(44)).buffer);
  const clicks = clickFrames(take);
  const gaps = clicks.slice(1).map((frame, index) => frame - clicks[index]).sort((a, b) => a - b);
  expect(clicks.length).toBeGreaterThanOrEqual(10);
  expect(Math.abs(gaps[gaps.length >> 1] - CLICK_FRAMES)).toBeLessThan(44);

  // The microphone is mono, so whatever differs between the sides is the band.
  for (const second of [3, 4, 5]) {
    const samples = take.subarray(2 * 44_100 * second, 2 * 44_100 * (second + 1));
    expect(samples.some((left, index) => index % 2 === 0 && Math.abs(left - samples[index + 1]) > 200)).toBe(true);
  }
});

test('unplugging the microphone saves the take so far, and says why it stopped', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(`{
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => (window.microphone = await open(wanted));
  }`);
  await tapRecord(page);
  await expect(control(page, 'Stop recording')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await page.evaluate("microphone.getTracks()[0].dispatchEvent(new Event('ended'))");
  await expect(shown(page, 'The microphone stopped working. Take 1 saved')).toBeVisible();
  await expect.poll(() => filesIn(page, 'scratch')).toEqual([]);
  expect(await filesIn(page, 'takes')).toHaveLength(1);
});
