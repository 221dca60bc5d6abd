/** Only `takes` is kept. `scratch` holds work in progress and `outbox` the file being shared; start-up empties both. */
export type Folder = 'takes' | 'scratch' | 'outbox';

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
  /** Lets the user choose a file; null if they back out. */
  pick: () => Promise<FileReader | null>;
}
