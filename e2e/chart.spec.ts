import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { FONT_FILES } from '../scripts/font-files';
import { writePrintedPage } from '../src/lib/formats/printed-page';
import type { Chart } from '../src/lib/music/song';
import { defaultArrangement, renderOffline, secondsAlike, secondsOf } from '../test/support/offline-audio';
import { writtenChart } from '../test/support/written-chart';
import { control, press, shown, test } from './support/app';
import { captureAudio, capturedAudio, clearCapturedAudio, waitForAudio } from './support/audio-capture';
import { findInkFaults } from './support/chart-ink';
import { watchHighlights } from './support/playing-measures';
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
  expect(secondsAlike(pcm, concert.subarray(2 * (concert.findIndex(Boolean) >> 1)))).toBe(secondsOf(pcm));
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

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long press that goes on as a drag loops the bars under it, and a plain drag scrolls', async ({ page }) => {
    await open(page, writtenChart(Array(200).fill('C7').join(' | ')));
    const session = await page.context().newCDPSession(page);
    const drag = async (fromMeasure: number, toMeasure: number, holdMs: number) => {
      const [from, to] = [(await measure(page, fromMeasure).boundingBox())!, (await measure(page, toMeasure).boundingBox())!];
      const at = (share: number) => [{ x: from.x + (to.x - from.x) * share + 30, y: from.y + (to.y - from.y) * share + 20 }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      await page.waitForTimeout(holdMs);
      for (const share of [0.25, 0.5, 0.75, 1]) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await drag(15, 6, 700);
    await expect(control(page, 'Clear loop 6–15')).toBeVisible();
    await expect(measure(page, 1)).toBeInViewport({ ratio: 1 });
    await drag(25, 1, 0);
    await expect(measure(page, 1)).not.toBeInViewport();
    await expect(control(page, 'Clear loop 6–15')).toBeVisible();
  });
});

test('on a small phone, diagrams give way to the open Player and return when asked for', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await open(page, writtenChart(Array(32).fill('C7').join(' | ')));
  await press(page, 'Diagrams: Off');
  await press(page, 'Guitar', 'radio');
  await press(page, 'Open player');
  await expect(measure(page, 12)).toBeInViewport({ ratio: 1 });
  await press(page, 'Scales', 'switch');
  await expect(page.getByLabel('Fingerings and scales')).toBeVisible();
});

test('on a tablet in landscape, the Player opens beside the chart and hides no bar', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await open(page, writtenChart(Array(32).fill('C7').join(' | ')));
  await press(page, 'Open player');
  await expect(control(page, 'Mute drums')).toBeInViewport({ ratio: 1 });
  await expect(measure(page, 32)).toBeInViewport({ ratio: 1 });
  const lastBar = (await measure(page, 32).boundingBox())!;
  expect(lastBar.x + lastBar.width).toBeLessThan((await control(page, 'Player', 'region').boundingBox())!.x);
});

test('on a small phone in landscape, the toolbar leaves room for the title', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await open(page, writtenChart('C7 | F7', { title: 'Slow Blues' }));
  await expect(control(page, 'Transpose: Key C')).toBeInViewport({ ratio: 1 });
  expect(await control(page, 'Slow Blues', 'heading').evaluate((title) => title.scrollWidth - title.clientWidth)).toBe(0);
});

test('a live switch to dark reaches every piece of text', async ({ page }) => {
  await page.goto('/lookup');
  const colors = () => page.locator('[dir="auto"], svg text').evaluateAll((texts) =>
    texts.map((text) => getComputedStyle(text)[text.tagName === 'text' ? 'fill' : 'color']));
  await expect(control(page, 'Back')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Chord lookup' })).toHaveCSS('color', 'rgb(245, 245, 247)');
  const switched = new Set(await colors());
  await page.reload();
  await expect(control(page, 'Back')).toBeVisible();
  expect(new Set(await colors())).toEqual(switched);
});

test('a 999-bar chart draws only what is near, and follows the band', async ({ page }) => {
  await open(page, writtenChart(Array(999).fill('C7').join(' | '), { tempo: 300, timeSig: '2/4' }));
  await measure(page, 32).click();
  await press(page, 'Play from here');
  await expect(measure(page, 1)).not.toBeInViewport();
  await expect(page.getByTestId('playing-measure')).toBeInViewport();
  expect(await page.getByTestId('measure-row').count()).toBeLessThan(30);
});

test('a following chart holds still while the end of a loop is being chosen', async ({ page }) => {
  await open(page, writtenChart(Array(200).fill('C7').join(' | '), { tempo: 300, timeSig: '2/4' }));
  await measure(page, 9).click();
  await press(page, 'Play from here');
  await measure(page, 2).click({ delay: 700 });
  const highlights = await watchHighlights(page);
  await expect.poll(async () => (await highlights()).at(-1)?.measure ?? 0).toBeGreaterThanOrEqual(29);
  await expect(measure(page, 2)).toBeInViewport({ ratio: 1 });
});

const drawnRows = (page: Page) => page.locator('[data-testid="measure-row"] > svg, .row > svg').evaluateAll((rows) =>
  rows.map(({ innerHTML }) => innerHTML.replace(/ (fill|stroke)="[^"]*"/g, '')).sort());

for (const [font, fontName] of [['handwritten', 'Handwritten'], ['clean', 'Clean']] as const) {
  const pageOf = (chart: Chart, fontFiles = {}) => writePrintedPage(chart, { font, feel: '', part: '', fontFiles }, NARROW_PHONE);

  test(`a screen 360 wide draws every symbol clear of the others, and just as the printed page does: ${font}`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: NARROW_PHONE.height });
    const [chart] = sharedCharts('all-symbols.html');
    await seedSongs(page, [chart]);
    await page.goto('/');
    await press(page, 'Settings');
    await press(page, new RegExp(`^${fontName}`), 'radio');
    await press(page, 'Back');
    await press(page, chart.title);
    await expect(measure(page, chart.measures.length)).toBeVisible();
    expect(await page.evaluate(findInkFaults)).toEqual([]);
    const onScreen = await drawnRows(page);
    const paper = await page.context().newPage();
    await paper.setContent(pageOf(chart));
    expect(await drawnRows(paper)).toEqual(onScreen);
  });

  // The test above lets the page stand in for the screen: opening 400 screens would take minutes.
  test(`nothing overlaps or is cut in 200 real charts at that width: ${font}`, async ({ page }) => {
    const everyNth = (file: string, step: number) => sharedCharts(file).filter((_, index) => index % step === 0);
    const charts = [...everyNth('latin50.txt', 2), ...everyNth('jazz1460.txt', 8)].slice(0, 200);
    expect(charts).toHaveLength(200);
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
