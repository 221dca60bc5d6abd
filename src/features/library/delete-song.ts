import { removeDraft } from '@/features/editor/drafts';
import { removeFromAllPlaylists } from '@/features/playlists/store';
import { removePractice } from '@/features/practice/store';
import { recordingRecords, removeRecordingsOf, takeFileName } from '@/features/recordings/store';
import { removeSong } from '@/features/songs/store';
import { files } from '@/lib/device/files';

/** The song goes last: wherever this is cut short, nothing points at a missing song and it can be tried again. */
export async function deleteSong(id: string): Promise<void> {
  // Files before their records, since nothing could reach a file that outlived its record.
  for (const take of recordingRecords.get()) if (take.songId === id) await files.remove('takes', takeFileName(take.id));
  await removeRecordingsOf([id]);
  await removeFromAllPlaylists(id);
  await removePractice([id]);
  await removeDraft(id);
  await removeSong(id);
}
