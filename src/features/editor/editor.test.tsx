import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getPractice, setPractice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { getSong, saveSong, songList } from '@/features/songs/store';
import { styleOf } from '@/lib/band/styles';
import { measureText } from '@/lib/music/chord-symbol';
import { storage } from '@test/doubles/async-storage';
import { loadStores, press, renderApp, settle, type } from '@test/support/render-app';

const bar = (root, quality, signs = {}) => ({ chords: [{ beat: 1, root, quality, bass: null, noChord: false }], ...signs });
const measure = (name) => screen.getByRole('button', { name });
const barsOf = (id) => getSong(id).measures.map((each) => measureText(each));

async function openSong(measures = [bar('F', '7'), bar('F#', 'o7')], prepare = (_id) => {}) {
  await loadStores();
  const details = { title: 'Tune', composer: '', styleId: 'medium-swing', keyRoot: 'F', keyMode: 'major', tempo: 120 };
  const song = await saveSong({ ...details, timeSig: '4/4', measures });
  await renderApp(`/edit?id=${song.id}`);
  act(() => prepare(song.id));
  return song;
}

async function pressAll(...names) {
  for (const name of names) await press(name);
}

test('checks 2 and 3: a song needs a title; with one, a 12-bar song in F shows as 3 rows and joins the Library', async () => {
  await renderApp();
  await pressAll('Create a song', 'Save');
  expect(screen.getByText('Give the song a title.')).toBeTruthy();
  expect(songList.get()).toEqual([]);

  await type('Title', 'Test Blues');
  await press('12-bar', 'radio');
  await press('Key of F', 'radio');
  await pressAll('Enter chords', 'B♭', '7', 'Save');
  const [{ id, keyRoot }] = songList.get();
  expect(screen).toHavePathname(`/song/${id}`);
  expect([keyRoot, barsOf(id).length, barsOf(id)[0]]).toEqual(['F', 12, 'B♭7']);
  expect(screen.getAllByTestId('measure-row')).toHaveLength(3);
  await press('Back');
  expect(screen.getByText('Test Blues')).toBeTruthy();
});

test('a horn player reads and types written pitch, and untouched chords keep their spelling', async () => {
  const { id } = await openSong(undefined, () => setPreferences({ globalTransposition: 'Bb' }));
  expect(screen.getByText('Written for B♭')).toBeTruthy();
  expect(measure('Measure 1: G7')).toBeTruthy();
  await pressAll('C', 'm7', 'Save');
  expect(barsOf(id)).toEqual(['B♭m7', 'F♯°7']);
});

test('an ending 2 with no ending 1 is flagged at its bar and bars saving', async () => {
  await openSong([bar('F', '7'), bar('C', '7', { ending: 2 })]);
  await press('Save');
  expect(screen.getByText('Bar 2: Ending 2 needs an ending 1 before it.')).toBeTruthy();
  expect(screen).toHavePathname('/edit');
});

test('edits outlive the app and a failed save, and leaving asks first', async () => {
  const song = await openSong();
  await pressAll('G', 'm7');
  await renderApp(`/song/${song.id}`);
  act(() => router.push(`/edit?id=${song.id}`));
  await settle();
  expect(screen.getByText('Unsaved changes restored')).toBeTruthy();

  storage.failsWrite = () => true;
  await press('Save');
  expect(screen.getByText('Not saved. Your changes are still here.')).toBeTruthy();
  storage.restart();
  await pressAll('Back', 'Keep editing');
  expect(measure('Measure 1: Gm7')).toBeTruthy();

  await pressAll('Back', 'Discard changes');
  expect(screen).toHavePathname(`/song/${song.id}`);
  await renderApp(`/edit?id=${song.id}`);
  expect(measure('Measure 1: F7')).toBeTruthy();
});

test('a new key, tempo and length are not hidden by the practice settings', async () => {
  const stale = { tempo: 90, transposition: 2, loopStart: 0, loopEnd: 1, repeats: 7 };
  const { id } = await openSong(undefined, (songId) => setPractice(songId, stale));
  fireEvent(measure('Measure 1: F7'), 'longPress');
  await pressAll('Duplicate', 'Song details');
  await type('Tempo', '180');
  await press('Key of G', 'radio');
  await pressAll('Move the chords', 'Save');
  expect(barsOf(id)).toEqual(['G7', 'G7', 'G♯°7']);
  expect(getPractice(id)).toMatchObject({ tempo: null, transposition: 0, loopStart: null, repeats: 7 });
});

test('a blank form can be chosen after the time signature', async () => {
  await renderApp('/edit');
  await type('Title', 'Waltz');
  await press('3/4', 'radio');
  await press('16-bar', 'radio');
  await press('Save');
  const { timeSig, measures } = getSong(songList.get()[0].id);
  expect([timeSig, measures.length]).toEqual(['3/4', 16]);
});

test('a new song’s tempo follows its style and meter until one is typed', async () => {
  const tempo = () => Number(screen.getByLabelText('Tempo').props.value);
  await renderApp('/edit');
  await press('Style: Medium Swing');
  await press('Latin', 'radio');
  await press(/^Samba/, 'radio');
  expect(tempo()).toBe(styleOf('samba').tempo);
  await press('2/4', 'radio');
  expect(tempo()).toBe(styleOf('samba').tempo / 2);
  await type('Tempo', '88');
  await press('4/4', 'radio');
  expect(tempo()).toBe(88);
});
