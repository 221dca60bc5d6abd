import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { control, press, shown, test } from './support/app';

function filesInOutbox(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const outbox = await (await navigator.storage.getDirectory()).getDirectoryHandle('outbox');
    return Array.fromAsync((outbox as unknown as { keys: () => AsyncIterable<string> }).keys());
  });
}

test('each file format is downloaded whole', async ({ page }) => {
  await page.goto('/song/exercise-minor-montuno');
  const download = async (label: string, extension: string): Promise<Buffer> => {
    await press(page, 'Share');
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
    expect(file.suggestedFilename()).toBe(`Minor Montuno.${extension}`);
    return readFileSync(await file.path());
  };

  expect(String(await download('MusicXML', 'musicxml'))).toContain('</score-partwise>');
  expect(String(await download('MIDI', 'mid'))).toMatch(/^MThd/);
  const wav = await download('WAV', 'wav');
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  const aac = await download('AAC', 'aac');
  expect(aac.readUInt16BE(0)).toBe(0xfff1);
  expect(wav.length / aac.length).toBeGreaterThan(4);
  expect(await filesInOutbox(page)).toEqual(['Minor Montuno.aac']);
});

test('Cancel stops a long export and leaves no file', async ({ page }) => {
  await page.goto('/song/exercise-rhythm-changes');
  await press(page, 'Share');
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await press(page, 'AAC');
  await expect(shown(page, /^Making the AAC file: [1-9]\d?%$/)).toBeVisible();
  await press(page, 'Cancel');

  await expect(control(page, 'WAV')).toBeEnabled();
  expect(await filesInOutbox(page)).toEqual([]);
});
