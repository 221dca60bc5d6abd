import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileReader, Files, Folder } from './file-types';
import { isStorageFull } from './storage-full';

/** The library's own message is a chain of native calls. */
async function namingFullDisk<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw isStorageFull(error) ? new Error('This device’s storage is full. Free some space, then try again.') : error;
  }
}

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
  create: (folder, name) => namingFullDisk(() => {
    const file = fileOf(folder, name);
    // On iOS `create` does not report a failure.
    file.write('');
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => namingFullDisk(() => handle.writeBytes(bytes)), close: async () => handle.close() };
  }),
  open: async (folder, name) => readerOf(fileOf(folder, name)),
  async remove(folder, name) {
    const file = fileOf(folder, name);
    if (file.exists) file.delete();
  },
  move: (from, to, name) => namingFullDisk(() => fileOf(from, name).move(fileOf(to, name), { overwrite: true })),
  list: async (folder) => directoryOf(folder).list().map((entry) => entry.name),
  uriOf: async (folder, name) => fileOf(folder, name).uri,
  freeBytes: async () => Paths.availableDiskSpace,
  areUnshared: async () => true,
  async pick() {
    // iOS always hands over a copy, and would keep it if a second one were asked for.
    const options = { copyToCacheDirectory: Platform.OS === 'android' };
    const { assets } = await namingFullDisk(() => getDocumentAsync(options)).catch((error: unknown) => {
      // Android leaves behind as much of its copy as fitted.
      directoryOf('DocumentPicker').delete();
      throw error;
    });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return readerOf(copy, () => copy.delete());
  },
};
