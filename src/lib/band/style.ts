import type { Drum } from './drum-keys';
import type { Part } from './sounds';

export type StyleFamily = 'Jazz' | 'Latin' | 'Pop' | 'Blues';

/** A pattern (see `rhythm/pattern.ts`), or the usual one followed by its variations. */
export type Figures = string | readonly string[];

export type Kit = Partial<Record<Drum, Figures>>;

export type FillKind = 'swing' | 'triplets' | 'eighths' | 'sixteenths' | 'latin' | 'soft' | 'march' | 'taps';

/** What the band plays. The strokes of each part are listed with its player. */
export interface Groove {
  /** The ratio of the long eighth to the short one, or `jazz`, where it follows the tempo. Even if absent. */
  swing?: number | 'jazz';
  /** The same ratio for sixteenths. */
  sixteenthSwing?: number;
  /** Up to this tempo, the patterns run twice as fast while the chords keep their pace. */
  doublesUpTo?: number;
  /** The players choose freely among their figures instead of keeping to the first. */
  isImprovised?: boolean;
  /** Voicings may add the ninths and thirteenths that fit, and the bass may pass chromatically. */
  isLush?: boolean;
  /** A stroke just before a change keeps to the old chord, unless its pattern marks it as an anticipation. */
  waitsForChanges?: boolean;
  /** A guitar plays small grips high on its top strings. */
  hasSmallGrips?: boolean;
  /** The chords play a montuno, which keys and mallets take high up. */
  isMontuno?: boolean;
  /** Sustaining sounds that play the rhythm here instead of holding, as a tango's accordion does. */
  pulsedSounds?: readonly string[];
  bass: Figures;
  /** Where thinning or adding to the line would not do. */
  sparseBass?: Figures;
  busyBass?: Figures;
  chords: Figures;
  /** Without figures of its own, the layer answers in the gaps that the chords leave. */
  layer?: Figures;
  drums: Kit;
  /** For hand percussion, which otherwise translates the kit's part. */
  hands?: Kit;
  fills: FillKind;
  /** Changes for bars in three, where dropping the third beat of each pattern would not do. */
  inThree?: Partial<Groove>;
  /** Changes for 6/8, 9/8 and 12/8, where the patterns' eighths would otherwise shuffle. */
  inCompound?: Partial<Groove>;
}

export interface Style {
  id: string;
  name: string;
  description: string;
  family: StyleFamily;
  packId: string | null;
  /** The included style that plays while the pack is not owned. */
  standInId?: string;
  tempo: number;
  /** For 3/4 and 6/4, where those count the same music faster. */
  tempoInThree?: number;
  /** The patterns are in cut time: a chart in 2/4 writes the same music at half the tempo, in sixteenths. */
  isCutTime?: boolean;
  defaultSounds: Record<Part, string | null>;
  groove: Groove;
  /** Changes for the first chorus, outside its bridge. */
  head?: Partial<Groove>;
  /** Changes for bridges and for the choruses at the top of the build. */
  lift?: Partial<Groove>;
  /** Another groove for the bridge, or for every second chorus of a song with no sections. */
  bridge?: Groove;
}

/** A style as the style book writes it. */
export interface StyleEntry extends Omit<Style, 'id' | 'family' | 'packId' | 'defaultSounds'> {
  sounds: readonly [chords: string, bass: string, drums: string, layer?: string];
}
