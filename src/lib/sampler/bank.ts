import { soundOf } from '@/lib/band/sounds';

import { type BakedSound, readBankFile, zoneIndex } from './bank-file';
import { type Clip, createClip } from './clip';

/** Leaves room under 64 MB for dropped clips that are still ringing. */
const DECODED_BYTES_LIMIT = 52_000_000;

export interface Bank {
  sound(soundId: string): BakedSound;
  /** Undefined for a key that a kit does not hold. */
  clip(soundId: string, key: number, velocity: number, detuneCents?: number): Clip | undefined;
  decodedBytes(): number;
}

/** `fileOf` gives a sound's `.bank` file, and is asked when the sound first plays. */
export function createBank(fileOf: (soundId: string) => Uint8Array | undefined): Bank {
  const sounds = new Map<string, BakedSound>();
  /** Least recently played first. */
  const clips = new Map<string, Clip>();
  let decodedBytes = 0;

  function sound(soundId: string): BakedSound {
    const known = sounds.get(soundId);
    if (known) return known;
    const file = fileOf(soundId);
    if (!file) throw new Error(`The sound “${soundOf(soundId).name}” is not loaded.`);
    const baked = readBankFile(file);
    sounds.set(soundId, baked);
    return baked;
  }

  function makeRoom(bytes: number): void {
    decodedBytes += bytes;
    for (const [name, stale] of clips) {
      if (decodedBytes <= DECODED_BYTES_LIMIT) return;
      clips.delete(name);
      decodedBytes -= stale.pcm.byteLength;
    }
  }

  function clip(soundId: string, key: number, velocity: number, detuneCents = 0): Clip | undefined {
    const { zones, data } = sound(soundId);
    const [lowest, highest] = soundOf(soundId).range;
    const index = zoneIndex(zones, Math.min(highest, Math.max(lowest, key)), velocity);
    if (index < 0) return undefined;
    const semitones = key - zones[index].rootKey + detuneCents / 100;
    const name = `${soundId} ${index} ${semitones}`;
    let found = clips.get(name);
    if (found) {
      clips.delete(name);
    } else {
      found = createClip(zones[index], data, semitones);
      makeRoom(found.pcm.byteLength);
    }
    clips.set(name, found);
    return found;
  }

  return { sound, clip, decodedBytes: () => decodedBytes };
}
