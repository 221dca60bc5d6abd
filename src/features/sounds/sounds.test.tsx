import { act, screen } from 'expo-router/testing-library';

import { packRecords } from '@/features/packs/store';
import { saveSong } from '@/features/songs/store';
import { getBandSetup, stylePrefRecords } from '@/features/style-prefs/store';
import { STYLES } from '@/lib/band/styles';
import { billing } from '@/lib/device/billing';
import { system } from '@test/doubles/system';
import { loadStores, nudge, press, renderApp } from '@test/support/render-app';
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
