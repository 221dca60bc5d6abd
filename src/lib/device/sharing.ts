import { safeFileName } from '@/lib/formats/file-name';

import { emptyFolder, writeFile } from './file-streams';
import type { WriteBytes } from './file-streams';
import { files } from './files';
import { offerFile } from './share-sheet';

interface SharedFile {
  /** The user's own text; it is made safe here. */
  title: string;
  extension: string;
  mimeType: string;
  /** For a large file, so that one that cannot fit is refused before the work begins. */
  expectedBytes?: number;
}

/**
 * Writes a file and sends it to the share sheet. It stays until the next share or start-up, since the
 * receiving app may still be reading it after the sheet has closed.
 */
export async function shareFile(file: SharedFile, fill: (write: WriteBytes) => Promise<void>): Promise<void> {
  const name = safeFileName(file.title, file.extension);
  await emptyFolder('outbox');
  if (file.expectedBytes && file.expectedBytes > (await files.freeBytes())) {
    throw new Error(`There is not enough free storage: this file needs about ${Math.ceil(file.expectedBytes / 1e6)} MB.`);
  }
  await writeFile('outbox', name, fill);
  await offerFile(await files.uriOf('outbox', name), name, file.mimeType);
}
