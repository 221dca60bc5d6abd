import { expect } from '@playwright/test';

import { EXERCISES } from '../src/lib/music/exercises/exercises';
import { control, press, shown, test } from './support/app';
import { seedSongs } from './support/seed-songs';
import { download, filesIn } from './support/stored-files';

test('each file format is downloaded whole', async ({ page }) => {
  await page.goto('/song/exercise-minor-montuno');
  const exported = async (label: string, extension: string): Promise<Buffer> => {
    await press(page, 'Share');
    const { name, bytes } = await download(page, label);
    expect(name).toBe(`Minor Montuno.${extension}`);
    return bytes;
  };

  expect(String(await exported('MusicXML', 'musicxml'))).toContain('</score-partwise>');
  expect(String(await exported('MIDI', 'mid'))).toMatch(/^MThd/);
  const wav = await exported('WAV', 'wav');
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  const aac = await exported('AAC', 'aac');
  expect(aac.readUInt16BE(0)).toBe(0xfff1);
  expect(wav.length / aac.length).toBeGreaterThan(4);
  expect(await filesIn(page, 'outbox')).toEqual(['Minor Montuno.aac']);
});

test('Cancel stops a long export and leaves no file', async ({ page }) => {
  await page.goto('/song/exercise-rhythm-changes');
  await press(page, 'Share');
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await press(page, 'AAC');
  await expect(shown(page, /^Making the AAC file: [1-9]\d?%$/)).toBeVisible();
  await press(page, 'Cancel');

  await expect(control(page, 'WAV')).toBeEnabled();
  expect(await filesIn(page, 'outbox')).toEqual([]);
});

test('PDF and Print open the print dialog on the chart: 32 bars on one page, in the chord font', async ({ page, context }) => {
  const title = '<b>&"../x';
  const chart = EXERCISES.find(({ id }) => id === 'exercise-rhythm-changes')!;
  const [address] = await seedSongs(page, [{ ...chart, title, composer: title }]);
  const printed: string[] = [];
  await page.exposeFunction('notePrinted', (html: string) => printed.push(html));
  await page.addInitScript('window.print = () => top.notePrinted(`<!doctype html>${document.documentElement.outerHTML}`)');
  await page.goto(address);
  for (const [index, row] of ['PDF', 'Print'].entries()) {
    await press(page, 'Share');
    await press(page, row);
    await expect.poll(() => printed.length).toBe(index + 1);
  }

  const paper = await context.newPage();
  await paper.setContent(printed[0]);
  await expect(paper.locator('h1')).toHaveText(title);
  await expect(paper.locator('b')).toHaveCount(0);
  for (const format of ['A4', 'Letter']) {
    const pdf = (await paper.pdf({ format })).toString('latin1');
    expect(pdf).toContain('/Count 1\n');
    expect(pdf).toMatch(/FontName \/\w+\+MuseJazz/);
  }
});
