import * as v from 'valibot';

import { playlistRecords } from '@/features/playlists/store';
import { recordingRecords } from '@/features/recordings/store';
import { songList } from '@/features/songs/store';
import { stylePrefRecords } from '@/features/style-prefs/store';
import { createRecordStore } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';
import type { ReadableStore } from '@/lib/state/store';

const SNOOZE_MS = 7 * 24 * 60 * 60 * 1000;

const historySchema = v.object({
  lastBackupAt: v.nullable(v.number()),
  /** Work changed after this time is in no backup. */
  coveredUntil: v.number(),
  snoozedUntil: v.number(),
  updatedAt: v.number(),
});

export const backupHistory = createRecordStore<v.InferOutput<typeof historySchema>>({
  key: 'backup-history',
  label: 'backup dates',
  schema: historySchema,
  empty: { lastBackupAt: null, coveredUntil: 0, snoozedUntil: 0, updatedAt: 0 },
});

type Dated = readonly { updatedAt: number }[];

/** What would hurt to lose. A turned knob in the Player or Settings is backed up too, but is no reason to ask. */
const WORK: ReadableStore<Dated>[] = [songList, playlistRecords, recordingRecords, stylePrefRecords];
const latestChanges = new WeakMap<Dated, number>();

function latestIn(records: Dated): number {
  const latest = latestChanges.get(records) ?? records.reduce((time, { updatedAt }) => Math.max(time, updatedAt), 0);
  latestChanges.set(records, latest);
  return latest;
}

export function latestChange(): number {
  return Math.max(...WORK.map((store) => latestIn(store.get())));
}

export const hasUnprotectedWork: ReadableStore<boolean> = {
  get: () => latestChange() > backupHistory.get().coveredUntil,
  subscribe(listener) {
    const stops = [...WORK, backupHistory].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  },
};

export function useIsBackupDue(): boolean {
  return useStore(hasUnprotectedWork, (hasWork) => hasWork && Date.now() >= backupHistory.get().snoozedUntil);
}

export function noteBackup(madeAt: number, coveredUntil: number): void {
  backupHistory.adjust((history) => ({
    ...history,
    lastBackupAt: Math.max(madeAt, history.lastBackupAt ?? 0),
    coveredUntil,
    updatedAt: Date.now(),
  }));
}

export function snoozeReminder(): void {
  backupHistory.adjust((history) => ({ ...history, snoozedUntil: Date.now() + SNOOZE_MS, updatedAt: Date.now() }));
}
