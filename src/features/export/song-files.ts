import { strToU8 } from 'fflate';

import { arrangementOf } from '@/features/player/arrangement';
import { files } from '@/lib/device/files';
import { shareFile } from '@/lib/device/sharing';
import { loadBank } from '@/lib/device/sound-bank';
import { encodeAudio, estimateAudioBytes, exportSeconds } from '@/lib/formats/audio-export';
import type { AudioFormat } from '@/lib/formats/audio-export';
import { writeMidi } from '@/lib/formats/midi';
import { writeMusicXml } from '@/lib/formats/musicxml/write';
import { createPacer } from '@/lib/state/pacing';

import { requireSong, shownChart } from './shown-chart';

/** Takes a fraction from 0 to 1, and throws to stop the export. */
export type OnProgress = (fraction: number) => void;

/** A write for each piece would cost more than making it. */
const WRITE_BYTES = 256 * 1024;

export async function shareMusicXml(songId: string): Promise<void> {
  const chart = shownChart(songId);
  const file = { title: chart.title, extension: 'musicxml', mimeType: 'application/vnd.recordare.musicxml+xml' };
  await shareFile(file, (write) => write(strToU8(writeMusicXml(chart))));
}

export async function shareMidi(songId: string): Promise<void> {
  const { title } = requireSong(songId);
  const arrangement = arrangementOf(songId);
  exportSeconds(arrangement.plan); // Refuses a performance that is too long.
  await shareFile({ title, extension: 'mid', mimeType: 'audio/midi' }, (write) => write(writeMidi(arrangement, title)));
}

export async function shareAudio(songId: string, format: AudioFormat, onProgress: OnProgress): Promise<void> {
  const { title } = requireSong(songId);
  const arrangement = arrangementOf(songId);
  const neededBytes = estimateAudioBytes(arrangement.plan, format);
  onProgress(0);
  const bank = await loadBank(arrangement.setup);

  await shareFile({ title, extension: format, mimeType: `audio/${format}` }, async (write) => {
    if (neededBytes > (await files.freeBytes())) {
      throw new Error(`There is not enough free storage: this file needs about ${Math.ceil(neededBytes / 1e6)} MB.`);
    }
    const pace = createPacer();
    const batch = new Uint8Array(WRITE_BYTES);
    let filled = 0;
    for (const { bytes, progress } of encodeAudio(bank, arrangement, format)) {
      if (filled + bytes.length > batch.length) {
        await write(batch.slice(0, filled));
        filled = 0;
      }
      batch.set(bytes, filled);
      filled += bytes.length;
      await pace();
      onProgress(progress);
    }
    await write(batch.slice(0, filled));
  });
}
