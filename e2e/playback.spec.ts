import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { writeChartLink } from '../src/lib/formats/chart-link/write';
import { seededRandom } from '../src/lib/music/random';
import type { Chart } from '../src/lib/music/song';
import { SAMPLE_RATE } from '../src/lib/sampler/audio-format';
import type { Arrangement } from '../src/lib/sampler/renderer';
import { defaultArrangement, renderOffline, secondsAlike, secondsOf } from '../test/support/offline-audio';
import { writtenChart } from '../test/support/written-chart';
import { control, press, shown, test } from './support/app';
import { captureAudio, capturedAudio, clearCapturedAudio, waitForAudio } from './support/audio-capture';
import { importSongs } from './support/import-songs';
import { watchHighlights } from './support/playing-measures';
import { seedSongs, sharedCharts } from './support/seed-songs';

const BLUES = writtenChart('F7 | Bb7 | F7 | F7 | Bb7 | Bdim7 | F7 | D7 | Gm7 | C7 | F7 | C7', { keyRoot: 'F', tempo: 300 });
/** The browser's output is fed in chunks of this many frames, and changes take effect between them. */
const CHUNK_FRAMES = 2048;

const silentFramesBefore = (pcm: Int16Array): number => pcm.findIndex(Boolean) >> 1;
const fromFirstSound = (pcm: Int16Array): Int16Array => pcm.subarray(2 * silentFramesBefore(pcm));

async function openPlayer(page: Page, chart: Chart): Promise<void> {
  await captureAudio(page);
  const [address] = await seedSongs(page, [chart]);
  await page.goto(address);
  await press(page, 'Open player');
  await press(page, 'Count-in', 'switch');
}

async function play(page: Page): Promise<void> {
  await clearCapturedAudio(page);
  await press(page, 'Play');
}

async function expectPlayedToEnd(page: Page, arrangement: Arrangement): Promise<void> {
  await expect(control(page, 'Stop')).toBeDisabled({ timeout: 30_000 });
  const expected = fromFirstSound(renderOffline(arrangement));
  const { pcm } = await capturedAudio(page);
  expect(secondsAlike(expected, pcm)).toBeGreaterThan(secondsOf(expected) - 0.1);
  expect(pcm.subarray(expected.length).some(Boolean)).toBe(false);
}

test('an imported standard plays gapless and unclipped, with the highlight on the sound', async ({ page }) => {
  const chart = { ...sharedCharts('jazz1460.txt').find(({ title }) => title === 'Autumn Leaves')!, tempo: 220 };
  await captureAudio(page);
  await importSongs(page, writeChartLink([chart]));
  await press(page, /^Autumn Leaves/);
  await expect(control(page, 'Play')).toBeVisible();
  const highlights = await watchHighlights(page);
  await page.waitForTimeout(500);
  await play(page);
  await waitForAudio(page, 7);

  const { pcm, sampleRate, heardAtMs } = await capturedAudio(page);
  const whole = renderOffline(defaultArrangement(chart, { countIn: true, repeats: 3 }));
  expect(sampleRate).toBe(SAMPLE_RATE);
  expect(secondsAlike(pcm, fromFirstSound(whole))).toBe(secondsOf(pcm));
  expect(pcm.every((sample) => Math.abs(sample) < 32_767)).toBe(true);

  // The first measure lights up with the count-in, which is two bars at this tempo.
  const moves = (await highlights()).slice(1, 5);
  expect(moves.map(({ measure }) => measure)).toEqual([2, 3, 4, 5]);
  for (const { measure, atMs } of moves) {
    const barline = ((measure + 1) * 4 * 60 * SAMPLE_RATE) / chart.tempo - silentFramesBefore(whole);
    expect(Math.abs(atMs - heardAtMs(barline))).toBeLessThan(100);
  }
});

test('check 6: measures 5–8 with repeats 2 are played twice, and then the band stops', async ({ page }) => {
  await openPlayer(page, BLUES);
  await control(page, /^Measure 5:/).click({ delay: 700 });
  await press(page, /^Measure 8:/);
  await press(page, 'Decrease repeats');
  const highlights = await watchHighlights(page);
  await play(page);
  await expectPlayedToEnd(page, defaultArrangement(BLUES, { loop: { start: 4, end: 7 }, repeats: 2 }));
  expect((await highlights()).map(({ measure }) => measure)).toEqual([5, 6, 7, 8, 5, 6, 7, 8]);
  await expect(page.getByTestId('playing-measure')).toHaveCount(0);
});

test('check 7: the tempo reads 100, 105, 110, 110 and is back at 100 after the stop', async ({ page }) => {
  const chart = writtenChart('C6', { tempo: 100, timeSig: '3/4' });
  await openPlayer(page, chart);
  await press(page, 'Increase repeats');
  await press(page, 'Practice settings');
  await press(page, 'Raise the tempo', 'switch');
  for (let ceiling = 300; ceiling > 110; ceiling -= 5) await control(page, 'Tempo ceiling', 'slider').press('ArrowLeft');
  await press(page, 'Close');
  await play(page);
  for (const [pass, tempo] of [100, 105, 110, 110].entries()) {
    await expect(shown(page, `${tempo} BPM · Pass ${pass + 1}/4`)).toBeVisible();
  }
  await expectPlayedToEnd(page, defaultArrangement(chart, { repeats: 4, tempoStep: 5, tempoMax: 110 }));
  await expect(shown(page, '100 BPM · 4 passes')).toBeVisible();
});

