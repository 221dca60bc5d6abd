import type { FileReader, Files, Folder } from './file-types';

const TAB_LOCK = 'files';

interface MovableFile extends FileSystemFileHandle {
  move: (directory: FileSystemDirectoryHandle, name: string) => Promise<void>;
}

async function directoryOf(folder: Folder): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(folder, { create: true });
}

async function handleOf(folder: Folder, name: string, create = false): Promise<MovableFile> {
  return (await (await directoryOf(folder)).getFileHandle(name, { create })) as MovableFile;
}

function readerOf(file: Blob): FileReader {
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

/** Files live in the origin's private file system, which streams to disk as a phone does. */
export const files: Files = {
  async create(folder, name) {
    const stream = await (await handleOf(folder, name, true)).createWritable();
    return { write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },
  open: async (folder, name) => readerOf(await (await handleOf(folder, name)).getFile()),
  async remove(folder, name) {
    await (await directoryOf(folder)).removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  move: async (from, to, name) => (await handleOf(from, name)).move(await directoryOf(to), name),
  async list(folder) {
    const names = [];
    for await (const name of (await directoryOf(folder)).keys()) names.push(name);
    return names;
  },
  uriOf: async (folder, name) => URL.createObjectURL(await (await handleOf(folder, name)).getFile()),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async areUnshared() {
    const isAlone = await navigator.locks.request(TAB_LOCK, { ifAvailable: true }, (lock) => lock !== null);
    // Held until the tab closes.
    void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
    return isAlone;
  },
  // The document picker's web build reads the whole file into memory, which a large backup would not survive.
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => resolve(input.files?.[0] ? readerOf(input.files[0]) : null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
