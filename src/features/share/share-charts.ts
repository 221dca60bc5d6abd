import { strToU8 } from 'fflate';

import { showToast } from '@/components/ui/toast';
import { practiceRecords } from '@/features/practice/store';
import { offerText } from '@/lib/device/share-sheet';
import { shareFile } from '@/lib/device/sharing';
import { writeLinkPage } from '@/lib/formats/chart-link/link-page';
import type { LinkSong } from '@/lib/formats/chart-link/link-song';
import { writeTitle } from '@/lib/formats/chart-link/text';
import { writeLinkSongs } from '@/lib/formats/chart-link/write';
import { mod12 } from '@/lib/music/pitch';
import type { Song } from '@/lib/music/song';

/** Chat programs cut or split a message at about 4,000 characters. */
const LONGEST_MESSAGE = 4000;

/** The band must get a set in the keys that the singer chose. */
function linkSongOf(song: Song): LinkSong {
  const { transposition = 0, repeats = null } = practiceRecords.get()[song.id] ?? {};
  return { chart: song, storedTitle: writeTitle(song.title), transposition: mod12(transposition), repeats };
}

/** Sends songs to the share sheet as a link, or as a small page that holds a link too long for a message. */
export async function shareCharts(charts: readonly Song[], playlistName?: string): Promise<void> {
  if (charts.length === 0) throw new Error('There are no songs to share. Add some first.');
  const title = playlistName ?? charts[0].title;
  const link = writeLinkSongs(charts.map(linkSongOf), playlistName);
  if (link.length > LONGEST_MESSAGE) {
    const page = strToU8(writeLinkPage(link, title, charts));
    await shareFile({ title, extension: 'html', mimeType: 'text/html' }, (write) => write(page));
  } else if ((await offerText(link, title)) === 'copied') showToast('Link copied');
}
