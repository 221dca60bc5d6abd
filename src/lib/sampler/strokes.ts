import { type Drum, type DrumGroup, DRUMS } from '@/lib/band/drum-keys';

/** How the mixer treats one key of a kit. */
export interface Stroke {
  group: DrumGroup;
  /** It stands to one side of the kick and the snare. */
  isAside: boolean;
  /** How many earlier strokes ring on under a new one: a cymbal's wash does, while a stick damps a head. */
  overlap: number;
  chokedKey: number | null;
  /** It lasts as long as its note, where every other stroke rings out. */
  isHeld: boolean;
  /** Successive strokes differ a little in pitch, since no drummer hits the same spot twice. */
  isVaried: boolean;
}

const ASIDE: Drum[] = ['ride', 'rideBell', 'crash', 'lowTom', 'tambourine', 'cowbell', 'shaker', 'cabasa', 'maracas'];
const RINGING: Drum[] = ['ride', 'crash', 'openTriangle', 'stir'];
const VARIED: Drum[] = ['ride', 'closedHat', 'snare', 'shaker', 'cabasa', 'maracas', 'tambourine'];
const CHOKES: Partial<Record<Drum, Drum>> = {
  closedHat: 'openHat',
  pedalHat: 'openHat',
  mutedTriangle: 'openTriangle',
  mutedSurdo: 'openSurdo',
  shortGuiro: 'longGuiro',
};

function strokeOf(drum: Drum): Stroke {
  const choked = CHOKES[drum];
  return {
    group: DRUMS[drum][1],
    isAside: ASIDE.includes(drum),
    overlap: RINGING.includes(drum) ? 1 : 0,
    chokedKey: choked ? DRUMS[choked][0] : null,
    isHeld: drum === 'stir',
    isVaried: VARIED.includes(drum),
  };
}

export const STROKES = new Map<number, Stroke>(
  (Object.keys(DRUMS) as Drum[]).map((drum) => [DRUMS[drum][0], strokeOf(drum)]),
);
