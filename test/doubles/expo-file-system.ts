// An in-memory disk behind the part of expo-file-system's API that the app uses, with its errors.
import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

const ROOTS = ['file:///documents', 'file:///cache'];
const PLENTY = 8 * 2 ** 30;

export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Set(ROOTS),
  freeBytes: PLENTY,
  openHandles: 0,
  writeCount: 0,
  /** Writes for which this is true fail as on a full disk. It is given the write's number, from 1. */
  failsWrite: (_count: number, _uri: string) => false,
  failsDelete: (_uri: string) => false,
  /** The names of the files in a folder: `disk.namesIn('takes')`. */
  namesIn: (folder: string) => [...disk.files.keys()].filter((uri) => parentOf(uri).endsWith(`/${folder}`)).map(nameOf),
  reset() {
    Object.assign(disk, { files: new Map(), folders: new Set(ROOTS), freeBytes: PLENTY, openHandles: 0, writeCount: 0 });
    disk.failsWrite = disk.failsDelete = () => false;
  },
};

type PathPart = string | { uri: string };

const join = (parts: PathPart[]) =>
  parts.map((part, index) => (typeof part !== 'string' ? part.uri : index === 0 ? part : encodeURIComponent(part))).map((uri) => uri.replace(/\/$/, '')).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));
const nameOf = (uri: string) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
const isBundled = (uri: string) => uri.startsWith('bundle://');

function fullDiskError(call: string) {
  return new Error(Platform.OS === 'ios'
    ? `Calling the '${call}' function has failed\n→ Caused by: The file couldn’t be saved because there isn’t enough space.`
    : `Call to function '${call}' has been rejected.\n→ Caused by: write failed: ENOSPC (No space left on device)`);
}

function checkWrite(call: string, uri: string, byteCount = 0) {
  if (!disk.folders.has(parentOf(uri))) throw new Error(`The folder of ${uri} does not exist`);
  if (disk.failsWrite(++disk.writeCount, uri) || byteCount > disk.freeBytes) throw fullDiskError(call);
}

function contentOf(uri: string) {
  const bytes = isBundled(uri) ? readFileSync(uri.slice('bundle://'.length)) : disk.files.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

class FileHandle {
  uri: string;
  mode: string;
  offset = 0;
  isOpen = true;
  constructor(uri: string, mode: string) {
    this.uri = uri;
    this.mode = mode;
    if (mode === FileMode.Append) this.offset = this.size;
    disk.openHandles++;
  }
  get size() {
    return contentOf(this.uri).length;
  }
  readBytes(length: number) {
    if (!this.isOpen || this.mode.startsWith('w')) throw new Error('Unable to read from a file handle');
    const bytes = new Uint8Array(contentOf(this.uri).subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }
  writeBytes(bytes: Uint8Array) {
    if (!this.isOpen || this.mode === FileMode.ReadOnly) throw new Error('Unable to write to a file handle');
    checkWrite('writeBytes', this.uri, bytes.length);
    const old = contentOf(this.uri);
    const size = Math.max(old.length, this.offset + bytes.length);
    // Spare room behind the file keeps appending linear.
    const hasRoom = old.byteOffset === 0 && old.buffer.byteLength >= size && old.buffer.byteLength > Buffer.poolSize;
    const content = Buffer.from(hasRoom ? old.buffer : new ArrayBuffer(2 * size), 0, size);
    if (!hasRoom) content.set(old);
    content.set(bytes, this.offset);
    disk.files.set(this.uri, content);
    this.offset += bytes.length;
  }
  close() {
    if (this.isOpen) disk.openHandles--;
    this.isOpen = false;
  }
}

export class File {
  uri;
  constructor(...parts: PathPart[]) {
    this.uri = join(parts);
  }
  get name() {
    return nameOf(this.uri);
  }
  get exists() {
    return isBundled(this.uri) || disk.files.has(this.uri);
  }
  get size() {
    return this.exists ? contentOf(this.uri).length : 0;
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    try {
      this.write('');
    } catch (error) {
      // The library ignores what iOS answers.
      if (Platform.OS !== 'ios') throw error;
    }
  }
  write(content: string | Uint8Array) {
    checkWrite('write', this.uri, content.length);
    disk.files.set(this.uri, Buffer.from(content));
  }
  bytesSync() {
    return new Uint8Array(contentOf(this.uri));
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return contentOf(this.uri).toString('utf8');
  }
  async base64() {
    return contentOf(this.uri).toString('base64');
  }
  open(mode = FileMode.ReadWrite) {
    contentOf(this.uri);
    return new FileHandle(this.uri, mode);
  }
  delete() {
    contentOf(this.uri);
    if (disk.failsDelete(this.uri)) throw new Error(`Unable to delete file or directory: ${this.uri}`);
    disk.files.delete(this.uri);
  }
  async move(destination: File | Directory, { overwrite = false } = {}) {
    const uri = destination instanceof Directory ? join([destination, this.name]) : destination.uri;
    if (disk.files.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
    checkWrite('move', uri);
    disk.files.set(uri, contentOf(this.uri));
    disk.files.delete(this.uri);
    this.uri = uri;
  }
}

export class Directory {
  path;
  constructor(...parts: PathPart[]) {
    this.path = join(parts);
  }
  get uri() {
    return `${this.path}/`;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.path);
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.path).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    disk.folders.delete(this.path);
  }
}

export const Paths = {
  document: new Directory(ROOTS[0]),
  cache: new Directory(ROOTS[1]),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
