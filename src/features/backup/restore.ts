import { recordingRecords, takeFileName } from '@/features/recordings/store';
import type { Recording } from '@/features/recordings/store';
import { checkRoomFor, storedSongs } from '@/features/songs/shelves';
import { writeFile } from '@/lib/device/file-streams';
import { files } from '@/lib/device/files';
import { openArchive } from '@/lib/formats/backup/archive';
import type { Archive } from '@/lib/formats/backup/archive';
import type { ByteSource } from '@/lib/formats/backup/zip-reader';
import { messageOf } from '@/lib/state/errors';

import { readContents, readFailures } from './contents';
import { idOf, mergeRecords } from './merge';
import { mergeContents } from './merge-contents';
import type { RestoreReport } from './merge-contents';
import { CancelledError, trackBytes } from './progress';
import type { Watcher } from './progress';
import { hasUnprotectedWork, latestChange, noteBackup } from './store';

/** Reading and checking take this share of the progress bar; storing the songs takes the rest. */
const READING_SHARE = 0.7;

/** Checks every take, and copies to `scratch` those that this device lacks, naming each in `staged`. */
async function stageTakes(archive: Archive, recordings: readonly Recording[], staged: Set<string>, step: () => Promise<void>): Promise<void> {
  const names = [...new Set(recordings.map(({ id }) => takeFileName(id)))];
  const present = new Set(await files.list('takes'));
  const neededBytes = names.reduce((sum, name) => sum + (present.has(name) ? 0 : archive.takeBytes(name)), 0);
  if (neededBytes > 0 && neededBytes > (await files.freeBytes())) {
    throw new Error(`Its recordings need ${Math.ceil(neededBytes / 2 ** 20)} MB. Free some space, then try again.`);
  }
  for (const name of names) {
    if (present.has(name)) {
      await archive.copyTake(name, step);
    } else {
      await writeFile('scratch', name, (write) => archive.copyTake(name, (bytes) => write(bytes).then(step)));
      staged.add(name);
    }
  }
}

async function removeUnclaimed(staged: Set<string>): Promise<void> {
  const claimed = new Set(recordingRecords.get().map(({ id }) => takeFileName(id)));
  const unclaimed = [...staged].flatMap((name) => [
    files.remove('scratch', name),
    ...(claimed.has(name) ? [] : [files.remove('takes', name)]),
  ]);
  await Promise.allSettled(unclaimed);
}

/** Merges a backup into the songbook. Nothing changes until the whole file has been read and found sound. */
export async function restore(file: ByteSource, { onProgress, isCancelled }: Watcher): Promise<RestoreReport> {
  const [readFailure] = readFailures();
  if (readFailure) throw new Error(`${readFailure} Nothing was changed.`);
  const advance = trackBytes(file.size / READING_SHARE, { onProgress, isCancelled });
  let unreportedBytes = 0;
  const read: ByteSource['read'] = (offset, length) => {
    unreportedBytes += length;
    return file.read(offset, length);
  };
  const step = (): Promise<void> => advance(unreportedBytes).then(() => void (unreportedBytes = 0));

  const staged = new Set<string>();
  let outcome = 'Nothing was changed.';
  try {
    const archive = await openArchive({ size: file.size, read });
    const contents = await readContents(archive, step);
    checkRoomFor(mergeRecords(storedSongs.get(), contents.songs, idOf).added);
    await stageTakes(archive, contents.recordings, staged, step);

    outcome = 'Nothing was lost, and restoring again picks up what is missing.';
    const wasProtected = !hasUnprotectedWork.get();
    const report = await mergeContents(contents, staged, (fraction) => onProgress(READING_SHARE + fraction * (1 - READING_SHARE)));
    if (wasProtected) noteBackup(archive.createdAt, latestChange());
    return report;
  } catch (error) {
    throw error instanceof CancelledError ? error : new Error(`${messageOf(error)}\n${outcome}`);
  } finally {
    await removeUnclaimed(staged);
  }
}
