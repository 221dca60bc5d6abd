import { createPacer } from '@/lib/state/pacing';

export interface Watcher {
  onProgress: (fraction: number) => void;
  /** Asked between steps. A restore stops asking once it has begun to change the songbook. */
  isCancelled: () => boolean;
}

export class CancelledError extends Error {}

/** Returns the step to await after each piece of work, with the number of bytes that it handled. */
export function trackBytes(totalBytes: number, { onProgress, isCancelled }: Watcher): (bytes: number) => Promise<void> {
  const pace = createPacer();
  let doneBytes = 0;
  return async (bytes) => {
    doneBytes += bytes;
    onProgress(Math.min(1, doneBytes / totalBytes));
    await pace();
    if (isCancelled()) throw new CancelledError();
  };
}
