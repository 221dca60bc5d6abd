import { strToU8 } from 'fflate';

import { showToast } from '@/components/ui/toast';
import { offerText } from '@/lib/device/share-sheet';
import { shareFile } from '@/lib/device/sharing';
import { writeLinkPage } from '@/lib/formats/chart-link/link-page';
import { writeChartLink } from '@/lib/formats/chart-link/write';
import type { Chart } from '@/lib/music/song';

/** Chat programs cut or split a message at about 4,000 characters. */
const LONGEST_MESSAGE = 4000;

/** Sends songs to the share sheet as a link, or as a small page that holds a link too long for a message. */
export async function shareCharts(charts: readonly Chart[], playlistName?: string): Promise<void> {
  if (charts.length === 0) throw new Error('There are no songs to share. Add some first.');
  const title = playlistName ?? charts[0].title;
  const link = writeChartLink(charts, playlistName);
  if (link.length > LONGEST_MESSAGE) {
    const page = strToU8(writeLinkPage(link, title, charts));
    await shareFile({ title, extension: 'html', mimeType: 'text/html' }, (write) => write(page));
  } else if ((await offerText(link, title)) === 'copied') showToast('Link copied');
}
