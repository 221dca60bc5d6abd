import type { FileReader } from './file-types';

/** What was captured: mono 16-bit samples at the band's rate, from `dataOffset` on. */
export interface Capture {
  reader: FileReader;
  dataOffset: number;
}

export interface Microphone {
  /** The frame being captured now; null while that is not known. */
  frame: () => number | null;
  setPaused: (isPaused: boolean) => void;
  stop: () => Promise<void>;
  /** Opens the capture, once it has been stopped. */
  read: () => Promise<Capture>;
  /** Stops, if need be, and deletes what was captured. */
  discard: () => Promise<void>;
}

export interface MicrophoneEvents {
  /** The system has taken the microphone for now. */
  onInterrupted: () => void;
  /** It is gone for good, and what it captured is sound. */
  onLost: () => void;
  onFailure: (error: unknown) => void;
}

export const MICROPHONE_BUSY = 'The microphone is in use by a call or another app.';

/** Resolves with null where permission is denied, before any file is made. */
export type OpenMicrophone = (events: MicrophoneEvents) => Promise<Microphone | null>;
