import { parseDegree, qualityOf } from '@/lib/music/chord-table';
import type { Key } from '@/lib/music/key';
import { mod12, pitchClassOf } from '@/lib/music/pitch';
import type { Harmony } from '@/lib/music/played-bar';

/** What a player may use over a chord, in semitones above its root. */
export interface ChordScale {
  /** By step, from the root at index 0 to the seventh at index 6: the chord's own tone or the one that fits the key. */
  steps: readonly number[];
  /** The root and the written tones. */
  tones: readonly number[];
}

const KEY_SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };

/** Each step's other form, which the key may call for. */
const OTHER_FORM: Record<number, number> = { 2: 1, 3: 4, 4: 3, 5: 6, 8: 9, 9: 8, 10: 11, 11: 10 };

const USUAL_STEPS = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 9, 10],
  dominant: [0, 2, 4, 5, 7, 9, 10],
  suspended: [0, 2, 4, 5, 7, 9, 10],
  altered: [0, 1, 4, 5, 7, 8, 10],
  diminished: [0, 2, 3, 5, 6, 8, 10],
};

function buildScale(qualityId: string, rootInKey: number, mode: Key['mode']): ChordScale {
  const { family, degrees, intervals } = qualityOf(qualityId);
  const tones = [0, ...intervals.map(mod12)];
  const isInKey = (interval: number): boolean => KEY_SCALES[mode].includes(mod12(rootInKey + interval));
  // A secondary dominant still takes its colour from the key; any other foreign chord brings its own.
  const followsKey = family === 'dominant' || family === 'altered' ? isInKey(0) : tones.every(isInKey);
  const steps = USUAL_STEPS[family].map((usual) => (
    followsKey && usual in OTHER_FORM && !isInKey(usual) && isInKey(OTHER_FORM[usual]) ? OTHER_FORM[usual] : usual
  ));
  degrees.forEach((degree, index) => (steps[(parseDegree(degree).step - 1) % 7] = tones[index + 1]));
  if (!degrees.some((degree) => degree.endsWith('5')) && tones.includes(8)) steps[4] = 8;
  return { steps, tones };
}

const scales = new Map<string, ChordScale>();

export function scaleOf({ root, quality }: Harmony, key: Key): ChordScale {
  const rootInKey = mod12(root - pitchClassOf(key.root));
  const id = `${quality} ${rootInKey} ${key.mode}`;
  let scale = scales.get(id);
  if (!scale) scales.set(id, (scale = buildScale(quality, rootInKey, key.mode)));
  return scale;
}
