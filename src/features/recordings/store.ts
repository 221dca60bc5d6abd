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

export async function removeRecordingsOf(songIds: readonly string[]): Promise<void> {
  const removed = recordingRecords.get().filter(({ songId }) => songIds.includes(songId));
  await recordingRecords.save((all) => all.filter(({ songId }) => !songIds.includes(songId)));
  for (const { id } of removed) await files.remove('takes', takeFileName(id));
}
