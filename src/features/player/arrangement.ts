import { playableStyle } from '@/features/packs/store';
import { getPractice, loopOf } from '@/features/practice/store';
import type { Practice } from '@/features/practice/store';
import { getSong } from '@/features/songs/store';
import { getBandSetup } from '@/features/style-prefs/store';
import type { BandSetup } from '@/lib/band/band-setup';
import { PARTS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import { plainPlan } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { Arrangement } from '@/lib/sampler/renderer';

import { keyRevisionOf } from './key-choice';

interface Overrides {
  plan?: Partial<PerformancePlan>;
  setup?: BandSetup | null;
}

/** The song as the Player would play it. */
export function arrangementOf(songId: string, overrides: Overrides = {}): Arrangement {
  const song = getSong(songId);
  if (!song) throw new Error('This song is no longer in your library.');
  const practice = getPractice(songId);
  const { tempoStep, tempoEvery, tempoMax, keyChange, keyEvery, repeats, countIn, transposition } = practice;
  const { style } = playableStyle(practice.styleId ?? song.styleId);
  const plan = plainPlan(song, {
    tempoStep, tempoEvery, tempoMax, keyChange, keyEvery, repeats, countIn, transposition,
    tempo: practice.tempo ?? song.tempo,
    loop: loopOf(practice, song.measures.length),
    keyRevision: keyRevisionOf(songId),
    ...overrides.plan,
  });
  return { plan, style, setup: withMutes(overrides.setup ?? getBandSetup(style.id), practice) };
}

/** A solo outranks the mutes. One left on a part that this style does not have is ignored. */
export function isSilenced(part: Part, { mutedParts, soloPart }: Practice, setup: BandSetup): boolean {
  return soloPart && setup.parts[soloPart].soundId ? part !== soloPart : mutedParts.includes(part);
}

function withMutes(setup: BandSetup, practice: Practice): BandSetup {
  const parts = { ...setup.parts };
  for (const part of PARTS) if (isSilenced(part, practice, setup)) parts[part] = { ...parts[part], volume: 0 };
  return { ...setup, parts };
}

export function hasSameSounds(a: BandSetup, b: BandSetup): boolean {
  return PARTS.every((part) => a.parts[part].soundId === b.parts[part].soundId);
}

export function isSameArrangement(a: Arrangement, b: Arrangement): boolean {
  const settings = ({ plan, setup }: Arrangement): string => JSON.stringify([{ ...plan, chart: null }, setup]);
  return a.plan.chart === b.plan.chart && a.style === b.style && settings(a) === settings(b);
}
