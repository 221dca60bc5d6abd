import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { isStorageFull } from './storage-full';

/** Android writes a value of over 2 MB but never reads it back. A character takes up to 3 bytes. */
const PIECE_CHARACTERS = 600_000;
/** Stands at the key of a value that lies in pieces. No JSON text looks like it. */
const PIECE_COUNT = /^pieces:(\d{1,3})$/;
/** After this error iOS answers that the key holds nothing, although its file is still there. */
const UNREADABLE_FILE = /storage file/;

const pieceCounts = new Map<string, number>();
const unreadableFiles = new Map<string, unknown>();

function pieceKeys(key: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${key}#${index}`);
}

function cutIntoPieces(value: string): string[] {
  const pieces = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + PIECE_CHARACTERS;
    const partsSurrogatePair = (value.codePointAt(end - 1) ?? 0) > 0xffff;
    if (partsSurrogatePair) end--;
    pieces.push(value.slice(start, end));
  }
  return pieces;
}

async function getItem(key: string): Promise<string | null> {
  const value = await AsyncStorage.getItem(key).catch((error: unknown) => {
    if (UNREADABLE_FILE.test(String(error))) unreadableFiles.set(key, error);
    throw error;
  });
  if (value === null && unreadableFiles.has(key)) throw unreadableFiles.get(key);
  return value;
}

export async function readValue(key: string): Promise<string | null> {
  const value = await getItem(key);
  const count = Number(value?.match(PIECE_COUNT)?.[1] ?? 0);
  pieceCounts.set(key, count);
  if (count === 0) return value;
  const pieces = await Promise.all(pieceKeys(key, count).map((pieceKey) => AsyncStorage.getItem(pieceKey)));
  if (pieces.includes(null)) throw new Error('a part is missing');
  return pieces.join('');
}

function noRoomError(): Error {
  if (Platform.OS === 'web') return new Error('this browser’s storage is full. Delete some songs, then try again.');
  return new Error('this device’s storage is full. Free some space, then try again.');
}

/** Writes the whole value or none of it: Android, where alone it is cut up, sets several keys in one transaction. */
export async function writeValue(key: string, value: string): Promise<void> {
  const pieces = Platform.OS === 'android' && value.length > PIECE_CHARACTERS ? cutIntoPieces(value) : [];
  const keys = pieceKeys(key, Math.max(pieces.length, pieceCounts.get(key) ?? 0));
  try {
    await AsyncStorage.multiSet([
      [key, pieces.length > 0 ? `pieces:${pieces.length}` : value],
      ...keys.map((pieceKey, index): [string, string] => [pieceKey, pieces[index] ?? '']),
    ]);
  } catch (errors) {
    // The library rejects with a list.
    const [error] = [errors].flat();
    throw isStorageFull(error) ? noRoomError() : error;
  }
  pieceCounts.set(key, pieces.length);
}
