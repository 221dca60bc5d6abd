import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { createPlaylist, playlistRecords } from '@/features/playlists/store';
import { practiceRecords, setPractice } from '@/features/practice/store';
import { preferenceRecords } from '@/features/preferences/store';
import { recordingRecords } from '@/features/recordings/store';
import { addSongs, songList } from '@/features/songs/store';
import { billing } from '@/lib/device/billing';
import { readChartLinks } from '@/lib/formats/chart-link/read';
import { storage } from '@test/doubles/async-storage';
import { disk, File } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { loadStores, press, renderApp, settle, type } from '@test/support/render-app';
import { addTake, madeUpTune } from '@test/support/songbook';

const rows = () => screen.queryAllByLabelText(/^More for /).map(({ props }) => props.accessibilityLabel.slice(9));
const playlistNames = () => playlistRecords.get().map(({ name }) => name);

async function seed() {
  await loadStores();
  return addSongs([madeUpTune('Água Fria', 'Trad.'), madeUpTune('Midnight Bus', 'Anon.'), madeUpTune('The Zigzag')]);
}

test('acceptance 1: a fresh install shows the empty state', async () => {
  await renderApp();
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create a song' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from forum' })).toBeOnTheScreen();
});

test('songs that cannot be read are never shown as an empty library', async () => {
  storage.failsRead = (key) => key.startsWith('songs/');
  await renderApp();
  await press('Open the rest');
  expect(screen.getByText('Some songs are missing from this list')).toBeOnTheScreen();
  expect(screen.queryByText('No songs yet')).toBeNull();
});

test('search narrows the list, and the sort is remembered', async () => {
  await seed();
  await renderApp();
  expect(rows()).toEqual(['Água Fria', 'Midnight Bus', 'The Zigzag']);
  await type('Search songs', 'AGUA');
  expect(rows()).toEqual(['Água Fria']);
  await press('Composer', 'radio');
  await renderApp();
  expect(rows()).toEqual(['Midnight Bus', 'Água Fria', 'The Zigzag']);
  await act(() => addSongs([madeUpTune('Newest')]));
  await press('Date', 'radio');
  expect(rows()[0]).toBe('Newest');
});

test('acceptance 12: deleting a song takes it out of its playlists and deletes its recording', async () => {
  const [song, other] = await seed();
  await createPlaylist('Gig', [song.id, other.id]);
  await createPlaylist('Lesson', [song.id]);
  await addTake(song.id);
  await renderApp();
  await press('More for Água Fria');
  await press('Delete song');
  expect(screen.getByText(/leaves 2 playlists.*1 recording will be deleted/)).toBeOnTheScreen();
  await press('Delete');

  await renderApp();
  expect(rows()).toEqual(['Midnight Bus', 'The Zigzag']);
  expect(playlistRecords.get().map(({ songIds }) => songIds)).toEqual([[other.id], []]);
  expect(recordingRecords.get()).toEqual([]);
  expect(disk.namesIn('takes')).toEqual([]);
});

test('a song whose take cannot be deleted stays in its playlist, and a second try leaves nothing behind', async () => {
  const [song] = await seed();
  await createPlaylist('Gig', [song.id]);
  await addTake(song.id);
  await renderApp();
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('The file is in use');
  });
  for (const name of ['More for Água Fria', 'Delete song', 'Delete']) await press(name);
  expect(screen.getByText('The file is in use')).toBeOnTheScreen();
  expect([rows()[0], playlistRecords.get()[0].songIds]).toEqual(['Água Fria', [song.id]]);

  for (const name of ['More for Água Fria', 'Delete song', 'Delete']) await press(name);
  await renderApp();
  expect([rows(), disk.namesIn('takes')]).toEqual([['Midnight Bus', 'The Zigzag'], []]);
});

