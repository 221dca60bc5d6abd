import { loadAsync } from 'expo-font';

import { ICON_FONT_FILES } from '@/components/ui/icon';
import { CHORD_FONT_FILES } from '@/features/measure-grid/fonts';
import { emptyFolder } from '@/lib/device/file-streams';
import { messageOf } from '@/lib/state/errors';

import { RECORD_LOADERS } from './load-records';

/** Loads records and fonts, and resolves with a message for each thing that failed. */
export async function startUp(): Promise<string[]> {
  // Leftovers of an app that was killed mid-task. If they cannot go now, the next start tries again.
  void Promise.allSettled([emptyFolder('scratch'), emptyFolder('outbox')]);
  const results = await Promise.allSettled([
    loadAsync({ ...CHORD_FONT_FILES, ...ICON_FONT_FILES }),
    ...RECORD_LOADERS.map((load) => load()),
  ]);
  return results.flatMap((result) => (result.status === 'rejected' ? [messageOf(result.reason)] : []));
}
