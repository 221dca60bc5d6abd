import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';

import { playerActions } from '@/features/player/store';
import { getSongSummary } from '@/features/songs/store';
import { beginAudioSession } from '@/lib/device/audio-session';
import { forEachChunk } from '@/lib/device/file-streams';
import { files } from '@/lib/device/files';
import { shareFile } from '@/lib/device/sharing';
import { createStore } from '@/lib/state/store';

import { recordingRecords, takeFileName } from './store';
import type { Recording } from './store';

export const playingTakeId = createStore<string | null>(null);
let player: AudioPlayer | null = null;

export function stopTake(): void {
  player?.pause();
  player?.remove();
  player = null;
  playingTakeId.set(null);
}

export async function toggleTake({ id }: Recording): Promise<void> {
  if (playingTakeId.get() === id) return stopTake();
  playerActions.pause();
  const [uri] = await Promise.all([files.uriOf('takes', takeFileName(id)), beginAudioSession()]);
  stopTake();
  player = createAudioPlayer({ uri });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && stopTake());
  player.play();
  playingTakeId.set(id);
}

export function renameTake({ id }: Recording, name: string): Promise<void> {
  return recordingRecords.save((takes) => takes.map((take) => (take.id === id ? { ...take, name, updatedAt: Date.now() } : take)));
}

export async function deleteTake({ id }: Recording): Promise<void> {
  stopTake();
  await recordingRecords.save((takes) => takes.filter((take) => take.id !== id));
  await files.remove('takes', takeFileName(id));
}

export function exportTake({ id, songId, name }: Recording): Promise<void> {
  const title = `${getSongSummary(songId)?.title ?? ''} ${name}`;
  return shareFile({ title, extension: 'wav', mimeType: 'audio/wav' }, async (write) =>
    forEachChunk(await files.open('takes', takeFileName(id)), write),
  );
}
