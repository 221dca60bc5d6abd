import { strFromU8, ZipPassThrough } from 'fflate';

import type { ByteSink } from './zip-writer';

/*
 * fflate's streaming reader finds an entry's end by searching for a signature, which audio can contain by chance,
 * and it verifies no checksum. So entries are found here through the directory at the end of the file.
 */

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  headerOffset: number;
  size: number;
  crc: number;
  isCompressed: boolean;
}

export class DamagedZipError extends Error {}

const END = { signature: 0x06054b50, length: 22 };
/** With its locator, which sits between it and the plain end record. */
const END_64 = { signature: 0x06064b50, length: 76 };
const DIRECTORY_ROW = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const SEE_ZIP_64 = 0xffffffff;
const MAX_DIRECTORY_BYTES = 16 * 2 ** 20;
const CHUNK_BYTES = 256 * 2 ** 10;

async function readExactly(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = offset >= 0 && offset + length <= source.size ? await source.read(offset, length) : null;
  if (bytes?.length !== length) throw new DamagedZipError('a part of it is missing');
  return bytes;
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function uint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readRecord(source: ByteSource, offset: number, { signature, length }: typeof END): Promise<DataView> {
  const view = viewOf(await readExactly(source, offset, length));
  if (view.getUint32(0, true) !== signature) throw new DamagedZipError('a part of it is missing');
  return view;
}

async function locateDirectory(source: ByteSource): Promise<{ offset: number; length: number }> {
  const end = await readRecord(source, source.size - END.length, END);
  const offset = end.getUint32(16, true);
  if (offset !== SEE_ZIP_64) return { offset, length: end.getUint32(12, true) };
  const end64 = await readRecord(source, source.size - END.length - END_64.length, END_64);
  return { offset: uint64(end64, 48), length: uint64(end64, 40) };
}

function readRow(directory: Uint8Array, start: number): { name: string; entry: ZipEntry; next: number } {
  const row = viewOf(directory.subarray(start));
  if (row.byteLength < DIRECTORY_ROW.length || row.getUint32(0, true) !== DIRECTORY_ROW.signature) {
    throw new DamagedZipError('its list of contents is broken');
  }
  const nameEnd = DIRECTORY_ROW.length + row.getUint16(28, true);
  const extraLength = row.getUint16(30, true);
  const length = nameEnd + extraLength + row.getUint16(32, true);
  const isWide = row.getUint32(42, true) === SEE_ZIP_64;
  if (length > row.byteLength || (isWide && extraLength < 28)) throw new DamagedZipError('its list of contents is broken');
  return {
    name: strFromU8(directory.subarray(start + DIRECTORY_ROW.length, start + nameEnd), true),
    entry: {
      isCompressed: row.getUint16(10, true) !== 0,
      crc: row.getInt32(16, true),
      size: isWide ? uint64(row, nameEnd + 12) : row.getUint32(20, true),
      headerOffset: isWide ? uint64(row, nameEnd + 20) : row.getUint32(42, true),
    },
    next: start + length,
  };
}

/** The entries by name. Together they are never larger than the file, so none can unpack to a surprise. */
export async function readZipDirectory(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const { offset, length } = await locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new DamagedZipError('its list of contents is broken');
  const directory = await readExactly(source, offset, length);
  const entries = new Map<string, ZipEntry>();
  let totalBytes = 0;
  for (let start = 0; start < length; ) {
    const { name, entry, next } = readRow(directory, start);
    entries.set(name, entry);
    totalBytes += entry.size;
    start = next;
  }
  if (totalBytes > offset) throw new DamagedZipError('it lists more than it holds');
  return entries;
}

/** Needs no directory, so it answers for a file that was cut short too. */
export async function startsWithEntry(source: ByteSource, name: string): Promise<boolean> {
  if (source.size < LOCAL_HEADER.length + name.length) return false;
  return strFromU8(await source.read(LOCAL_HEADER.length, name.length), true) === name;
}

/** Throws after the last piece if the bytes are not those that were written. */
export async function copyZipEntry(source: ByteSource, entry: ZipEntry, sink: ByteSink): Promise<void> {
  if (entry.isCompressed) throw new DamagedZipError('another program has repacked it');
  const header = await readRecord(source, entry.headerOffset, LOCAL_HEADER);
  const start = entry.headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  // fflate offers its checksum only as part of this stream.
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => {};
  for (let done = 0; done < entry.size; done += CHUNK_BYTES) {
    const bytes = await readExactly(source, start + done, Math.min(CHUNK_BYTES, entry.size - done));
    checksum.push(bytes);
    await sink(bytes);
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.crc !== entry.crc) throw new DamagedZipError('its contents have changed since it was made');
}
