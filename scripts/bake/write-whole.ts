import { renameSync, writeFileSync } from 'node:fs';

/** A running app or test never sees half a file. */
export function writeWhole(path: string, content: Uint8Array | string): void {
  const draft = `${path}.${process.pid}.tmp`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}
