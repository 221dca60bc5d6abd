import { recordingRecords, takeFileName } from '@/features/recordings/store';
import { writeFile } from '@/lib/device/file-streams';
import { pcmBytes, wavHeader } from '@/lib/formats/wav';
import type { Chart } from '@/lib/music/song';
import { newId } from '@/lib/state/ids';

const bar = (root, quality) => ({ chords: [{ beat: 1, root, quality, bass: null, noChord: false }] });

export function madeUpTune(title: string, composer = ''): Chart {
  const measures = [bar('D', '-7'), bar('G', '7'), bar('C', '^7')];
  return { title, composer, styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig: '4/4', measures };
}

/** Stores a moment of sawtooth as a take of the song. */
export async function addTake(songId: string) {
  const [id, now] = [newId(), Date.now()];
  const pcm = Int16Array.from({ length: 882 }, (_, index) => (index % 100) * 100);
  await writeFile('takes', takeFileName(id), (write) => write(wavHeader(pcm.length / 2)).then(() => write(pcmBytes(pcm))));
  await recordingRecords.save((takes) => [
    ...takes,
    { id, songId, name: 'Take 1', durationMs: 10, tempo: 120, keyRoot: 'C', keyMode: 'major', createdAt: now, updatedAt: now },
  ]);
}
