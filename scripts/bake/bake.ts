// Bakes the sound bank into assets/bank. It shares the sounds among processes, each of which is given their ids.
import { fork } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { soundOf, SOUNDS } from '@/lib/band/sounds';
import { writeBankFile } from '@/lib/sampler/bank-file';

import { BANK_FOLDER, bankFilePath } from '../node-bank';
import { bakeKit } from './kit';
import { bakePitched } from './pitched';
import { openSource } from './source';
import { writeWhole } from './write-whole';

const MAX_PROCESSES = 3;

async function bakeSounds(soundIds: string[]): Promise<void> {
  const source = await openSource();
  for (const sound of soundIds.map(soundOf)) {
    const baked = sound.parts.includes('drums') ? bakeKit(source, sound) : bakePitched(source, sound);
    writeWhole(bankFilePath(sound.id), writeBankFile(baked));
  }
}

/** Metro bundles only the assets that some module requires by name. */
function assetModule(): string {
  const entries = SOUNDS.map(({ id }) => `  '${id}': require('./${id}.bank'),\n`);
  return `export const BANK_ASSETS: Record<string, number> = {\n${entries.join('')}};\n`;
}

function bakeAll(): void {
  mkdirSync(BANK_FOLDER, { recursive: true });
  writeWhole(join(BANK_FOLDER, 'bank-assets.ts'), assetModule());
  const processes = Math.min(MAX_PROCESSES, availableParallelism());
  for (let share = 0; share < processes; share++) {
    const soundIds = SOUNDS.filter((_, index) => index % processes === share).map(({ id }) => id);
    fork(__filename, soundIds).on('exit', (code) => {
      if (code !== 0) process.exitCode = 1;
    });
  }
}

const soundIds = process.argv.slice(2);
if (soundIds.length) void bakeSounds(soundIds);
else bakeAll();
