import type { Density } from '@/lib/band/band-setup';
import { type Part, PARTS } from '@/lib/band/sounds';
import { plainPlan } from '@/lib/music/passes';
import type { PlayedBar } from '@/lib/music/played-bar';
import type { Chart } from '@/lib/music/song';

import type { Bank } from './bank';
import { gatedLoudness } from './gated-loudness';
import { NO_TRIMS, type Trims } from './levels';
import { partPowers } from './part-powers';
import { rehearse } from './rehearsal';
import type { Arrangement } from './renderer';

/** The default mix, in LUFS. Together the parts come to about -19. */
const PART_LUFS: Record<Part, number> = { chords: -22.5, layer: -27.5, bass: -22.5, drums: -26 };
/** A style that was written for brushes stays softer than one for a rock kit, whichever kit plays it. */
const DRUM_LIFTS_DB: Partial<Record<string, number>> = {
  'brush-kit': -2, 'jazz-kit': -1, 'hand-percussion': -0.5, 'studio-kit': 1.5, 'electronic-kit': 2, 'rock-kit': 2.5,
};
/** About what the notes that are left out or added amount to, so that the others keep their weight. */
const DENSITY_LIFTS_DB: Record<Density, number> = { sparse: -1.5, normal: 0, busy: 0.8 };
/** Few notes must each be louder to reach the same loudness, so slow tempos aim lower and keep their headroom. */
const SLOW = { fromTempo: 200, dbPerSquaredOctave: -0.65 };
const MAX_TRIM_DB = 14;
const GATE_DOUBT = 0.2;

const trimsByChart = new WeakMap<Chart, Map<string, Trims>>();

function targetLufs(part: Part, { plan, style, setup }: Arrangement): number {
  const slowOctaves = Math.max(0, Math.log2(SLOW.fromTempo / plan.tempo));
  const drumLiftDb = part === 'drums' ? (DRUM_LIFTS_DB[style.defaultSounds.drums ?? ''] ?? 0) : 0;
  const densityLiftDb = DENSITY_LIFTS_DB[setup.parts[part].density];
  return PART_LUFS[part] + drumLiftDb + densityLiftDb + SLOW.dbPerSquaredOctave * slowOctaves ** 2;
}

/** In decibels. It takes two turns, since which tails count as silence depends on the level. */
function trimToLoudness(hopPowers: number[], wantedLufs: number): number {
  const roughDb = wantedLufs - gatedLoudness(hopPowers, GATE_DOUBT);
  if (roughDb === Infinity) return 0;
  const scale = 10 ** (roughDb / 10);
  return roughDb + wantedLufs - gatedLoudness(hopPowers.map((power) => power * scale), GATE_DOUBT);
}

function measureTrims(bank: Bank, arrangement: Arrangement): Trims {
  const heard = rehearse(arrangement);
  const trims = { ...NO_TRIMS };
  for (const part of PARTS) {
    const { soundId } = arrangement.setup.parts[part];
    if (soundId === null) continue;
    const trimDb = trimToLoudness(partPowers(bank, part, soundId, heard[part]), targetLufs(part, arrangement));
    trims[part] = 10 ** (Math.max(-MAX_TRIM_DB, Math.min(MAX_TRIM_DB, trimDb)) / 20);
  }
  return trims;
}

/** The same for all bands that play the same notes on the same sounds. */
export function bandName({ style, setup }: Pick<Arrangement, 'style' | 'setup'>): string {
  const seats = PARTS.map((part) => setup.parts[part]).map(({ soundId, density, register }) => [soundId, density, register]);
  return [style.id, seats].join();
}

/**
 * The gains that bring each part to its place in the mix, whatever sound plays it. No table could hold them: an organ
 * holds where a piano stabs and a guitar doubles a triad's tones, so the gap between two sounds differs in every song.
 */
export function trimsFor(bank: Bank, { plan, style, setup }: Arrangement, { tempo, transposition }: PlayedBar): Trims {
  const { chart, repeats, loop } = plan;
  const name = [bandName({ style, setup }), tempo, transposition, repeats, loop?.start, loop?.end].join();
  const known = trimsByChart.get(chart) ?? new Map<string, Trims>();
  const trims = known.get(name) ??
    measureTrims(bank, { plan: plainPlan(chart, { tempo, transposition, repeats, loop }), style, setup });
  trimsByChart.set(chart, known.set(name, trims));
  return trims;
}
