import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { FONT_FILES } from '../scripts/font-files';
import { writePrintedPage } from '../src/lib/formats/printed-page';
import type { Chart } from '../src/lib/music/song';
import { defaultArrangement, renderOffline, secondsAlike } from '../test/support/offline-audio';
import { writtenChart } from '../test/support/written-chart';
import { control, press, shown, test } from './support/app';
import { captureAudio, capturedAudio, clearCapturedAudio, waitForAudio } from './support/audio-capture';
import { findInkFaults } from './support/chart-ink';
import { seedSongs, sharedCharts } from './support/seed-songs';

/** The rows' room at 360 points, with height to spare: chords are then largest and most crowded. */
const NARROW_PHONE = { width: 328, height: 3000, minSize: 26, maxSize: 76 };

async function open(page: Page, chart: Chart): Promise<void> {
  const [address] = await seedSongs(page, [chart]);
  await page.goto(address);
}

const measure = (page: Page, number: number) => control(page, new RegExp(`^Measure ${number}:`));

test('check 4: with B♭ set, F7 shows as G7, sounds as F7 and is stored as it was', async ({ page }) => {
  const chart = writtenChart('F7 | F7', { keyRoot: 'F' });
  const storedSongs = () => page.evaluate(() => localStorage.getItem('songs/0'));
  await captureAudio(page);
  await open(page, chart);
  const before = await storedSongs();
  await press(page, 'Transpose: Key F');
  await press(page, 'B♭', 'radio');
  await press(page, 'Close');
  await expect(control(page, 'Measure 1: G7')).toBeVisible();
  await expect(shown(page, 'Key G · B♭ part')).toBeVisible();

  await press(page, 'Open player');
  await press(page, 'Count-in', 'switch');
  await page.evaluate(() => void (Math.random = () => 0));
  await clearCapturedAudio(page);
  await press(page, /^Measure 1:/);
  await press(page, 'Play from here');
  await waitForAudio(page, 1.2);
  const concert = renderOffline(defaultArrangement(chart, { repeats: 3, startMeasure: 0, seed: 0 }));
  const { pcm } = await capturedAudio(page);
  expect(secondsAlike(concert.subarray(2 * (concert.findIndex(Boolean) >> 1)), pcm)).toBeGreaterThan(0.2);
  expect(await storedSongs()).toBe(before);
});

test('check 5: Dm7 G7 C shows as 2m7 57 1', async ({ page }) => {
  await open(page, writtenChart('Dm7 | G7 | C'));
  await press(page, 'Number notation', 'switch');
  for (const name of ['Measure 1: 2m7', 'Measure 2: 57', 'Measure 3: 1']) await expect(control(page, name)).toBeVisible();
  await expect(page.getByTestId('measure-row')).toContainText('2m7571');
});

test('a 32-bar standard shows whole above the mini player, and a long press starts a loop', async ({ page }) => {
  await open(page, sharedCharts('jazz1460.txt').find(({ title }) => title === 'Stella By Starlight')!);
  await expect(measure(page, 32)).toBeInViewport({ ratio: 1 });
  await measure(page, 5).click({ delay: 600 });
  await expect(control(page, 'Play')).toBeInViewport();
  await measure(page, 8).click();
  await expect(control(page, 'Clear loop 5–8')).toBeVisible();
});

test('a 999-bar chart draws only what is near, and follows the band', async ({ page }) => {
  await open(page, writtenChart(Array(999).fill('C7').join(' | '), { tempo: 300, timeSig: '2/4' }));
  await measure(page, 32).click();
  await press(page, 'Play from here');
  await expect(measure(page, 1)).not.toBeInViewport();
  await expect(page.getByTestId('playing-measure')).toBeInViewport();
  expect(await page.getByTestId('measure-row').count()).toBeLessThan(30);
});

test('no symbol overlaps or is cut on a screen 360 wide', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 1600 });
  const [chart] = sharedCharts('all-symbols.html');
  await open(page, chart);
  await expect(measure(page, chart.measures.length)).toBeVisible();
  expect((await page.getByTestId('measure-row').first().boundingBox())?.width).toBe(NARROW_PHONE.width);
  expect(await page.evaluate(findInkFaults)).toEqual([]);
});

// The screen's own layout, drawn by the printed page: opening 400 screens would take minutes.
for (const font of ['handwritten', 'clean'] as const) {
  test(`nothing overlaps or is cut in 200 real charts at that width: ${font}`, async ({ page }) => {
    const everyNth = (file: string, step: number) => sharedCharts(file).filter((_, index) => index % step === 0);
    const charts = [...everyNth('latin50.txt', 2), ...everyNth('jazz1460.txt', 8)].slice(0, 200);
    expect(charts).toHaveLength(200);
    const pageOf = (chart: Chart, fontFiles = {}) => writePrintedPage(chart, { font, feel: '', part: '', fontFiles }, NARROW_PHONE);
    const files = Object.entries(FONT_FILES).map(([face, file]) => [face, readFileSync(`node_modules/${file}`, 'base64')]);
    await page.setViewportSize({ width: NARROW_PHONE.width, height: 640 });
    await page.setContent(pageOf(charts[0], Object.fromEntries(files)));
    await page.evaluate(async (bodies) => {
      await Promise.all([...document.fonts].map((face) => face.load()));
      document.body.innerHTML = bodies;
    }, charts.map((chart) => pageOf(chart).split(/<\/?body>/)[1]).join(''));
    expect(await page.evaluate(findInkFaults)).toEqual([]);
  });
}
