import { isCompound } from '@/lib/music/meter';
import { pick } from '@/lib/music/random';
import type { Random } from '@/lib/music/random';
import type { Density } from '../band-setup';
import type { Drum } from '../drum-keys';
import { playableAt } from '../rhythm/density';
import { hitsEndingAt } from '../rhythm/pattern';
import type { Scene } from '../scene';
import type { FillKind } from '../style';
import type { Blow } from './kits';

/**
 * Each stroke names its drum: `s` snare, `g` a ghost on it, `h` `m` `l` toms, `k` kick, `t` `b` timbales, `r` ride bell,
 * `c` hi-hat and `o` a soft one.
 */
const FILLS: Record<FillKind, { short: string[]; long: string[] }> = {
  swing: {
    short: ['sk', 'gss', 'shl', '.sk'],
    long: ['.s gsk', 'gsh mlk', 'sk .s', 's.s hml', '.s sk', 'ggs ssk'],
  },
  triplets: { short: ['sss', 'shl', 's.s'], long: ['sss hml', 'ssh hll', 'k.s sss', 'gss gsl'] },
  eighths: { short: ['ss', 'sl', 's.ss'], long: ['ss hl', 'sh ml', '.s sl', 'ssss hl'] },
  sixteenths: { short: ['ssss', 's.hl', 'sgsl'], long: ['ssss hhll', 's.ss h.ll', '.sgs hmlk', 'sgks .hll'] },
  latin: { short: ['tb', '.t', 't.tt'], long: ['.t tb', 'tttt t.', 'tb .t', 't.tt bb'] },
  soft: { short: ['gm', '.h', 'hl'], long: ['.g hl', 'gh ml', 'r. ml', '.h .l'] },
  march: { short: ['ggsl', 'hl', 'sk'], long: ['gggg sl', 's.gg hk', 'gs .l', 'gggs .k'] },
  taps: { short: ['ooc', 'coc'], long: ['oc coc', 'ooo cc', '.c ooc'] },
};

const FILL_DRUMS: Record<string, [Drum, level: number]> = {
  s: ['snare', 84], g: ['snare', 50], h: ['highTom', 80], m: ['midTom', 80], l: ['lowTom', 84], k: ['kick', 84],
  t: ['highTimbale', 78], b: ['lowTimbale', 78], r: ['rideBell', 60], c: ['closedHat', 84], o: ['closedHat', 56],
};

const SHORTEST_SECTION_BARS = 4;
const PHRASE_BARS = 8;
const CHANCE_IN_SECTION: Record<Density, number> = { sparse: 0, normal: 0.6, busy: 1 };

export interface Fill {
  /** Timekeeping stops here. */
  from: number;
  blows: Blow[];
}

/** What opens a section or ends the song: a crash and kick, or the hi-hat alone in music that has no real drummer. */
export function cymbalMark({ groove: { fills, isLush } }: Scene, weight: number): Blow[] {
  const level = weight * (fills === 'soft' ? 48 : isLush ? 66 : 86);
  const drums: Drum[] = fills === 'taps' ? ['openHat'] : ['crash', 'kick'];
  return drums.map((drum) => ({ drum, at: 0, level }));
}

/** A loop of a bar or two is too short to mark each time round. */
export function isFullSection({ bar }: Scene): boolean {
  return bar.barInSection + bar.barsLeftInSection + 1 >= SHORTEST_SECTION_BARS;
}

function sizeOf(scene: Scene, density: Density, random: Random): 'short' | 'long' | null {
  const { bar, energy, isLastBar } = scene;
  const isChorusEnd = bar.barInPass === bar.barsInPass - 1;
  if (isLastBar) return 'long';
  if (bar.barsLeftInSection === 0 && isFullSection(scene)) {
    return density !== 'sparse' && (isChorusEnd || density === 'busy' || random() < energy) ? 'long' : 'short';
  }
  const isPhraseEnd = bar.barInSection % PHRASE_BARS === PHRASE_BARS - 1 && bar.barsLeftInSection >= PHRASE_BARS;
  return isPhraseEnd && random() < CHANCE_IN_SECTION[density] ? 'short' : null;
}

/** The fill that leads out of this bar, if it ends a section or a long phrase. */
export function chooseFill(scene: Scene, density: Density, random: Random): Fill | null {
  const size = sizeOf(scene, density, random);
  if (!size) return null;
  const { groove, pulses, tempo, bar } = scene;
  const kind = isCompound(bar.meter) && groove.fills !== 'soft' && groove.fills !== 'taps' ? 'triplets' : groove.fills;
  const hits = playableAt(tempo, hitsEndingAt(pick(random, FILLS[kind][pulses < 3 ? 'short' : size]), pulses));
  const weight = groove.fills === 'soft' ? 0.7 : groove.isLush ? 0.85 : 1;
  const blows = hits.map(({ stroke, at }, index): Blow => {
    const [drum, level] = FILL_DRUMS[stroke];
    return { drum, at, level: level * weight * (0.9 + (0.2 * index) / hits.length) };
  });
  return { from: hits[0].at, blows };
}
