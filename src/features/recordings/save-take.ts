import { ask } from '@/components/ui/dialog';
import { preferenceRecords } from '@/features/preferences/store';
import { getSongSummary } from '@/features/songs/store';
import { files } from '@/lib/device/files';
import { messageOf } from '@/lib/state/errors';
import { newId } from '@/lib/state/ids';

import { markUnfinished, recordingRecords, takeFileName } from './store';
import type { Recording } from './store';
import type { Take } from './take';

export type TakeDetails = Pick<Recording, 'songId' | 'tempo' | 'keyRoot' | 'keyMode'>;

interface SaveWatcher {
  onProgress: (fraction: number) => void;
  waitForRetry: () => Promise<void>;
}

/** Past the highest number in use, so that deleting or renaming a take never makes two of one name. */
function nextName(songId: string): string {
  const names = recordingRecords.get().filter((take) => take.songId === songId).map(({ name }) => name);
  const numbers = names.map((name) => Number(/^Take (\d{1,6})$/.exec(name)?.[1] ?? 0));
  return `Take ${Math.max(names.length, ...numbers) + 1}`;
}

/** Resolves with false where the user gives up. The question can be put off, since making room means leaving it. */
async function persist(step: () => Promise<void>, waitForRetry: SaveWatcher['waitForRetry']): Promise<boolean> {
  for (;;) {
    try {
      await step();
      return true;
    } catch (error) {
      const answer = await ask({
        title: 'The take could not be saved',
        message: `${messageOf(error)}\nTo save it later, tap the red “!” in the Player before you close the app.`,
        choices: [
          { value: 'retry', label: 'Try again', look: 'primary' },
          { value: 'discard', label: 'Discard the take', look: 'danger' },
        ],
        cancelLabel: 'Later',
      });
      if (answer === 'discard') return false;
      if (answer === null) await waitForRetry();
    }
  }
}

/** Resolves with the take's name, or null where it is given up. The file goes first, so that no record lacks its sound. */
export async function saveTake(take: Take, details: TakeDetails, { onProgress, waitForRetry }: SaveWatcher): Promise<string | null> {
  const { songId } = details;
  const id = newId();
  const fileName = takeFileName(id);
  const isMixed = await persist(async () => {
    await markUnfinished(fileName);
    await take.write(fileName, preferenceRecords.get().recordingDelayMs, onProgress);
  }, waitForRetry);

  const name = nextName(songId);
  const createdAt = Date.now();
  const record = { id, name, ...details, durationMs: Math.round(1000 * take.seconds()), createdAt, updatedAt: createdAt };
  const addRecord = (): Promise<void> => recordingRecords.save((takes) => (getSongSummary(songId) ? [...takes, record] : takes));
  if (isMixed) await persist(addRecord, waitForRetry);
  const isSaved = recordingRecords.get().some((saved) => saved.id === id);
  if (!isSaved) await files.remove('takes', fileName);
  await files.remove('scratch', fileName);
  return isSaved ? name : null;
}
