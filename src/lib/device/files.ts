import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, Files, Folder } from './file-types';

function directoryOf(folder: Folder): Directory {
  const directory = new Directory(folder === 'takes' ? Paths.document : Paths.cache, folder);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function fileOf(folder: Folder, name: string): File {
  return new File(directoryOf(folder), name);
}

function readerOf(file: File, onClose?: () => void): FileReader {
  const { size } = file;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
    },
    close() {
      handle.close();
      onClose?.();
    },
  };
}

export const files: Files = {
  async create(folder, name) {
    const file = fileOf(folder, name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  open: async (folder, name) => readerOf(fileOf(folder, name)),
  async remove(folder, name) {
    const file = fileOf(folder, name);
    if (file.exists) file.delete();
  },
  move: async (from, to, name) => fileOf(from, name).move(fileOf(to, name), { overwrite: true }),
  list: async (folder) => directoryOf(folder).list().map((entry) => entry.name),
  uriOf: async (folder, name) => fileOf(folder, name).uri,
  freeBytes: async () => Paths.availableDiskSpace,
  areUnshared: async () => true,
  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return readerOf(copy, () => copy.delete());
  },
};
