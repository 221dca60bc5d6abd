// AsyncStorage as each phone's native module behaves, limits and quirks included.
import { Platform } from 'react-native';

/** Android reads rows through a window of this size. A larger value is written, and then fails every read. */
const CURSOR_WINDOW_BYTES = 2 * 2 ** 20;
/** What the app's config plugin asks for; the library's own default is 6 MB. */
const DATABASE_BYTES = 256 * 2 ** 20;

/** iOS remembers each value that it is given, even one that did not reach the disk. */
const iosCache = new Map<string, string>();
/** iOS forgets a key whose file it could not read. */
const iosForgottenKeys = new Set<string>();

export const storage = {
  values: new Map<string, string>(),
  capacityBytes: DATABASE_BYTES,
  /** The key of each write that was tried, in order. */
  writtenKeys: [] as string[],
  /** Writes for which this is true fail as on a full disk. It is given the write's number, from 1. */
  failsWrite: (_count: number, _key: string) => false,
  failsRead: (_key: string) => false,
  /** Keys whose own file iOS cannot read. Android has no such files, and fails each read of them. */
  damagedKeys: new Set<string>(),
  usedBytes: () => bytesOf(storage.values),
  /** Forgets what only the running app knew. */
  restart() {
    iosCache.clear();
    iosForgottenKeys.clear();
    Object.assign(storage, { writtenKeys: [], failsWrite: () => false, failsRead: () => false });
  },
  reset() {
    storage.restart();
    Object.assign(storage, { values: new Map(), damagedKeys: new Set(), capacityBytes: DATABASE_BYTES });
  },
};

function bytesOf(values) {
  return [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
}

async function getItem(key) {
  if (iosForgottenKeys.has(key)) return null;
  if (Platform.OS === 'ios' && storage.damagedKeys.has(key)) {
    iosForgottenKeys.add(key);
    throw new Error('Failed to read storage file.');
  }
  if (storage.failsRead(key) || storage.damagedKeys.has(key)) throw new Error('Database Error');
  const value = iosCache.get(key) ?? storage.values.get(key);
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
  }
  return value || null;
}

/** One transaction on Android. The app never gives iOS, where it is not, more than one key. It rejects with a list. */
async function multiSet(pairs) {
  const isAndroid = Platform.OS === 'android';
  if (!isAndroid && pairs.length > 1) throw new Error('Several keys are not written together on iOS');
  const [[firstKey, firstValue]] = pairs;
  storage.writtenKeys.push(firstKey);
  // Text crosses to native code as UTF-8, which has no place for half of a surrogate pair.
  const next = new Map([...storage.values, ...pairs.map(([key, value]) => [key, value.toWellFormed()])]);
  if (storage.failsWrite(storage.writtenKeys.length, firstKey) || bytesOf(next) > storage.capacityBytes) {
    if (isAndroid) throw [new Error('database or disk is full (code 13 SQLITE_FULL)')];
    iosCache.set(firstKey, firstValue);
    throw [new Error('Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"')];
  }
  iosCache.delete(firstKey);
  iosForgottenKeys.delete(firstKey);
  storage.values = next;
}

export default { getItem, multiSet };
