// What the phone's own sheets and network were asked for, and what they answer.
import { Platform } from 'react-native';

import { disk } from './expo-file-system';

export const system = {
  isConnected: true,
  /** Each file as it was when it reached the share sheet. */
  sharedFiles: [] as { name: string; mimeType: string; bytes: Buffer }[],
  /** What the user picks in the document picker; null backs out. */
  fileToPick: null as Uint8Array | string | null,
  reset: () => Object.assign(system, { isConnected: true, sharedFiles: [], fileToPick: null }),
};

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    const bytes = disk.files.get(uri);
    if (!uri.startsWith('file://') || !bytes) throw new Error('Only local files that exist can be shared');
    system.sharedFiles.push({ name: decodeURIComponent(uri.split('/').pop()), mimeType, bytes: Buffer.from(bytes) });
  },
};

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    if (system.fileToPick === null) return { canceled: true, assets: null };
    const bytes = Buffer.from(system.fileToPick);
    // iOS makes a copy whatever is asked for. Android gives an address that only its provider can read.
    let uri = Platform.OS === 'ios' ? 'file:///tmp/Inbox/picked' : 'content://documents/picked';
    if (Platform.OS === 'ios') disk.files.set(uri, bytes);
    if (copyToCacheDirectory) {
      uri = 'file:///cache/DocumentPicker/picked';
      disk.files.set(uri, bytes.subarray(0, disk.freeBytes));
      if (bytes.length > disk.freeBytes) throw new Error('sendfile failed: ENOSPC (No space left on device)');
    }
    return { canceled: false, assets: [{ uri, name: 'picked' }] };
  },
};

export const netInfo = { configure: jest.fn(), refresh: async () => ({ isConnected: system.isConnected }) };

export const assets = {
  Asset: { fromModule: (path) => ({ downloadAsync: async () => ({ uri: `bundle://${path}`, localUri: `bundle://${path}` }) }) },
};
