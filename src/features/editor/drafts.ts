import * as v from 'valibot';

import { decodeSong, encodeSong, storedSongSchema } from '@/lib/formats/stored-song';
import type { StoredSong } from '@/lib/formats/stored-song';
import { clampTempo } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import { createRecordStore } from '@/lib/state/record-store';

/** Stands for the id of a song that has never been saved. */
export const NEW_SONG = 'new';

/** Unsaved work, each under the id of its song. */
export const draftRecords = createRecordStore<StoredSong[]>({
  key: 'drafts',
  label: 'unsaved edits',
  schema: v.array(storedSongSchema),
  empty: [],
});

/** Undefined too where its measures are damaged. */
export function findDraft(songId: string): Chart | undefined {
  const draft = draftRecords.get().find(({ id }) => id === songId);
  try {
    return draft && decodeSong(draft);
  } catch {
    return undefined;
  }
}

function without(drafts: StoredSong[], songId: string): StoredSong[] {
  return drafts.some(({ id }) => id === songId) ? drafts.filter(({ id }) => id !== songId) : drafts;
}

/** The stored form has no room for a half-typed tempo or a song with no bars. */
export async function keepDraft(songId: string, chart: Chart): Promise<void> {
  const now = Date.now();
  const measures = chart.measures.length > 0 ? chart.measures : [{ chords: [] }];
  const draft = encodeSong({ ...chart, tempo: clampTempo(chart.tempo), measures }, { id: songId, createdAt: now, updatedAt: now });
  await draftRecords.save((drafts) => [...without(drafts, songId), draft]);
}

export function removeDraft(songId: string): Promise<void> {
  return draftRecords.save((drafts) => without(drafts, songId));
}
