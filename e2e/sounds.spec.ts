import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { withPart } from '../src/features/style-prefs/style-pref';
import type { BandSetup } from '../src/lib/band/band-setup';
import type { Chart } from '../src/lib/music/song';
import { defaultArrangement, renderOffline, secondsAlike, secondsOf } from '../test/support/offline-audio';
import { writtenChart } from '../test/support/written-chart';
import { control, press, shown, test } from './support/app';
import { captureAudio, capturedAudio, clearCapturedAudio, waitForAudio } from './support/audio-capture';
import { seedSongs } from './support/seed-songs';

const SWING = writtenChart('Dm7 | G7 | C6 | A7', { tempo: 200 });
const BOSSA = { ...SWING, styleId: 'bossa-nova' };

async function waitForSaved(page: Page, choice: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('style-prefs'))).toContain(choice);
}

async function expectBand(page: Page, address: string, chart: Chart, personalise: (usual: BandSetup) => BandSetup): Promise<void> {
  await page.goto(address);
  await press(page, 'Open player');
  await control(page, 'Count-in', 'switch').setChecked(false);
  await clearCapturedAudio(page);
  await press(page, 'Play');
  await waitForAudio(page, 2);

  const { pcm } = await capturedAudio(page);
  const usual = defaultArrangement(chart, { repeats: 3 });
  const secondsLike = (setup: BandSetup): number => {
    const whole = renderOffline({ ...usual, setup });
    return secondsAlike(pcm, whole.subarray(2 * (whole.findIndex(Boolean) >> 1)));
  };
  expect(secondsLike(personalise(usual.setup))).toBe(secondsOf(pcm));
  expect(secondsLike(usual.setup)).toBeLessThan(1);
}

test('two styles keep their own bands through a reload, and each is what is heard', async ({ page }) => {
  await captureAudio(page);
  const [swing, bossa] = await seedSongs(page, [SWING, BOSSA]);
  await page.goto(`/sounds?styleId=${SWING.styleId}`);
  await press(page, /^Chords:/);
  await press(page, /^Drawbar organ/, 'radio');
  await press(page, 'Done');
  await waitForSaved(page, 'drawbar-organ');
  await page.goto(`/sounds?styleId=${BOSSA.styleId}`);
  await press(page, /^Layer:/);
  await press(page, /^Vibraphone/, 'radio');
  await press(page, 'Done');
  await press(page, 'Fine-tune bass');
  await press(page, 'Sparse', 'radio');
  await waitForSaved(page, 'sparse');

  await expectBand(page, swing, SWING, (usual) => withPart(usual, 'chords', { soundId: 'drawbar-organ' }));
  await expectBand(page, bossa, BOSSA, (usual) => (
    withPart(withPart(usual, 'layer', { soundId: 'vibraphone' }), 'bass', { density: 'sparse' })
  ));
});

test('the picker and a part’s sounds open at the current choice, on a phone on its side', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const [address] = await seedSongs(page, [{ ...SWING, styleId: 'trad-jazz' }]);
  await page.goto(address.replace('/song/', '/styles?songId='));
  await expect(control(page, /^Trad Jazz/, 'radio')).toBeInViewport({ ratio: 1 });
  await press(page, 'Sounds for Trad Jazz');
  await press(page, /^Chords:/);
  await expect(control(page, /^Banjo/, 'radio')).toBeInViewport({ ratio: 1 });
  await press(page, 'Show Pianos');
  await expect(control(page, /^Grand piano/, 'radio')).toBeInViewport({ ratio: 1 });
});

test('a card shows the longest name whole on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(`/sounds?styleId=${SWING.styleId}`);
  await press(page, /^Chords:/);
  await press(page, /^Twelve-string/, 'radio');
  await press(page, 'Done');
  const card = control(page, /^Chords:/);
  await expect(card).toContainText('Yours');
  const spareWidth = await card.getByText('Twelve-string guitar').evaluate((name) => {
    const letters = document.createRange();
    letters.selectNodeContents(name);
    return name.getBoundingClientRect().width - letters.getBoundingClientRect().width;
  });
  expect(spareWidth).toBeGreaterThanOrEqual(0);
});

test('Undo is offered in the lowest third of a phone on its side', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto(`/sounds?styleId=${SWING.styleId}`);
  await press(page, /^Apply to all/);
  const undo = await control(page, 'Undo').boundingBox();
  expect(undo?.y).toBeGreaterThan(260);
});

test('check 11: Buy while offline says so, and the pack stays locked', async ({ page, context }) => {
  const [address] = await seedSongs(page, [BOSSA]);
  await page.goto(address.replace('/song/', '/styles?songId='));
  await expect(control(page, 'Buy Brazilian Roots')).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Buy Brazilian Roots');
  await expect(shown(page, 'You are offline')).toBeVisible();
  await press(page, /^Pay/);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await press(page, 'Close');
  await expect(control(page, 'Buy Brazilian Roots')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(control(page, 'Buy Brazilian Roots')).toBeVisible();
});
