import { Directory, File, Paths } from 'expo-file-system';

import { pcmBytes, wavHeader } from '@/lib/formats/wav';
import { CHANNELS } from '@/lib/sampler/audio-format';

let filesWritten = 0;

/** Writes a stretch of the band as a WAV file in the cache. The caller deletes it once played. */
export function writeChunkFile(pcm: Int16Array): File {
  const folder = new Directory(Paths.cache, 'band');
  // Anything found before the first write was left by a run that was killed.
  if (filesWritten === 0 && folder.exists) folder.delete();

  const header = wavHeader(pcm.length / CHANNELS);
  const bytes = new Uint8Array(header.length + pcm.byteLength);
  bytes.set(header);
  bytes.set(pcmBytes(pcm), header.length);
  const file = new File(folder, `${filesWritten++}.wav`);
  try {
    folder.create({ idempotent: true });
    file.write(bytes);
  } catch (cause) {
    deleteChunkFile(file);
    throw new Error('The band needs a little free storage to play. Free some space and try again.', { cause });
  }
  return file;
}

/** The system may have emptied the cache already. */
export function deleteChunkFile(file: File): void {
  if (file.exists) file.delete();
}
