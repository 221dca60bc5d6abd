/** As SQLite, Android, iOS and browsers word it: none of the libraries gives a code for it. */
const WORDINGS = /is full|(no|enough|out of) space|quota/i;

export function isStorageFull(error: unknown): boolean {
  return WORDINGS.test(String(error));
}
