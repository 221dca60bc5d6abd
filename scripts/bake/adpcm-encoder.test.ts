import { seededRandom } from '@/lib/music/random';
import { createClip, decodeClip } from '@/lib/sampler/clip';

import { packZones } from './pack';
import { levelDb } from './signal';

const random = seededRandom(1);
const tone = (seconds: number) =>
  0.3 * Math.sin(2 * Math.PI * 440 * seconds) + 0.1 * Math.sin(2 * Math.PI * 1320 * seconds);

function signalToNoiseDb(samples: Float32Array, sampleRate: number, bits: 4 | 8, semitones: number, expectedAt) {
  const recording = { samples, sampleRate, loopSamples: 0, loopGain: 1 };
  const {
    zones: [zone],
    data,
  } = packZones([{ lowKey: 0, highKey: 0, lowVelocity: 0, rootKey: 0, recording, bits, gainDb: 0 }], 0);
  const clip = createClip(zone, data, semitones);
  decodeClip(clip, clip.pcm.length);
  const heard = Float32Array.from(clip.pcm, (sample) => (sample * zone.gain) / 32_768);
  return (
    levelDb(heard) -
    levelDb(
      heard.map((sample, frame) => sample - expectedAt(frame)),
      100,
      heard.length - 300,
    )
  );
}

test.each([
  [16_000, -1],
  [22_050, 0],
  [32_000, 1],
  [32_000, 12],
])('a tone stored at %i Hz plays %i semitones up', (rate, semitones) => {
  const samples = Float32Array.from({ length: 8000 }, (_, i) => tone(i / rate));
  expect(
    signalToNoiseDb(samples, rate, 4, semitones, (frame) => tone((frame * 2 ** (semitones / 12)) / 44_100)),
  ).toBeGreaterThan(42);
});

test('noise survives 8 bits', () => {
  const samples = Float32Array.from({ length: 8000 }, () => random() - random());
  expect(signalToNoiseDb(samples, 44_100, 8, 0, (frame) => samples[frame])).toBeGreaterThan(42);
});
