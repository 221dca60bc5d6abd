import { plainSetup } from '@/lib/band/band-setup';
import type { ChordPart } from '@/lib/band/players/seat';
import { CHANNELS } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import { createMixer } from '@/lib/sampler/mixer';

import { kWeighted } from './bake/filters';
import { framesIn, levelDb } from './bake/signal';

const VELOCITY = 60;
const NOTE_FRAMES = framesIn(1);
const HEARD_FRAMES = framesIn(1.3);

/** How much louder a key is at its part's default room than dry, in tenths of a decibel. */
export function measureRoomGain(bank: Bank, part: ChordPart, soundId: string, key: number): number {
  const { parts, drumLevels } = plainSetup({ chords: soundId, layer: soundId, bass: null, drums: null });
  const [wet, dry] = [parts[part].room, 0].map((room) => {
    const mixer = createMixer(bank, { parts: { ...parts, [part]: { ...parts[part], room } }, drumLevels });
    mixer.schedule({ part, key, velocity: VELOCITY, startPulse: 0, pulses: 1 }, 0, NOTE_FRAMES);
    const pcm = new Int16Array(CHANNELS * HEARD_FRAMES);
    mixer.render(pcm);
    const sides = new Float32Array(pcm.length);
    for (let i = 0; i < pcm.length; i++) sides[(i % CHANNELS) * HEARD_FRAMES + (i >> 1)] = pcm[i];
    return levelDb(kWeighted(sides));
  });
  return Math.round(10 * (wet - dry));
}
