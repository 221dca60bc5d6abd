import { COUNT_IN_KEY, DRUMS } from '@/lib/band/drum-keys';
import { SOUNDS } from '@/lib/band/sounds';
import {
  between,
  centsFromKey,
  clickRatio,
  levelDb,
  levelsDb,
  onsetSeconds,
  peakOf,
  periodCentsFromKey,
  phoneShareDb,
} from '@test/support/audio-measures';
import { bank, playDry } from '@test/support/play-notes';

/** Four beats at 40 BPM. */
const LONG_SECONDS = 6;
const SILENCE_DB = -65;
const TUNERS = [
  ['fundamental', (signal: Float32Array, key: number) => centsFromKey(signal, key, 1)],
  ['first partials', centsFromKey],
  ['period', periodCentsFromKey],
] as const;

describe.each(SOUNDS.filter(({ parts }) => !parts.includes('drums')))('$id', ({ id, technique, parts, isEnsemble }) => {
  let notes: { key: number; isHard: boolean; signal: Float32Array }[];
  /** The keys whose measure breaks the rule, each with that measure. */
  const faults = (measure: (note: (typeof notes)[0], index: number) => number, limit: number) =>
    notes.map((note, index) => [note.key, measure(note, index)]).filter(([, value]) => !(value <= limit));

  beforeAll(() => {
    // Each zone plays one of its keys, in turn the lowest, the middle and the highest.
    notes = bank.sound(id).zones.map(({ lowKey, highKey, lowVelocity }, index) => {
      const key = Math.min(highKey, lowKey + (index % 3));
      const signal = playDry(id, [{ key, velocity: lowVelocity || 79, seconds: LONG_SECONDS }], LONG_SECONDS + 0.5);
      return { key, isHard: lowVelocity > 0, signal };
    });
  });
  afterAll(() => void (notes = []));

  test.each(TUNERS)('is in tune by its %s', (_, centsOf) => {
    const [from, to] = technique === 'sustain' ? [0.1, 2.5] : [0.03, 0.75];
    expect(faults(({ key, signal }) => Math.abs(centsOf(between(signal, from, to), key)), isEnsemble ? 6 : 3)).toEqual([]);
  });

  if (technique !== 'sustain') {
    test('speaks within 5 ms', () => {
      expect(faults(({ signal }) => onsetSeconds(between(signal, 0, 0.5)), 0.005)).toEqual([]);
    });
  }

  test.each([0.5, 2])('has neighbouring zones within 2 dB over %f s', (seconds) => {
    const levels = notes.map(({ signal }) => levelDb(between(signal, 0, seconds)));
    const stepOf = ({ isHard }, index: number) =>
      notes[index - 1]?.isHard === isHard ? Math.abs(levels[index] - levels[index - 1]) : 0;
    expect(faults(stepOf, 2)).toEqual([]);
  });

  test('holds a long note without cutting off or clicking, and ends it', () => {
    const steepestFallDb = ({ signal }) => {
      const levels = levelsDb(between(signal, 0.3, LONG_SECONDS), 0.1);
      return Math.max(...levels.slice(1).map((level, index) => levels[index] - Math.max(level, SILENCE_DB)));
    };
    expect(faults(steepestFallDb, 12)).toEqual([]);
    expect(faults(({ signal }) => clickRatio(signal), 2.5)).toEqual([]);
    expect(faults(({ signal }) => peakOf(between(signal, LONG_SECONDS + 0.45, LONG_SECONDS + 0.5)), 0)).toEqual([]);
  });

  if (technique === 'sustain' || parts.includes('bass')) {
    test('still sounds at the end of a long note', () => {
      const fallDb = ({ signal }) =>
        levelDb(between(signal, 0.2, 1.2)) - levelDb(between(signal, LONG_SECONDS - 1, LONG_SECONDS));
      expect(faults(fallDb, technique === 'sustain' ? 3 : 33)).toEqual([]);
    });
  }

  if (parts.includes('bass')) {
    test('loses at most 13 dB on a speaker with nothing under 200 Hz', () => {
      expect(faults(({ signal }) => -phoneShareDb(between(signal, 0, 0.5)), 13)).toEqual([]);
    });
  }
});

test.each(SOUNDS.filter(({ parts }) => parts.includes('drums')))(
  '$id has every stroke, prompt and with a clean end',
  ({ id }) => {
    const faults = [...Object.entries(DRUMS), ['count-in', [COUNT_IN_KEY]] as const].flatMap(([name, [key]]) =>
      [40, 100].flatMap((velocity) => {
        const signal = playDry(id, [{ key, velocity }], 3.5);
        const end = signal.findLastIndex((sample) => sample !== 0);
        return [
          peakOf(signal) < 0.005 && `${name} is faint`,
          name !== 'stir' && onsetSeconds(signal) > 0.005 && `${name} is ${onsetSeconds(signal)} s late`,
          peakOf(signal.subarray(end - 20)) > 0.001 && `${name} is cut off`,
        ];
      }),
    );
    expect(faults.filter(Boolean)).toEqual([]);
  },
);
