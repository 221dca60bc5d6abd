import { pcmBytes } from '@/lib/formats/wav';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { files } from './files';
import type { Microphone, MicrophoneEvents } from './microphone-contract';

const ARRIVALS_KEPT = 20;
const CHECK_INTERVAL_MS = 1000;
/** Counted, not timed, so that a busy moment of the app's own is not taken for a dead microphone. */
const MOST_EMPTY_CHECKS = 3;

const nowInFrames = (): number => (performance.now() * SAMPLE_RATE) / 1000;

/** A microphone that arrives as buffers. `listen` starts them and resolves with the way to stop them. */
export async function streamedMicrophone(
  listen: (onBuffer: (pcm: Int16Array) => void) => Promise<() => void>,
  { onLost, onFailure }: MicrophoneEvents,
): Promise<Microphone> {
  const fileName = `${Date.now()}.microphone`;
  const writer = await files.create('scratch', fileName);
  let frames = 0;
  let isPaused = false;
  let leads: number[] = [];
  let stopListening: (() => void) | undefined;
  let closed: Promise<void> | undefined;
  let emptyChecks = 0;
  let checker: ReturnType<typeof setInterval> | undefined;

  function close(): Promise<void> {
    clearInterval(checker);
    if (!closed) stopListening?.();
    return (closed ??= writer.close());
  }

  async function discard(): Promise<void> {
    await close().catch(() => undefined);
    await files.remove('scratch', fileName);
  }

  try {
    stopListening = await listen((pcm) => {
      emptyChecks = 0;
      if (isPaused || closed) return;
      frames += pcm.length;
      leads = [...leads.slice(1 - ARRIVALS_KEPT), frames - nowInFrames()];
      writer.write(pcmBytes(pcm)).catch(onFailure);
    });
  } catch (error) {
    await discard();
    throw error;
  }
  // Android reports nothing when its stream dies: the buffers just stop.
  checker = setInterval(() => !isPaused && ++emptyChecks === MOST_EMPTY_CHECKS && onLost(), CHECK_INTERVAL_MS);

  return {
    // A buffer can only arrive late, so the promptest of the recent ones tells the time best.
    frame: () => (leads.length === 0 ? null : Math.max(...leads) + nowInFrames()),
    setPaused(wanted) {
      if (wanted !== isPaused) leads = [];
      isPaused = wanted;
    },
    stop: close,
    read: async () => ({ reader: await files.open('scratch', fileName), dataOffset: 0 }),
    discard,
  };
}
