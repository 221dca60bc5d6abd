import type { FileReader } from './file-types';

/** What was captured: mono 16-bit samples at the band's rate, from `dataOffset` on. */
export interface Capture {
  reader: FileReader;
  dataOffset: number;
}

export interface Microphone {
  /** The frame being captured now; null until that is known. */
  frame: () => number | null;
  setPaused: (isPaused: boolean) => void;
  stop: () => Promise<Capture>;
  /** Stops, if need be, and deletes what was captured. */
  discard: () => Promise<void>;
}

/** Resolves with null where permission is denied, before any file is made. */
export type OpenMicrophone = (onFailure: (error: unknown) => void) => Promise<Microphone | null>;
