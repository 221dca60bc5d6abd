import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';

import { showError } from '@/components/ui/toast';
import { runExport } from '@/features/export/export-job';
import { playerActions, transport } from '@/features/player/store';
import { getSongSummary } from '@/features/songs/store';
import { beginAudioSession } from '@/lib/device/audio-session';
import { forEachChunk } from '@/lib/device/file-streams';
import { files } from '@/lib/device/files';
import { shareFile } from '@/lib/device/sharing';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { createStore } from '@/lib/state/store';

import { recordingRecords, removeRecordings, takeFileName } from './store';
import type { Recording } from './store';

const BYTES_PER_MS = (SAMPLE_RATE * CHANNELS * Int16Array.BYTES_PER_ELEMENT) / 1000;

export const playingTakeId = createStore<string | null>(null);
let player: AudioPlayer | null = null;

export function stopTake(): void {
  const stopped = player;
  player = null;
  playingTakeId.set(null);
  stopped?.pause();
  // On phones `remove` only takes it off the module's list.
  stopped?.remove();
  stopped?.release();
}

transport.subscribe(() => transport.get()?.status === 'playing' && stopTake());

async function requireSound({ id, name }: Recording): Promise<string> {
  const fileName = takeFileName(id);
  if ((await files.list('takes')).includes(fileName)) return fileName;
  throw new Error(`The sound of “${name}” is missing. Restore a backup that holds it, or delete the take.`);
}

async function playTake(take: Recording): Promise<void> {
  const { id, name } = take;
  const [fileName] = await Promise.all([requireSound(take), beginAudioSession()]);
  const uri = await files.uriOf('takes', fileName);
  if (playingTakeId.get() !== id || player) return;
  // Otherwise iOS ends the audio session after a pause, under a band that is starting or a take that is paused.
  const started = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player = started;
  started.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (player !== started) return;
    if (error) showError(`“${name}” could not be played: ${error}`);
    if (error || didJustFinish) stopTake();
  });
  started.play();
}

export function toggleTake(take: Recording): void {
  const wasPlaying = playingTakeId.get() === take.id;
  stopTake();
  if (wasPlaying) return;
  playerActions.pause();
  playingTakeId.set(take.id);
  playTake(take).catch((error: unknown) => {
    stopTake();
    showError(error);
  });
}

export function renameTake({ id }: Recording, name: string): Promise<void> {
  const updatedAt = Date.now();
  return recordingRecords.save((takes) => takes.map((take) => (take.id === id ? { ...take, name, updatedAt } : take)));
}

export function deleteTake({ id }: Recording): Promise<void> {
  if (playingTakeId.get() === id) stopTake();
  return removeRecordings((take) => take.id === id);
}

export async function exportTake(take: Recording): Promise<void> {
  const { songId, name, durationMs } = take;
  const title = `${getSongSummary(songId)?.title ?? ''} ${name}`;
  const file = { title, extension: 'wav', mimeType: 'audio/wav', expectedBytes: durationMs * BYTES_PER_MS };
  await runExport('WAV', (onProgress) => shareFile(file, async (write) => {
    const reader = await files.open('takes', await requireSound(take));
    let copiedBytes = 0;
    await forEachChunk(reader, async (bytes) => {
      await write(bytes);
      await onProgress((copiedBytes += bytes.length) / reader.size);
    });
  }));
}
