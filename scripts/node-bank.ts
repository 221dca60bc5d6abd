import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Bank, createBank } from '@/lib/sampler/bank';

export const BANK_FOLDER = join(__dirname, '../assets/bank');

export function bankFilePath(soundId: string): string {
  return join(BANK_FOLDER, `${soundId}.bank`);
}

/** A bank that reads each baked sound from disk when it first plays. */
export function nodeBank(): Bank {
  return createBank((soundId) => readFileSync(bankFilePath(soundId)));
}
