/**
 * Start-up empties these. `scratch` holds work in progress and `outbox` the file being shared. The others are where
 * the iOS recorder, the PDF maker and the document picker put their files.
 */
export const TEMPORARY_FOLDERS = ['scratch', 'outbox', 'ExpoAudio', 'Print', 'DocumentPicker'] as const;

export type Folder = 'takes' | (typeof TEMPORARY_FOLDERS)[number];

export interface FileWriter {
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

export interface FileReader {
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface Files {
  /** Replaces any file of that name. */
  create: (folder: Folder, name: string) => Promise<FileWriter>;
  open: (folder: Folder, name: string) => Promise<FileReader>;
  /** Does nothing where there is no such file. */
  remove: (folder: Folder, name: string) => Promise<void>;
  /** Replaces any file of that name in `to`. */
  move: (from: Folder, to: Folder, name: string) => Promise<void>;
  list: (folder: Folder) => Promise<string[]>;
  /** An address that a player or the share sheet can open. */
  uriOf: (folder: Folder, name: string) => Promise<string>;
  freeBytes: () => Promise<number>;
  /** Asked at start-up: whether no other running copy of the app, such as a second browser tab, may be using them. */
  areUnshared: () => Promise<boolean>;
  /** Lets the user choose a file; null if they back out. */
  pick: () => Promise<FileReader | null>;
}
