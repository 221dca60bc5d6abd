import { strToU8 } from 'fflate';

import { arrangementOf } from '@/features/player/arrangement';
import { preferenceRecords } from '@/features/preferences/store';
import { shareFile } from '@/lib/device/sharing';
import { loadBank } from '@/lib/device/sound-bank';
import { encodeAudio, estimateAudioBytes, exportSeconds } from '@/lib/formats/audio-export';
import type { AudioFormat } from '@/lib/formats/audio-export';
import { encodeMidi } from '@/lib/formats/midi';
import { writeMusicXml } from '@/lib/formats/musicxml/write';

import type { OnProgress } from './export-job';
import { requireSong, shownChart } from './shown-chart';

/** A write for each piece would cost more than making it. */
const WRITE_BYTES = 256 * 1024;

export async function shareMusicXml(songId: string): Promise<void> {
  const chart = shownChart(songId);
  const file = { title: chart.title, extension: 'musicxml', mimeType: 'application/vnd.recordare.musicxml+xml' };
  await shareFile(file, (write) => write(strToU8(writeMusicXml(chart, preferenceRecords.get().globalTransposition))));
}

export async function shareMidi(songId: string, onProgress: OnProgress): Promise<void> {
  const { title } = requireSong(songId);
  const arrangement = arrangementOf(songId);
  const seconds = exportSeconds(arrangement.plan);
  await shareFile({ title, extension: 'mid', mimeType: 'audio/midi' }, async (write) => {
    for (const { bytes, secondsDone } of encodeMidi(arrangement, title)) {
      if (bytes.length > 0) await write(bytes);
      await onProgress(secondsDone / seconds);
    }
  });
}

export async function shareAudio(songId: string, format: AudioFormat, onProgress: OnProgress): Promise<void> {
  const { title } = requireSong(songId);
  const arrangement = arrangementOf(songId);
  const expectedBytes = estimateAudioBytes(arrangement.plan, format);
  await onProgress(0);
  const bank = await loadBank(arrangement.setup);

  await shareFile({ title, extension: format, mimeType: `audio/${format}`, expectedBytes }, async (write) => {
    const batch = new Uint8Array(WRITE_BYTES);
    let filled = 0;
    for (const { bytes, progress } of encodeAudio(bank, arrangement, format)) {
      if (filled + bytes.length > batch.length) {
        await write(batch.slice(0, filled));
        filled = 0;
      }
      batch.set(bytes, filled);
      filled += bytes.length;
      await onProgress(progress);
    }
    await write(batch.slice(0, filled));
  });
}
