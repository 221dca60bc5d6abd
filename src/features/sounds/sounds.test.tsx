import { act, screen } from 'expo-router/testing-library';

import { shareAudio, shareMidi } from '@/features/export/song-files';
import { packRecords } from '@/features/packs/store';
import { arrangementOf } from '@/features/player/arrangement';
import { auditionOf } from '@/features/player/audition';
import { playerActions } from '@/features/player/store';
import { setPractice } from '@/features/practice/store';
import { recordingRecords, takeFileName } from '@/features/recordings/store';
import { saveSong } from '@/features/songs/store';
import { getBandSetup, stylePrefRecords } from '@/features/style-prefs/store';
import { defaultSetup } from '@/features/style-prefs/style-pref';
import { styleOf, STYLES } from '@/lib/band/styles';
import { billing } from '@/lib/device/billing';
import { encodeMidi } from '@/lib/formats/midi';
import { pcmBytes } from '@/lib/formats/wav';
import { speaker } from '@test/doubles/expo-audio/speaker';
import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { renderOffline, secondsAlike, secondsOf } from '@test/support/offline-audio';
import { loadStores, nudge, press, renderApp, settle } from '@test/support/render-app';
import { writtenChart } from '@test/support/written-chart';

const SOUNDS = '/sounds?styleId=medium-swing';
const BUY = 'Buy Brazilian Roots';
const button = (name) => screen.queryByRole('button', { name });
const allBands = () => STYLES.map(({ id }) => getBandSetup(id));
const storeChords = (chords) => stylePrefRecords.save(() => [{ styleId: 'medium-swing', parts: { chords }, drumLevels: {}, updatedAt: 1 }]);

beforeEach(loadStores);

describe('a pack', () => {
  async function openStyles() {
    const song = await saveSong(writtenChart('Dm7 | G7', { styleId: 'bossa-nova' }));
    const address = `/styles?songId=${song.id}`;
    await renderApp(address);
    return address;
  }

  afterEach(() => {
    billing.outcome = 'succeed';
  });

  test('check 11: stays locked when Buy is tapped offline, and Retry buys it once online', async () => {
    await openStyles();
    system.isConnected = false;
    await press(BUY);
    expect(screen.getByText('You are offline')).toBeTruthy();
    await press(/^Pay/);
    expect(screen.getByText('You are offline')).toBeTruthy();
    expect(packRecords.get()).toEqual([]);
    system.isConnected = true;
    await press('Retry');
    expect(packRecords.get()).toMatchObject([{ id: 'brazil' }]);
  });

  test('stays locked when the purchase is cancelled', async () => {
    billing.outcome = 'cancelled';
    await openStyles();
    await press(BUY);
    await press(/^Pay/);
    expect(screen.getByText('Purchase cancelled')).toBeTruthy();
    expect(packRecords.get()).toEqual([]);
  });

  test('once bought, offers its styles after a restart', async () => {
    const offered = () => STYLES.filter(({ packId, name }) => packId === 'brazil' && button(`Sounds for ${name}`));
    const address = await openStyles();
    expect(offered()).toEqual([]);
    await press(BUY);
    await press(/^Pay/);
    expect(screen.getByText('Brazilian Roots is unlocked')).toBeTruthy();
    await renderApp(address);
    expect(button(BUY)).toBeNull();
    expect(offered()).toHaveLength(3);
  });
});

test('a sound and a level survive a restart, in their own style only', async () => {
  const bossa = getBandSetup('bossa-nova');
  await renderApp(SOUNDS);
  await press(/^Chords:/);
  await press(/^Tine piano/, 'radio');
  await press('Done');
  await nudge('Bass volume', -1);
  await renderApp(SOUNDS);
  expect(button('Chords: Tine piano')).toBeTruthy();
  expect(getBandSetup('medium-swing').parts.bass.volume).toBeLessThan(80);
  expect(getBandSetup('bossa-nova')).toEqual(bossa);
});

test('a tapped choice is stored at once', async () => {
  await renderApp(SOUNDS);
  await press('Fine-tune bass');
  await press('Sparse', 'radio');
  await act(() => stylePrefRecords.load());
  expect(getBandSetup('medium-swing').parts.bass.density).toBe('sparse');
});

