import { createPacer } from '@/lib/state/pacing';
import { createStore, useStore } from '@/lib/state/store';

/** Takes a fraction from 0 to 1 and lets the screen draw. It rejects to stop the export. */
export type OnProgress = (fraction: number) => Promise<void>;

interface ExportJob {
  label: string;
  /** In whole percent; null for work too short to measure. */
  percent: number | null;
}

const CANCELLED = new Error('The export was cancelled.');

/** One at a time, since each export clears away the file of the one before. */
const job = createStore<ExportJob | null>(null);
let isCancelled = false;

export function useExportJob(): ExportJob | null {
  return useStore(job);
}

export function cancelExport(): void {
  isCancelled = true;
}

/** Resolves with whether the work was finished. */
export async function runExport(label: string, work: (onProgress: OnProgress) => Promise<void>): Promise<boolean> {
  if (job.get()) return false;
  isCancelled = false;
  job.set({ label, percent: null });
  const pace = createPacer();
  try {
    await work(async (fraction) => {
      await pace();
      if (isCancelled) throw CANCELLED;
      const percent = Math.floor(100 * fraction);
      if (percent !== job.get()?.percent) job.set({ label, percent });
    });
    return true;
  } catch (error) {
    if (error === CANCELLED) return false;
    throw error;
  } finally {
    job.set(null);
  }
}
