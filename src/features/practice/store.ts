import * as v from 'valibot';

import { PARTS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import type { Loop } from '@/lib/music/pass-layout';
import { KEY_CHANGES, NO_STEPS } from '@/lib/music/practice-steps';
import type { PracticeSteps } from '@/lib/music/practice-steps';
import { MAX_MEASURES, MAX_TEMPO, MIN_TEMPO } from '@/lib/music/song';
import { createRecordStore } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';

export const MAX_REPEATS = 99;
export const MAX_TEMPO_STEP = 20;
export const MAX_PASSES_BETWEEN_STEPS = 16;

/** How one song is practised. None of it changes the song. */
export interface Practice extends PracticeSteps {
  /** Measure indices from 0, both included; null is no loop. */
  loopStart: number | null;
  loopEnd: number | null;
  repeats: number;
  countIn: boolean;
  /** Semitones from the written key. */
  transposition: number;
  /** Null is the song's own, here and in `styleId`. */
  tempo: number | null;
  styleId: string | null;
  mutedParts: Part[];
  soloPart: Part | null;
}

/** Only what has been set, which keeps a large library within what Android can read back in one value. */
export type PracticeRecord = Partial<Practice> & { updatedAt: number };

const DEFAULT_PRACTICE: Practice = {
  ...NO_STEPS,
  loopStart: null,
  loopEnd: null,
  repeats: 3,
  countIn: true,
  transposition: 0,
  tempo: null,
  styleId: null,
  mutedParts: [],
  soloPart: null,
};

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const RECORD = v.object({
  updatedAt: v.number(),
  tempoStep: v.exactOptional(whole(0, MAX_TEMPO_STEP)),
  tempoEvery: v.exactOptional(whole(1, MAX_PASSES_BETWEEN_STEPS)),
  tempoMax: v.exactOptional(whole(MIN_TEMPO, MAX_TEMPO)),
  keyChange: v.exactOptional(v.picklist(KEY_CHANGES)),
  keyEvery: v.exactOptional(whole(1, MAX_PASSES_BETWEEN_STEPS)),
  loopStart: v.exactOptional(v.nullable(whole(0, MAX_MEASURES - 1))),
  loopEnd: v.exactOptional(v.nullable(whole(0, MAX_MEASURES - 1))),
  repeats: v.exactOptional(whole(1, MAX_REPEATS)),
  countIn: v.exactOptional(v.boolean()),
  transposition: v.exactOptional(whole(-11, 11)),
  tempo: v.exactOptional(v.nullable(whole(MIN_TEMPO, MAX_TEMPO))),
  styleId: v.exactOptional(v.nullable(v.string())),
  mutedParts: v.exactOptional(v.array(v.picklist(PARTS))),
  soloPart: v.exactOptional(v.nullable(v.picklist(PARTS))),
});

/** By song id. */
export const practiceRecords = createRecordStore<Record<string, PracticeRecord>>({
  key: 'practice',
  label: 'practice settings',
  schema: v.record(v.string(), RECORD),
  empty: {},
});

const completed = new WeakMap<PracticeRecord, Practice>();

/** The same object until the song's settings change. */
export function getPractice(songId: string): Practice {
  const record = practiceRecords.get()[songId];
  if (!record) return DEFAULT_PRACTICE;
  if (!completed.has(record)) completed.set(record, { ...DEFAULT_PRACTICE, ...record });
  return completed.get(record)!;
}

export function usePractice(songId: string): Practice {
  return useStore(practiceRecords, () => getPractice(songId));
}

export function setPractice(songId: string, patch: Partial<Practice>): void {
  setPractices([[songId, patch]]);
}

/** A value out of range throws here, since once stored it would make every song's settings unreadable. */
export function setPractices(patches: readonly (readonly [songId: string, patch: Partial<Practice>])[]): void {
  const updatedAt = Date.now();
  const checked = patches.map(([songId, patch]) => [songId, v.parse(RECORD, { ...patch, updatedAt })] as const);
  practiceRecords.adjust((records) => ({
    ...records,
    ...Object.fromEntries(checked.map(([songId, patch]) => [songId, { ...records[songId], ...patch }])),
  }));
}

export function removePractice(songIds: readonly string[]): Promise<void> {
  const removed = new Set(songIds);
  return practiceRecords.save((records) => Object.fromEntries(Object.entries(records).filter(([songId]) => !removed.has(songId))));
}

/** The loop as it can be played: editing the song may have cut it short or taken it away. */
export function loopOf({ loopStart, loopEnd }: Practice, measureCount: number): Loop | null {
  if (loopStart === null || loopEnd === null || loopStart > loopEnd || loopStart >= measureCount) return null;
  return { start: loopStart, end: Math.min(loopEnd, measureCount - 1) };
}
