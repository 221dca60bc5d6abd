import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { TOUCH_SIZE } from '../src/constants/metrics';
import { writeChartLink } from '../src/lib/formats/chart-link/write';
import { writtenChart } from '../test/support/written-chart';
import { control, press, test } from './support/app';
import { importSongs, pasteLink } from './support/import-songs';

const LINK = writeChartLink([writtenChart('Dm7 | G7 | C6 | A7', { title: 'Turnaround' })], 'Friday');
const CONTROLS = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link', 'slider'].map((role) => `[role="${role}"]`).join();

/** A tap opens something, which is then scanned. */
type Tap = string | RegExp;

async function faultsOn(page: Page): Promise<string[]> {
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] }).analyze();
  const small = await page.locator(CONTROLS).evaluateAll(
    (controls: HTMLElement[], size) =>
      controls.filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < size).map(({ ariaLabel }) => ariaLabel),
    TOUCH_SIZE,
  );
  return [
    ...violations.filter(({ impact }) => impact === 'serious' || impact === 'critical').map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...small.map((label) => `too small: ${label}`),
  ];
}

async function scan(page: Page, ...taps: Tap[]): Promise<void> {
  if (taps.length === 0) expect.soft(await faultsOn(page), page.url()).toEqual([]);
  for (const tap of taps) {
    await press(page, tap);
    expect.soft(await faultsOn(page), String(tap)).toEqual([]);
  }
}

async function visit(page: Page, address: string): Promise<void> {
  await page.goto(address);
  await scan(page);
}

test.describe('no screen or sheet has a serious accessibility fault or a control too small for a thumb', () => {
  test.use({ viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });

  test('the songbook', async ({ page }) => {
    await visit(page, '/');
    await pasteLink(page, LINK);
    await control(page, 'Import all').waitFor();
    await scan(page);
    await scan(page, 'Import all', 'More for Turnaround', 'Add to playlist');
    await visit(page, '/playlists');
    await visit(page, '/exercises');
    await visit(page, '/recordings');
    await visit(page, '/lookup');
    await visit(page, '/settings');
    await scan(page, 'Credits and licences');
  });

  test('the Chart, the Player and the Editor, in the dark', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await importSongs(page, LINK);
    await scan(page, 'Turnaround');
    for (const sheet of [/^Transpose/, /^Diagrams/, 'Share']) {
      await scan(page, sheet);
      await press(page, 'Close');
    }
    await scan(page, 'Open player', 'Practice settings');
    await press(page, 'Close');
    await scan(page, 'Edit', 'More qualities', 'Signs', 'Bars', 'Delete', 'Song details', 'Back');
  });

  test('styles and sounds', async ({ page }) => {
    await visit(page, '/styles?songId=exercise-minor-montuno');
    await scan(page, 'Buy Brazilian Roots');
    await visit(page, '/sounds?styleId=medium-swing');
    await scan(page, 'Fine-tune drums', /^Chords:/);
  });
});
