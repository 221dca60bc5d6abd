import { removeDraft } from '@/features/editor/drafts';
import { removeFromAllPlaylists } from '@/features/playlists/store';
import { removePractice } from '@/features/practice/store';
import { removeRecordingsOf } from '@/features/recordings/store';
import { removeSong } from '@/features/songs/store';

/** The song goes last: wherever this is cut short, nothing points at a missing song and it can be tried again. */
export async function deleteSong(id: string): Promise<void> {
  await removeRecordingsOf([id]);
  await removeFromAllPlaylists(id);
  await removePractice([id]);
  await removeDraft(id);
  await removeSong(id);
}