test('an unknown sound falls back to the default and keeps its level', async () => {
  await storeChords({ soundId: 'no-such-sound', volume: 55 });
  await renderApp(SOUNDS);
  expect(button('Chords: Grand piano')).toBeTruthy();
  expect(getBandSetup('medium-swing').parts.chords.volume).toBe(55);
});

test('a reset can be undone', async () => {
  await storeChords({ soundId: 'tine-piano' });
  await renderApp(SOUNDS);
  await press('Reset Medium Swing');
  expect(button('Chords: Grand piano')).toBeTruthy();
  await press('Undo');
  expect(button('Chords: Tine piano')).toBeTruthy();
});

test('a band goes to its whole family and no further, and Undo gives each style its own back', async () => {
  await storeChords({ soundId: 'clavinet' });
  await renderApp(SOUNDS);
  const [before, band] = [allBands(), getBandSetup('medium-swing')];
  expect(band.parts.chords.soundId).toBe('clavinet');
  await press('Apply to all Jazz styles');
  expect(allBands()).toEqual(STYLES.map(({ family }, index) => (family === 'Jazz' ? band : before[index])));
  await press('Undo');
  expect(allBands()).toEqual(before);
});

test('undoing a copy to the family keeps what was changed in this style since', async () => {
  await renderApp(SOUNDS);
  await press('Apply to all Jazz styles');
  await press('Guitar trio');
  await press('Undo');
  expect(button('Chords: Jazz guitar')).toBeTruthy();
});

test('a line-up sets every part, keeps the levels, and gives back a band of the musician’s own', async () => {
  await storeChords({ soundId: 'clavinet', volume: 60 });
  await renderApp(SOUNDS);
  await press('Organ combo');
  expect(['Chords: Drawbar organ', 'Layer: Jazz guitar', 'Bass: Organ pedals'].filter((name) => !button(name))).toEqual([]);
  expect(getBandSetup('medium-swing').parts.chords.volume).toBe(60);
  await press('Undo');
  expect(button('Chords: Clavinet')).toBeTruthy();
});

test('resetting a part leaves the others alone', async () => {
  await storeChords({ soundId: 'clavinet' });
  await renderApp(SOUNDS);
  const before = getBandSetup('medium-swing');
  await press('Fine-tune drums');
  await nudge('Kick level', -2);
  await nudge('Drums tone', 1);
  expect(getBandSetup('medium-swing')).toMatchObject({ drumLevels: { kick: 70 }, parts: { drums: { tone: 10 } } });
  await press('Reset drums');
  expect(getBandSetup('medium-swing')).toEqual(before);
});

test('hand percussion offers only the level that it has, and says when that has silenced it', async () => {
  const levelCount = () => screen.getAllByLabelText(/ level$/).length;
  await renderApp(SOUNDS);
  await press('Fine-tune drums');
  await nudge('Percussion level', -16);
  expect(levelCount()).toBe(5);
  expect(screen.queryByText(/level 0/)).toBeNull();
  await press(/^Drums:/);
  await press(/^Hand percussion/, 'radio');
  expect(screen.getByText('Its level is 0: turn it up under Fine-tune')).toBeTruthy();
  await press('Done');
  expect(levelCount()).toBe(1);
  expect(screen.getByText('Drums · level 0 in Fine-tune')).toBeTruthy();
  expect(button(/^Drums:/).props.accessibilityHint).toBe('Yours, level 0 in Fine-tune, Choose a sound');
  await nudge('Percussion level', 1);
  expect(screen.queryByText(/level 0/)).toBeNull();
});

