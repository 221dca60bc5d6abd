import * as v from 'valibot';

import { files } from '@/lib/device/files';
import { NOTE_NAMES } from '@/lib/music/pitch';
import { createRecordStore } from '@/lib/state/record-store';

const recordingSchema = v.object({
  id: v.string(),
  songId: v.string(),
  name: v.string(),
  durationMs: v.number(),
  tempo: v.number(),
  keyRoot: v.picklist(NOTE_NAMES),
  keyMode: v.picklist(['major', 'minor']),
  createdAt: v.number(),
  updatedAt: v.number(),
});

export type Recording = v.InferOutput<typeof recordingSchema>;

export const recordingRecords = createRecordStore<Recording[]>({
  key: 'recordings',
  label: 'recordings',
  schema: v.array(recordingSchema),
  empty: [],
});

export function takeFileName(id: string): string {
  return `${id}.wav`;
}

export async function removeRecordings(isUnwanted: (take: Recording) => boolean): Promise<void> {
  const removed = recordingRecords.get().filter(isUnwanted);
  await recordingRecords.save((all) => all.filter((take) => !isUnwanted(take)));
  for (const { id } of removed) await files.remove('takes', takeFileName(id));
}

export function removeRecordingsOf(songIds: readonly string[]): Promise<void> {
  return removeRecordings(({ songId }) => songIds.includes(songId));
}

/** For start-up only: while the app runs, a take being saved or restored has its file before its record. */
export async function removeOrphanedTakes(): Promise<void> {
  if (recordingRecords.readFailure.get()) return;
  const claimed = new Set(recordingRecords.get().map(({ id }) => takeFileName(id)));
  const orphans = (await files.list('takes')).filter((name) => !claimed.has(name));
  // Several files and no record at all look less like a save cut short than like records that the system has lost.
  if (claimed.size === 0 && orphans.length > 1) return;
  for (const name of orphans) await files.remove('takes', name);
}
