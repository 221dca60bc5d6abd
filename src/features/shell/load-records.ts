import { backupHistory } from '@/features/backup/store';
import { draftRecords } from '@/features/editor/drafts';
import { packRecords } from '@/features/packs/store';
import { playlistRecords } from '@/features/playlists/store';
import { practiceRecords } from '@/features/practice/store';
import { preferenceRecords } from '@/features/preferences/store';
import { recordingRecords } from '@/features/recordings/store';
import { loadSongs } from '@/features/songs/shelves';
import { stylePrefRecords } from '@/features/style-prefs/store';

/** Everything that is read from storage before the first screen shows. */
export const RECORD_LOADERS: (() => Promise<unknown>)[] = [
  preferenceRecords.load,
  stylePrefRecords.load,
  packRecords.load,
  practiceRecords.load,
  loadSongs,
  playlistRecords.load,
  draftRecords.load,
  backupHistory.load,
  recordingRecords.load,
];
