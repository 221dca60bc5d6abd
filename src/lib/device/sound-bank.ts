import { BANK_ASSETS } from '@assets/bank/bank-assets';

import type { BandSetup } from '@/lib/band/band-setup';
import { PARTS, soundOf } from '@/lib/band/sounds';
import { type Bank, createBank } from '@/lib/sampler/bank';

import { readAssetBytes } from './asset-bytes';

const files = new Map<string, Uint8Array>();
const loads = new Map<string, Promise<void>>();
const bank = createBank((soundId) => files.get(soundId));

async function readSound(soundId: string): Promise<void> {
  const { name } = soundOf(soundId);
  try {
    files.set(soundId, await readAssetBytes(BANK_ASSETS[soundId]));
    bank.sound(soundId);
  } catch (cause) {
    files.delete(soundId);
    throw new Error(`The sound “${name}” could not be loaded. ${(cause as Error).message}`, { cause });
  }
}

function loadSound(soundId: string): Promise<void> {
  const known = loads.get(soundId);
  if (known) return known;
  const load = readSound(soundId);
  loads.set(soundId, load);
  load.catch(() => loads.delete(soundId));
  return load;
}

/** The app's one bank, once it holds the setup's sounds. A sound that failed is tried again at the next call. */
export async function loadBank(setup: BandSetup): Promise<Bank> {
  await Promise.all(PARTS.map((part) => setup.parts[part].soundId).map((soundId) => soundId && loadSound(soundId)));
  return bank;
}
