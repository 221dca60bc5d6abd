import { expect } from '@playwright/test';

import { readShared } from '../test/support/shared';
import { control, FORUM_ORIGIN, press, shown, test } from './support/app';
import { importSongs, pasteLink } from './support/import-songs';

const FORUM = `${FORUM_ORIGIN}/threads/1`;
const LINK = `irealbook://${['One', 'Two', 'Three'].map((title) => `${title}=Nobody Ann=Pop=C=n=[C   |G7   Z=`).join('')}Friday Set`;
const JAZZ = readShared('charts', 'links', 'jazz1460.txt');

test('a link with three songs adds three songs to the Library', async ({ page }) => {
  await importSongs(page, LINK);
  for (const title of ['One', 'Two', 'Three']) await expect(control(page, title)).toBeVisible();
});

test('random text and a link cut short are not valid charts', async ({ page }) => {
  await pasteLink(page, 'some words that lay in the clipboard');
  await expect(shown(page, 'This link is not a valid chart')).toBeVisible();
  await control(page, 'Chart link or forum address', 'textbox').fill(JAZZ.slice(0, 200));
  await expect(shown(page, '“9.20 Special”: The link is cut short in this song.')).toBeVisible();
});

test('the jazz list imports whole and is there after a reload', async ({ page }) => {
  await importSongs(page, JAZZ);
  await page.reload();
  await expect(shown(page, /1,460 songs/)).toBeVisible();
});

test('a forum that does not answer shows the offline message, and Retry reads it', async ({ page }) => {
  await page.route(FORUM, () => undefined);
  await pasteLink(page, FORUM);
  await expect(shown(page, 'You are offline')).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, 'The forum did not answer within 10 seconds.')).toBeVisible();
  await page.route(FORUM, (route) => route.fulfill({ body: `<a href="${LINK}">Songs</a>`, headers: { 'Access-Control-Allow-Origin': '*' } }));
  await press(page, 'Retry');
  await expect(shown(page, '3 songs found')).toBeVisible();
});

test('a saved page opens, and its set is shared and imports again without doubles', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Open a file');
  await (await chooser).setFiles({ name: 'set.html', mimeType: 'text/html', buffer: Buffer.from(`<a href="${LINK}">Set</a>`) });
  await press(page, 'Friday Set', 'radio');
  await press(page, 'Import all');
  await press(page, 'Playlists', 'tab');
  await press(page, 'More for Friday Set');
  await press(page, 'Share playlist');
  await expect(shown(page, 'Link copied')).toBeVisible();
  await pasteLink(page, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(shown(page, '3 songs already in your library')).toBeVisible();
});
