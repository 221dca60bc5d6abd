import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Other people's charts and schemas are test input only, so they lie beside the project and not in it. */
const SHARED_FOLDER = resolve(process.env.SHARED_DIR ?? '../shared');

export function sharedPath(...parts: string[]): string {
  return join(SHARED_FOLDER, ...parts);
}

export function readShared(...parts: string[]): string {
  return readFileSync(sharedPath(...parts), 'utf8');
}
