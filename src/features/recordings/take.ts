import { writeFile } from '@/lib/device/file-streams';
import { files } from '@/lib/device/files';
import type { Capture, Microphone } from '@/lib/device/microphone-contract';
import { createAligner } from '@/lib/formats/take-alignment';
import { mixVoice, spliceVoice } from '@/lib/formats/take-mix';
import { pcmBytes, wavHeader } from '@/lib/formats/wav';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { newId } from '@/lib/state/ids';
import { createPacer } from '@/lib/state/pacing';

export const LONGEST_TAKE_MINUTES = 60;

const LONGEST_TAKE_FRAMES = LONGEST_TAKE_MINUTES * 60 * SAMPLE_RATE;
const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT;
const SPARE_BYTES = 20e6;
const SPLICE_FRAMES = 256;

/** A take in progress: the band as it was heard beside the microphone, mixed only when it is written. */
export interface Take {
  seconds: () => number;
  isFull: () => boolean;
  /** Rejects where storage fails or runs low. What does not fit the longest take is dropped. */
  addBand: (pcm: Int16Array) => Promise<void>;
  setPaused: (isPaused: boolean) => void;
  endCapture: () => Promise<void>;
  /** Writes the mix into `takes`, with the musician moved earlier by `delayMs`. It can be tried again. */
  write: (name: string, delayMs: number, onProgress: (fraction: number) => void) => Promise<void>;
  /** Removes the working files. */
  discard: () => Promise<void>;
}

/** There must always be room to write the mix of what has been recorded so far. */
export async function checkRoomForTake(frames = 0): Promise<void> {
  if ((await files.freeBytes()) < SPARE_BYTES + SAMPLE_BYTES * CHANNELS * frames) {
    throw new Error('Storage is too low to record. Free some space and try again.');
  }
}

/** What lies before the first sample or after the last is silence. */
async function readSamples({ reader, dataOffset }: Capture, from: number, count: number): Promise<Int16Array> {
  const samples = new Int16Array(count);
  const missing = Math.min(count, Math.max(0, -from));
  const bytes = await reader.read(dataOffset + SAMPLE_BYTES * Math.max(0, from), SAMPLE_BYTES * (count - missing));
  pcmBytes(samples).set(bytes, SAMPLE_BYTES * missing);
  return samples;
}

export async function startTake(microphone: Microphone): Promise<Take> {
  const bandFile = `${newId()}.band`;
  const bandWriter = await files.create('scratch', bandFile).catch(async (error: unknown) => {
    await microphone.discard();
    throw error;
  });
  const aligner = createAligner();
  let frames = 0;
  let wasPaused = false;
  const seconds = (): number => frames / SAMPLE_RATE;

  async function write(name: string, delayMs: number, onProgress: (fraction: number) => void): Promise<void> {
    const delayFrames = Math.round((delayMs * SAMPLE_RATE) / 1000);
    const stretches = aligner.stretches();
    const pace = createPacer();
    const band = { reader: await files.open('scratch', bandFile), dataOffset: 0 };
    let voice: Capture | undefined;
    await writeFile('takes', name, async (append) => {
      voice = await microphone.read();
      await append(wavHeader(frames));
      for (const [index, { bandFrame, lead }] of stretches.entries()) {
        const end = stretches[index + 1]?.bandFrame ?? frames;
        for (let frame = bandFrame; frame < end; frame += SAMPLE_RATE) {
          const count = Math.min(SAMPLE_RATE, end - frame);
          const pcm = await readSamples(band, CHANNELS * frame, CHANNELS * count);
          const samples = await readSamples(voice, frame + lead + delayFrames, count);
          if (index > 0 && frame === bandFrame) {
            const oldStart = frame + stretches[index - 1].lead + delayFrames;
            spliceVoice(await readSamples(voice, oldStart, Math.min(count, SPLICE_FRAMES)), samples);
          }
          mixVoice(pcm, samples);
          await append(pcmBytes(pcm));
          onProgress((frame + count) / frames);
          await pace();
        }
      }
    }).finally(() => [band, voice].forEach((source) => source?.reader.close()));
  }

  return {
    seconds,
    isFull: () => frames === LONGEST_TAKE_FRAMES,
    async addBand(pcm) {
      const kept = pcm.slice(0, CHANNELS * (LONGEST_TAKE_FRAMES - frames));
      const secondBefore = Math.floor(seconds());
      frames += kept.length / CHANNELS;
      const microphoneFrame = microphone.frame();
      if (microphoneFrame !== null) aligner.add({ bandFrame: frames, lead: microphoneFrame - frames });
      const isNewSecond = Math.floor(seconds()) > secondBefore;
      await bandWriter.write(pcmBytes(kept));
      if (isNewSecond) await checkRoomForTake(frames);
    },
    setPaused(isPaused) {
      if (isPaused === wasPaused) return;
      wasPaused = isPaused;
      microphone.setPaused(isPaused);
      aligner.breakAt(frames);
    },
    async endCapture() {
      await microphone.stop();
      await bandWriter.close();
    },
    write,
    async discard() {
      await bandWriter.close().catch(() => undefined);
      await Promise.all([files.remove('scratch', bandFile), microphone.discard()]);
    },
  };
}