test('a playlist is made, filled, reordered, shared, renamed and deleted', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [song] = await seed();
  setPractice(song.id, { transposition: -2, repeats: 4 });
  await practiceRecords.save((records) => records);
  await createPlaylist('Lesson');
  await renderApp('/playlists');
  await press('New playlist');
  await type('Name', 'Gig');
  await press('Save');
  await press('Add songs');
  for (const title of ['The Zigzag', 'Água Fria', 'Midnight Bus']) await press(title, 'checkbox');
  await press('Add 3 songs');
  await press('Reorder songs');
  for (const move of ['Água Fria down', 'Água Fria up', 'Água Fria up']) await press(`Move ${move}`);
  expect(screen.getByLabelText('Move Água Fria up')).toBeDisabled();
  await press('Done');
  await press('More for Midnight Bus');
  await press('Remove from playlist');
  await press('Playlist actions');
  await press('Share playlist');
  await settle();
  const shared = readChartLinks(share.mock.calls[0][0].message);
  expect([shared.playlistName, ...shared.songs.map(({ chart }) => chart.title)]).toEqual(['Gig', 'Água Fria', 'The Zigzag']);
  expect(shared.songs).toMatchObject([{ transposition: 10, repeats: 4 }, { transposition: 0, repeats: null }]);

  await press('Back');
  await press('Reorder playlists');
  await press('Move Gig up');
  expect(screen.getByLabelText('Move Gig up')).toBeDisabled();
  await press('Done');
  await press('More for Gig');
  await press('Rename');
  await type('Name', 'Friday');
  await press('Save');
  expect(playlistNames()).toEqual(['Friday', 'Lesson']);
  await press('More for Friday');
  await press('Delete playlist');
  await press('Delete');
  expect(playlistNames()).toEqual(['Lesson']);
  expect(songList.get()).toHaveLength(3);
});

test('an exercise is copied to the songs, and a song is added to a new playlist', async () => {
  await renderApp('/exercises');
  const [title] = rows();
  await press(`More for ${title}`);
  await press('Copy to my songs');
  await press('Songs', 'tab');
  await press(`More for ${title}`);
  await press('Add to playlist');
  await type('Name', 'Warm-up');
  await press('Save');
  expect(playlistRecords.get()).toMatchObject([{ name: 'Warm-up', songIds: [songList.get()[0].id] }]);
});

test('settings are kept, purchases are restored, and the credits give the licences', async () => {
  await renderApp('/settings');
  await press('B♭', 'radio');
  await press('Clean', 'radio');
  await press('Increase recording delay');
  system.isConnected = false;
  await press('Restore purchases');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  await billing.buy('brazil');
  system.isConnected = true;
  await press('Retry');
  expect(screen.getByText('1 pack is unlocked')).toBeOnTheScreen();

  await renderApp('/settings');
  expect(preferenceRecords.get()).toMatchObject({ globalTransposition: 'Bb', chordFont: 'clean', recordingDelayMs: 10 });
  expect(screen.getByText(/^The app collects no data about you/)).toBeOnTheScreen();
  await press('Credits and licences');
  await press('Leland');
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test('the reminder stays until a backup is saved, which a new phone restores', async () => {
  const [song] = await seed();
  await addTake(song.id);
  await renderApp();
  for (const answer of ['Not yet', 'Yes, it is saved']) {
    await press('Back up');
    await settle(1000);
    await press(answer);
  }
  expect(screen.queryByText('Changes not backed up')).toBeNull();

  storage.reset();
  disk.reset();
  await renderApp('/settings');
  system.fileToPick = 'some other file';
  await press('Restore from a backup');
  expect(screen.getByText(/not a Chord Chart Music backup.\sNothing was changed/)).toBeOnTheScreen();
  await press('OK');
  system.fileToPick = system.sharedFiles[0].bytes;
  await press('Restore from a backup');
  expect(await screen.findByText(/Added 3 songs, 1 recording/)).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByText(/^Last backup [^·]+$/)).toBeOnTheScreen();
});
