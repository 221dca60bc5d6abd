import * as v from 'valibot';

import { writeFile } from '@/lib/device/file-streams';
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

/** A take whose file will not go gets its record back, since nothing could reach the file without it. */
export async function removeRecordings(isUnwanted: (take: Recording) => boolean): Promise<void> {
  const removed = recordingRecords.get().filter(isUnwanted);
  await recordingRecords.save((all) => all.filter((take) => !isUnwanted(take)));
  for (const [index, { id }] of removed.entries()) {
    await files.remove('takes', takeFileName(id)).catch(async (error: unknown) => {
      await recordingRecords.save((all) => [...all, ...removed.slice(index)]);
      throw error;
    });
  }
}

export function removeRecordingsOf(songIds: readonly string[]): Promise<void> {
  return removeRecordings(({ songId }) => songIds.includes(songId));
}

/** An empty file of the same name in `scratch` marks a take from before its first byte until it has a record. */
export function markUnfinished(fileName: string): Promise<void> {
  return writeFile('scratch', fileName, async () => undefined);
}

/**
 * For start-up only, before `scratch` is emptied. Having no record is not enough to condemn a file: the records may be
 * what was lost, and a restore brings them back.
 */
export async function removeUnfinishedTakes(): Promise<void> {
  if (recordingRecords.readFailure.get()) return;
  const claimed = new Set(recordingRecords.get().map(({ id }) => takeFileName(id)));
  for (const name of await files.list('scratch')) if (!claimed.has(name)) await files.remove('takes', name);
}
