import { strFromU8 } from 'fflate';

import { chartSource } from '@/lib/device/chart-source';
import { files } from '@/lib/device/files';
import { isOnline } from '@/lib/device/network';
import { MAX_IMPORT_BYTES, TOO_LARGE_TO_IMPORT } from '@/lib/formats/chart-link/limits';
import { messageOf } from '@/lib/state/errors';

/** Alone, in a mail's angle brackets, or under the page's title, as a browser's Share gives it. */
const WEB_ADDRESS = /^(?:.{1,200}[\r\n]{1,4})?<?((?:https?:\/\/|www\.|forums?\.)[^\s<>]{3,2000})>?$/i;

/** The forum could not be asked; trying again may help. */
export class OfflineError extends Error {}

/** The HTTPS address of the page that the text points to, unless it carries its songs itself. */
export function forumAddressIn(text: string): string | undefined {
  const address = WEB_ADDRESS.exec(text.trim())?.[1];
  if (!address || /irealb(ook)?(:|%3A)/i.test(text)) return undefined;
  return `https://${address.replace(/^https?:\/\//i, '')}`;
}

export async function fetchForumPage(address: string): Promise<string> {
  if (!(await isOnline())) throw new OfflineError('A forum address needs a connection. A chart link itself imports without one.');
  try {
    return await chartSource.fetch(address);
  } catch (error) {
    throw error instanceof RangeError ? error : new OfflineError(messageOf(error));
  }
}

/** Null where the user backs out. */
export async function pickFileText(): Promise<string | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    if (file.size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE_TO_IMPORT);
    return strFromU8(await file.read(0, file.size));
  } finally {
    file.close();
  }
}
