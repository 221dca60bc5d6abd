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

/** An empty file of the same name in `scratch` marks a take's file for as long as it may lack a record. */
export function markUnfinished(fileName: string): Promise<void> {
  return writeFile('scratch', fileName, async () => undefined);
}

/** The records go first, so that none lacks its sound. If the rest is cut short, the next start finishes it. */
export async function removeRecordings(isUnwanted: (take: Recording) => boolean): Promise<void> {
  const fileNames = recordingRecords.get().filter(isUnwanted).map(({ id }) => takeFileName(id));
  for (const name of fileNames) await markUnfinished(name);
  await recordingRecords.save((all) => all.filter((take) => !isUnwanted(take)));
  for (const name of fileNames) {
    await files.remove('takes', name);
    await files.remove('scratch', name);
  }
}

export function removeRecordingsOf(songIds: readonly string[]): Promise<void> {
  return removeRecordings(({ songId }) => songIds.includes(songId));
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
