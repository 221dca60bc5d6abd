// Bakes the sound bank into assets/bank: every sound, or those whose ids are given.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { soundOf, SOUNDS } from '@/lib/band/sounds';
import { writeBankFile } from '@/lib/sampler/bank-file';

import { BANK_FOLDER, bankFilePath } from '../node-bank';
import { bakeKit } from './kit';
import { bakePitched } from './pitched';
import { openSource } from './source';

/** A running app or test never sees half a file. */
function writeWhole(path: string, content: Uint8Array | string): void {
  const draft = `${path}.${process.pid}.tmp`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}

/** Metro bundles only the assets that some module requires by name. */
function assetModule(): string {
  const entries = SOUNDS.map(({ id }) => `  '${id}': require('./${id}.bank'),\n`);
  return `export const BANK_ASSETS: Record<string, number> = {\n${entries.join('')}};\n`;
}

async function bake(soundIds: string[]): Promise<void> {
  const sounds = soundIds.length ? soundIds.map(soundOf) : SOUNDS;
  const source = await openSource();
  mkdirSync(BANK_FOLDER, { recursive: true });
  for (const sound of sounds) {
    const baked = sound.parts.includes('drums') ? bakeKit(source, sound) : bakePitched(source, sound);
    writeWhole(bankFilePath(sound.id), writeBankFile(baked));
  }
  writeWhole(join(BANK_FOLDER, 'bank-assets.ts'), assetModule());
}

bake(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