test('a change while playing joins without a seam, and the band goes on away from the chart', async ({ page }) => {
  const chart = { ...BLUES, tempo: 140 };
  await openPlayer(page, chart);
  await play(page);
  await waitForAudio(page, 1);
  await press(page, 'Increase tempo');
  await press(page, 'Back');
  await expect(control(page, 'Show the chart of Tune')).toContainText('141 BPM · Pass 1/3');
  await waitForAudio(page, secondsOf((await capturedAudio(page)).pcm) + 1.5);

  const { pcm } = await capturedAudio(page);
  const opening = defaultArrangement(chart, { repeats: 3 });
  const unchanged = renderOffline(opening);
  const partingChunk = Math.floor((secondsAlike(pcm, fromFirstSound(unchanged)) * SAMPLE_RATE + silentFramesBefore(unchanged)) / CHUNK_FRAMES);
  expect(partingChunk * CHUNK_FRAMES).toBeLessThan(pcm.length / 2 - SAMPLE_RATE);
  // The change came at most a beat before the first note that it moved.
  const isSeamless = [...Array(11).keys()].some((chunksBack) => {
    const faster = defaultArrangement(chart, { repeats: 3, tempo: 141 });
    return secondsAlike(pcm, fromFirstSound(renderOffline(opening, [[(partingChunk - chunksBack) * CHUNK_FRAMES, faster]]))) === secondsOf(pcm);
  });
  expect(isSeamless).toBe(true);
});

test('a student takes a ii–V–I from a fresh install round the keys, with rising tempo', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Exercises', 'tab');
  await control(page, 'Country Waltz').hover();
  await page.mouse.wheel(0, 700);
  await press(page, 'Major ii–V–I');
  await control(page, /^Measure 2:/).click({ delay: 700 });
  await press(page, 'Done');
  await press(page, 'Open player');
  await press(page, 'Count-in', 'switch');
  const { width } = (await control(page, 'Tempo', 'slider').boundingBox())!;
  await control(page, 'Tempo', 'slider').click({ position: { x: width - 1, y: 22 } });
  for (let step = 0; step < 2; step++) await control(page, 'Decrease tempo').click({ delay: 700 });
  await press(page, 'Practice settings');
  await press(page, 'Raise the tempo', 'switch');
  for (let step = 5; step > 1; step--) await press(page, 'Decrease tempo step');
  await press(page, 'Up a fourth', 'radio');
  await press(page, /^Go through all 12 keys/);
  await press(page, 'Close');

  const readouts = await control(page, 'Close player').evaluateHandle((readout) => {
    const seen = new Set<string>();
    new MutationObserver(() => seen.add(readout.textContent)).observe(readout, { subtree: true, childList: true, characterData: true });
    return seen;
  });
  await press(page, 'Play');
  await expect(shown(page, /Pass 12\/12/)).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, '280 BPM · 12 passes')).toBeVisible();
  const passes = (await readouts.evaluate((seen) => [...seen])).filter((text) => text.includes('Pass'));
  const keys = 'C F B♭ E♭ A♭ D♭ G♭ B E A D G'.split(' ');
  expect(passes).toEqual(keys.map((key, pass) => expect.stringContaining(
    `${key}${280 + pass} BPM · Pass ${pass + 1}/12${pass < 11 ? `Next key: ${keys[pass + 1]}` : ''}`,
  )));
});

test('the Player is dragged open, to its full height and shut', async ({ page }) => {
  await page.goto((await seedSongs(page, [BLUES]))[0]);
  const sheet = page.getByRole('region', { name: 'Player' });
  async function dragBy(points: number): Promise<void> {
    const { y } = (await sheet.boundingBox())!;
    await page.mouse.move(150, y + 20);
    await page.mouse.down();
    await page.mouse.move(150, y + 20 + points, { steps: 12 });
    await page.mouse.up();
  }
  await dragBy(-600);
  await expect(control(page, 'Drums volume', 'slider')).toBeInViewport();
  await expect.poll(async () => (await sheet.boundingBox())!.height).toBeGreaterThan(600);
  await dragBy(560);
  await expect(control(page, 'Open player')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('after hammering the transport and navigation, one band plays and no highlight is left', async ({ page }) => {
  await openPlayer(page, BLUES);
  await press(page, 'Close player');
  await press(page, 'Back');
  const random = seededRandom(4);
  const names = ['Play', 'Pause', 'Stop', 'Back', 'Tune', 'Show the chart of Tune', 'Open player', 'Close player'];
  const buttons = page.getByRole('button', { name: new RegExp(`^(${names.join('|')})$`), disabled: false }).filter({ visible: true });
  const pressed = new Set<string | null>();
  for (let step = 0; step < 60 || pressed.size < names.length; step++) {
    // The Player follows its chart by a frame. Without it, Back would be the only choice.
    await control(page, /^(Tune|Open player|Close player)$/).waitFor();
    pressed.add(await buttons.evaluateAll((all: HTMLElement[], chance) => {
      const button = all[Math.floor(chance * all.length)];
      button.click();
      return button.ariaLabel;
    }, random()));
  }
  await page.waitForTimeout(500);
  if (await control(page, 'Tune').isVisible()) await press(page, 'Tune');
  await control(page, 'Stop').dispatchEvent('click');
  await expect(page.getByTestId('playing-measure')).toHaveCount(0);
  await page.waitForTimeout(300);
  await play(page);
  await waitForAudio(page, 1.5);
  const { pcm } = await capturedAudio(page);
  expect(secondsAlike(pcm, fromFirstSound(renderOffline(defaultArrangement(BLUES, { repeats: 3 }))))).toBe(secondsOf(pcm));
});
