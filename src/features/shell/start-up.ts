import { loadAsync } from 'expo-font';

import { ICON_FONT_FILES } from '@/components/ui/icon';
import { CHORD_FONT_FILES } from '@/features/measure-grid/fonts';
import { removeUnfinishedTakes } from '@/features/recordings/store';
import { emptyFolder } from '@/lib/device/file-streams';
import { TEMPORARY_FOLDERS } from '@/lib/device/file-types';
import { files } from '@/lib/device/files';
import { messageOf } from '@/lib/state/errors';

import { RECORD_LOADERS } from './load-records';

/** The files of an app that was killed mid-task. */
async function removeLeftovers(): Promise<void> {
  if (!(await files.areUnshared())) return;
  await removeUnfinishedTakes();
  await Promise.allSettled(TEMPORARY_FOLDERS.map(emptyFolder));
}

/** Loads records and fonts, and resolves with a message for each thing that failed. */
export async function startUp(): Promise<string[]> {
  const results = await Promise.allSettled([
    loadAsync({ ...CHORD_FONT_FILES, ...ICON_FONT_FILES }),
    ...RECORD_LOADERS.map((load) => load()),
  ]);
  // Before any screen can start a take or a restore. What cannot go now goes at the next start.
  await removeLeftovers().catch(() => undefined);
  return results.flatMap((result) => (result.status === 'rejected' ? [messageOf(result.reason)] : []));
}
