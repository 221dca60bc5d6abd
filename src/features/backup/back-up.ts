import { takeFileName } from '@/features/recordings/store';
import type { Recording } from '@/features/recordings/store';
import { countOf } from '@/features/songs/describe';
import { forEachChunk } from '@/lib/device/file-streams';
import { files } from '@/lib/device/files';
import { shareFile } from '@/lib/device/sharing';
import { writeArchive } from '@/lib/formats/backup/archive';
import type { ByteSink } from '@/lib/formats/backup/zip-writer';
import type { StoredSong } from '@/lib/formats/stored-song';
import { createMeasuresCheck } from '@/lib/formats/stored-song-measures';
import { createPacer } from '@/lib/state/pacing';

import { currentContents, readFailures } from './contents';
import { trackBytes } from './progress';
import type { Watcher } from './progress';
import { latestChange, noteBackup } from './store';

const TYPICAL_SONG_BYTES = 550;

/** One damaged song would have the whole backup refused on the day that it is needed. */
async function soundSongs(songs: readonly StoredSong[]): Promise<StoredSong[]> {
  const isSound = createMeasuresCheck();
  const pace = createPacer();
  const sound = [];
  for (const [index, song] of songs.entries()) {
    if (isSound(song.bars)) sound.push(song);
    if (index % 200 === 0) await pace();
  }
  return sound;
}

async function takesOnDisk(recordings: readonly Recording[]): Promise<{ recordings: Recording[]; bytes: number }> {
  const names = new Set(await files.list('takes'));
  const found = recordings.filter(({ id }) => names.has(takeFileName(id)));
  let bytes = 0;
  for (const { id } of found) {
    const reader = await files.open('takes', takeFileName(id));
    bytes += reader.size;
    reader.close();
  }
  return { recordings: found, bytes };
}

function dayOf(time: number): string {
  return new Date(time - new Date(time).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export interface OfferedBackup {
  /** A sentence for anything that it had to leave out. */
  omissions: string[];
  /** Counts it as the last backup. The share sheet never says whether the file went anywhere, so the user must. */
  markSaved: () => void;
}

/** Writes the archive and hands it to the share sheet. */
export async function backUp(watcher: Watcher): Promise<OfferedBackup> {
  const createdAt = Date.now();
  const coveredUntil = latestChange();
  const contents = currentContents();
  const songs = await soundSongs(contents.songs);
  const { recordings, bytes } = await takesOnDisk(contents.recordings);
  const expectedBytes = bytes + (songs.length + 1) * TYPICAL_SONG_BYTES;
  const advance = trackBytes(expectedBytes, watcher);
  const takes = recordings.map(({ id }) => ({
    fileName: takeFileName(id),
    copyTo: async (sink: ByteSink) => forEachChunk(await files.open('takes', takeFileName(id)), sink),
  }));

  const title = `Chord Chart Music backup ${dayOf(createdAt)}`;
  await shareFile({ title, extension: 'zip', mimeType: 'application/zip', expectedBytes }, (write) =>
    writeArchive({ createdAt, records: { ...contents, songs, recordings }, takes }, async (piece) => {
      await write(piece);
      await advance(piece.length);
    }),
  );

  const omissions = readFailures();
  const damagedCount = contents.songs.length - songs.length;
  const missingCount = contents.recordings.length - recordings.length;
  if (damagedCount > 0) omissions.push(`It leaves out ${countOf(damagedCount, 'damaged song')}.`);
  if (missingCount > 0) omissions.push(`It leaves out ${countOf(missingCount, 'recording')} whose sound is missing.`);
  return { omissions, markSaved: () => noteBackup(createdAt, coveredUntil) };
}