describe('with a song', () => {
  let id;
  const expectHeard = (arrangement) => expect(secondsAlike(speaker.played(), renderOffline(arrangement))).toBeGreaterThan(0.3);

  beforeEach(async () => {
    await storeChords({ soundId: 'clavinet' });
    ({ id } = await saveSong(writtenChart('Dm7 | G7', { tempo: 240 })));
    speaker.reset();
  });
  afterEach(() => act(playerActions.stop));

  test('the picker marks the personalised style only, and leads to its sounds', async () => {
    await renderApp(`/styles?songId=${id}`);
    expect(screen.getAllByRole('radio', { name: /Yours$/ })).toEqual([screen.getByRole('radio', { name: /^Medium Swing/ })]);
    await press('Sounds for Medium Swing');
    expect(button('Chords: Clavinet')).toBeTruthy();
  });

  test('audio and MIDI exports play the saved band', async () => {
    setPractice(id, { repeats: 1, countIn: false });
    const arrangement = arrangementOf(id);
    expect(arrangement.setup.parts.chords.soundId).toBe('clavinet');
    await Promise.all([shareAudio(id, 'wav', jest.fn()).then(() => shareMidi(id, jest.fn())), settle(2000)]);
    const [wav, midi] = system.sharedFiles.slice(-2).map(({ bytes }) => bytes);
    expect(wav.includes(Buffer.from(pcmBytes(renderOffline(arrangement).subarray(0, 100_000))))).toBe(true);
    expect(midi.equals(Buffer.concat([...encodeMidi(arrangement, arrangement.plan.chart.title)].map(({ bytes }) => bytes)))).toBe(true);
  });

  test('a take holds the saved band', async () => {
    setPractice(id, { countIn: false });
    const heardAs = (setup) => renderOffline(arrangementOf(id, { setup, plan: { seed: 0 } }));
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    await renderApp(`/song/${id}`);
    await press('Open player');
    await press('Record');
    await settle(2500);
    await press('Stop recording');
    random.mockRestore();
    const file = disk.files.get(`file:///documents/takes/${takeFileName(recordingRecords.get()[0].id)}`);
    const take = new Int16Array(new Uint8Array(file.subarray(44)).buffer);
    // A take has the band at 0.6 of its level, to leave room for the microphone.
    const isOf = (band) => take.every((sample, index) => Math.abs(sample - 0.6 * band[index]) <= 1);
    expect(secondsOf(take)).toBeGreaterThan(2);
    expect([isOf(heardAs(null)), isOf(heardAs(defaultSetup(styleOf('medium-swing'))))]).toEqual([true, false]);
  });

  test('a solo in the Player stays out of a band that is changed and copied meanwhile', async () => {
    await renderApp(`/song/${id}`);
    await press('Open player');
    await press('Solo drums');
    await press('Sounds');
    expect(screen.getAllByText(/muted in this song/)).toHaveLength(2);
    await press('Organ combo');
    await press('Apply to all Jazz styles');
    expect(arrangementOf(id).setup.parts.chords).toMatchObject({ soundId: 'drawbar-organ', volume: 0 });
    expect(JSON.stringify(stylePrefRecords.get())).not.toMatch(/volume|solo|mute/);
  });

  test('a tapped sound plays two of its bars', async () => {
    await renderApp(`${SOUNDS}&songId=${id}`);
    await press(/^Bass:/);
    await press(/^Tuba/, 'radio');
    await settle(500);
    expect(getBandSetup('medium-swing').parts.bass.soundId).toBe('tuba');
    expectHeard(auditionOf('medium-swing', id));
  });

  test('comparing plays the default band, saves nothing, and ends when the screen is left', async () => {
    await renderApp(`${SOUNDS}&songId=${id}`);
    await press('Compare with the default', 'switch');
    await settle(500);
    expectHeard(auditionOf('medium-swing', id, defaultSetup(styleOf('medium-swing'))));
    expect(button('Chords: Clavinet')).toBeTruthy();
    await press('Credits');
    expect(screen.getAllByText(/MuseScore General/)).not.toEqual([]);
    await press('Back');
    expect(screen.getByRole('switch', { name: 'Compare with the default' })).not.toBeChecked();
  });

  test('while it plays, only the changed card waits for its change, and a muted part says so', async () => {
    await renderApp(`${SOUNDS}&songId=${id}`);
    act(() => setPractice(id, { mutedParts: ['bass'], countIn: false }));
    act(() => playerActions.play(id));
    await settle(300);
    await nudge('Chords volume', -1);
    expect(screen.getAllByText(/changing…/)).toEqual([screen.getByText('Chords · changing…')]);
    await settle(2500);
    expect(screen.queryByText(/changing…/)).toBeNull();
    await press(/^Bass:/);
    expect(screen.getByText(/^Muted in this song/)).toBeTruthy();
    await press(/^Tuba/, 'radio');
    expect(arrangementOf(id).setup.parts.bass).toMatchObject({ soundId: 'tuba', volume: 0 });
    expect(getBandSetup('medium-swing').parts.bass).toMatchObject({ soundId: 'tuba', volume: 80 });
  });
});
