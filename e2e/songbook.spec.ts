import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { readShared } from '../test/support/shared';
import { control, press, shown, test } from './support/app';
import { importSongs, pasteLink } from './support/import-songs';
import { filesIn } from './support/stored-files';

const FIXTURE = 'test/fixtures/backup-v1.zip';

async function restoreFrom(page: Page, path: string): Promise<void> {
  await press(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from a backup');
  await (await chooser).setFiles(path);
}

async function startWithFixture(page: Page): Promise<void> {
  await page.goto('/');
  await restoreFrom(page, FIXTURE);
  await press(page, 'OK');
  await press(page, 'Back');
}

test('acceptance 1 and 12: from a fresh install to deleting a song with two playlists and a recording', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'No songs yet')).toBeVisible();
  await expect(control(page, 'Create a song')).toBeVisible();
  await restoreFrom(page, FIXTURE);
  await expect(shown(page, /Added 3 songs, 2 playlists, 1 recording/)).toBeVisible();
  await press(page, 'OK');
  await press(page, 'Back');
  expect(await filesIn(page, 'takes')).toHaveLength(1);

  await press(page, 'More for Água Fria');
  await press(page, 'Delete song');
  await press(page, 'Delete');
  await expect(shown(page, '2 songs')).toBeVisible();
  await page.goto('/playlists');
  await expect(control(page, 'Gig')).toContainText('1 song');
  await expect(control(page, 'Lesson')).toContainText('0 songs');
  expect(await filesIn(page, 'takes')).toEqual([]);
});

test('a playlist and a setting are changed, backed up, wiped and restored', async ({ page }) => {
  await startWithFixture(page);
  await press(page, 'Playlists', 'tab');
  await press(page, 'New playlist');
  await control(page, 'Name', 'textbox').fill('Friday');
  await press(page, 'Save');
  await press(page, 'Add songs');
  for (const title of ['Água Fria', 'Every Sign']) await press(page, title, 'checkbox');
  await press(page, 'Add 2 songs');
  await press(page, 'Reorder songs');
  for (const way of ['up', 'down', 'up']) await press(page, `Move Every Sign ${way}`);
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'B♭', 'radio');
  const download = page.waitForEvent('download');
  await press(page, 'Back up now');
  const path = await (await download).path();
  await press(page, 'Yes, it is saved');
  await expect(shown(page, /^Last backup [^·]+$/)).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.goto('/playlists');
  await expect(shown(page, 'No playlists yet')).toBeVisible();
  await restoreFrom(page, path);
  await press(page, 'OK');
  await expect(control(page, 'B♭', 'radio')).toBeChecked();
  await press(page, 'Back');
  await press(page, 'Friday');
  await press(page, 'Reorder songs');
  await expect(control(page, 'Move Every Sign up')).toBeDisabled();
});

test('a browser whose storage fills during an import says so and keeps what it had', async ({ page }) => {
  await startWithFixture(page);
  await page.evaluate(() => localStorage.setItem('ballast', 'x'.repeat(4_900_000)));
  const jazz = readShared('charts', 'links', 'jazz1460.txt');
  await pasteLink(page, jazz);
  await press(page, 'Import all');
  await expect(shown(page, /this browser’s storage is full/)).toBeVisible();
  await page.goto('/');
  await expect(shown(page, '3 songs')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await importSongs(page, jazz);
  await control(page, 'Search songs', 'searchbox').fill('AGUA fria');
  await expect(shown(page, '1 song')).toBeVisible();
});

test('the band can be reached from Import, Settings and Chord lookup', async ({ page }) => {
  await startWithFixture(page);
  for (const name of ['Água Fria', 'Play', 'Back']) await press(page, name);
  for (const way of [['Import'], ['Back', 'Settings'], ['Chord lookup']]) {
    for (const name of way) await press(page, name);
    await control(page, 'Show the chart of Água Fria').click({ trial: true });
  }
  await press(page, 'Stop');
  await expect(control(page, 'Show the chart of Água Fria')).toBeHidden();
});
