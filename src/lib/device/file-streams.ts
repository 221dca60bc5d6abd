import type { FileReader, FileWriter, Folder } from './file-types';
import { files } from './files';

const CHUNK_BYTES = 256 * 1024;

export type WriteBytes = FileWriter['write'];

/** Writes a file whole or not at all: where `fill` or a write fails, the partial file is removed. */
export async function writeFile(folder: Folder, name: string, fill: (write: WriteBytes) => Promise<void>): Promise<void> {
  const writer = await files.create(folder, name);
  try {
    await fill(writer.write);
    await writer.close();
  } catch (error) {
    await writer.close().catch(() => undefined);
    await files.remove(folder, name);
    throw error;
  }
}

/** Hands the file to `take` a piece at a time, then closes it. */
export async function forEachChunk(reader: FileReader, take: (bytes: Uint8Array) => Promise<void> | void): Promise<void> {
  try {
    for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) await take(await reader.read(offset, CHUNK_BYTES));
  } finally {
    reader.close();
  }
}

export async function emptyFolder(folder: Folder): Promise<void> {
  for (const name of await files.list(folder)) await files.remove(folder, name);
}
