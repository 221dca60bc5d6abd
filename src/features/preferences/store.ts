import * as v from 'valibot';

import { HORN_SEMITONES, HORNS } from '@/lib/music/transpose';
import { createRecordStore } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';

export const MAX_RECORDING_DELAY_MS = 500;

const preferencesSchema = v.object({
  globalTransposition: v.picklist(HORNS),
  numberNotation: v.boolean(),
  diagramMode: v.picklist(['off', 'guitar', 'ukulele', 'piano']),
  showScales: v.boolean(),
  chordFont: v.picklist(['handwritten', 'clean']),
  librarySort: v.picklist(['title', 'composer', 'date']),
  /** How much earlier the musician is moved in a take, on top of the measured alignment. */
  recordingDelayMs: v.pipe(v.number(), v.minValue(-MAX_RECORDING_DELAY_MS), v.maxValue(MAX_RECORDING_DELAY_MS)),
  updatedAt: v.number(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const preferenceRecords = createRecordStore<Preferences>({
  key: 'preferences',
  label: 'settings',
  schema: preferencesSchema,
  empty: {
    globalTransposition: 'C',
    numberNotation: false,
    diagramMode: 'off',
    showScales: false,
    chordFont: 'handwritten',
    librarySort: 'title',
    recordingDelayMs: 0,
    updatedAt: 0,
  },
});

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(preferenceRecords, (preferences) => preferences[name]);
}

/** How far above the sounding pitch the user reads. */
export function useHornSemitones(): number {
  return HORN_SEMITONES[usePreference('globalTransposition')];
}

export function setPreferences(patch: Partial<Preferences>): void {
  preferenceRecords.adjust((preferences) => ({ ...preferences, ...patch, updatedAt: Date.now() }));
}
