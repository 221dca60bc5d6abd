import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

const IDLE_MS = 30_000;

let context: AudioContext | undefined;
let holders = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

/** The browser's one context. It runs at the band's own rate, or each chunk would be resampled alone and click at its ends. */
export function audioContext(): AudioContext {
  return (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
}

/** Keeps the context running until the returned function is called; some time after that it sleeps. */
export function holdAudioContext(): () => void {
  holders++;
  clearTimeout(idleTimer);
  if (audioContext().state !== 'running') void audioContext().resume();
  return () => {
    if (--holders === 0) idleTimer = setTimeout(() => void audioContext().suspend(), IDLE_MS);
  };
}
