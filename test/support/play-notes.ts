import { type BandSetup, type PartSetup, plainSetup } from '@/lib/band/band-setup';
import type { Note } from '@/lib/band/note';
import { type Part, soundOf } from '@/lib/band/sounds';
import { createMixer, type Mixer } from '@/lib/sampler/mixer';

import { nodeBank } from '../../scripts/node-bank';
import { channelOf, framesIn } from './audio-measures';

/** Times are in seconds. */
export interface TimedNote extends Pick<Note, 'part' | 'key' | 'isTied'> {
  velocity?: number;
  start?: number;
  seconds?: number;
}

export const bank = nodeBank();

export function withPart(setup: BandSetup, part: Part, patch: Partial<PartSetup>): BandSetup {
  return { ...setup, parts: { ...setup.parts, [part]: { ...setup.parts[part], ...patch } } };
}

export function mixerWith(setup: BandSetup, notes: TimedNote[]): Mixer {
  const mixer = createMixer(bank, setup);
  for (const { start = 0, seconds = 1, velocity = 90, ...note } of notes) {
    mixer.schedule({ ...note, velocity, startPulse: 0, pulses: 1 }, framesIn(start), framesIn(seconds));
  }
  return mixer;
}

export function renderSeconds(mixer: Mixer, seconds: number): Int16Array {
  const pcm = new Int16Array(2 * framesIn(seconds));
  mixer.render(pcm);
  return pcm;
}

/** One sound alone, dry and in the middle, as a mono signal. */
export function playDry(soundId: string, notes: Omit<TimedNote, 'part'>[], seconds: number): Float32Array {
  const [part] = soundOf(soundId).parts;
  const setup = withPart(plainSetup({ chords: null, layer: null, bass: null, drums: null }), part, {
    soundId,
    pan: 0,
    room: 0,
  });
  return channelOf(
    renderSeconds(
      mixerWith(
        setup,
        notes.map((note) => ({ ...note, part })),
      ),
      seconds,
    ),
    0,
  );
}
