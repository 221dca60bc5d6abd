import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setPreferences } from '@/features/preferences/store';
import { loadStores, press, renderApp, settle } from '@test/support/render-app';

const TWO_FIVE_ONE = '/song/exercise-major-ii-v-i';

const shownVoicing = () => screen.getByRole('img', { name: /voicing/ });

async function swipe(translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId('voicing-swipe'), [
    { state: State.BEGAN }, { state: State.ACTIVE, translationX }, { state: State.END, translationX },
  ]));
  await settle();
}

test('Chord lookup shows a chosen chord on each instrument, and swipes through its voicings', async () => {
  await renderApp('/lookup?root=H&quality=nonsense&instrument=kazoo');
  expect(shownVoicing()).toHaveAccessibleName(/^C, voicing 1 of \d: frets x 3 2 0 1 0, fingers 3 2 1$/);

  await swipe(120);
  expect(shownVoicing()).toHaveAccessibleName(/voicing 1 of/);
  await swipe(-120);
  expect(shownVoicing()).toHaveAccessibleName(/voicing 2 of \d: frets x 3 5 5 5 3/);

  await press('G', 'radio');
  await press('7', 'radio');
  await press('Ukulele', 'radio');
  expect(shownVoicing()).toHaveAccessibleName(/^G7, voicing 1 of \d: frets 0 2 1 2/);

  await press('Piano', 'radio');
  await press('Next voicing');
  expect(shownVoicing()).toHaveAccessibleName('G7, voicing 2 of 4: right hand B 1, D 2, F 4, G 5');
});

test('a chart shows a scale and a fingering for each chord, and a diagram opens Chord lookup', async () => {
  await renderApp(TWO_FIVE_ONE);
  expect(screen.queryByText('D dorian')).toBeNull();

  await press('Scales', 'switch');
  for (const text of ['D dorian', 'G mixolydian', 'C ionian', 'G A B C D E F']) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }

  await press('Diagrams: Off');
  await press('Ukulele', 'radio');
  await press(/^CΔ7, frets 0 0 0 2/);
  expect(shownVoicing()).toHaveAccessibleName(/^CΔ7, voicing 1 of \d: frets 0 0 0 2/);
});

test('for a horn, scales follow the shown chord and fingerings give the sounding one', async () => {
  await loadStores();
  setPreferences({ globalTransposition: 'Bb', diagramMode: 'guitar', showScales: true });
  await settle(1000);
  await renderApp(TWO_FIVE_ONE);

  await press('DΔ7, sounds CΔ7, frets x 3 2 0 0 0, fingers 3 2, D ionian: D E F♯ G A B C♯');
  expect(shownVoicing()).toHaveAccessibleName(/^CΔ7, /);
  expect(screen.getByText(/At concert pitch/)).toBeOnTheScreen();
});
