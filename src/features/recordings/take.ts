import { writeFile } from '@/lib/device/file-streams';
import type { FileReader } from '@/lib/device/file-types';
import { files } from '@/lib/device/files';
import type { Microphone } from '@/lib/device/microphone-contract';
import { alignRun, mixVoice } from '@/lib/formats/take-mix';
import type { Reading } from '@/lib/formats/take-mix';
import { pcmBytes, wavHeader } from '@/lib/formats/wav';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { createPacer } from '@/lib/state/pacing';

const BAND_FILE = 'band.pcm';

/** A take in progress: the band as it was heard beside the microphone, mixed only when it is written. */
export interface Take {
  frames: () => number;
  addBand: (pcm: Int16Array) => Promise<void>;
  setPaused: (isPaused: boolean) => void;
  /** Ends the capture and writes the mix into `takes`, with the musician moved earlier by `delayMs`. */
  write: (name: string, delayMs: number) => Promise<void>;
  /** Removes the working files. */
  discard: () => Promise<void>;
}

async function readSamples(reader: FileReader, byteOffset: number, count: number): Promise<Int16Array> {
  const bytes = await reader.read(byteOffset, 2 * Math.max(0, count));
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1);
}

export async function startTake(microphone: Microphone): Promise<Take> {
  const bandWriter = await files.create('scratch', BAND_FILE);
  const runs = [{ startFrame: 0, readings: [] as Reading[] }];
  let frames = 0;
  let wasPaused = false;

  async function write(name: string, delayMs: number): Promise<void> {
    await bandWriter.close();
    const voice = await microphone.stop();
    const band = await files.open('scratch', BAND_FILE);
    const stretches = runs.flatMap(({ startFrame, readings }) => alignRun(startFrame, readings));
    const pace = createPacer();
    await writeFile('takes', name, async (append) => {
      await append(wavHeader(frames));
      for (let frame = 0; frame < frames; ) {
        const lead = stretches.filter(({ bandFrame }) => bandFrame <= frame).at(-1)?.lead ?? 0;
        const end = Math.min(frame + SAMPLE_RATE, stretches.find(({ bandFrame }) => bandFrame > frame)?.bandFrame ?? frames);
        const pcm = await readSamples(band, 2 * CHANNELS * frame, CHANNELS * (end - frame));
        const from = frame + lead + Math.round((delayMs * SAMPLE_RATE) / 1000);
        const missing = Math.max(0, -from);
        mixVoice(pcm, await readSamples(voice.reader, voice.dataOffset + 2 * (from + missing), end - frame - missing), missing);
        await append(pcmBytes(pcm));
        await pace();
        frame = end;
      }
    }).finally(() => [band, voice.reader].forEach((reader) => reader.close()));
  }

  return {
    frames: () => frames,
    addBand(pcm) {
      frames += pcm.length / CHANNELS;
      const microphoneFrame = microphone.frame();
      if (microphoneFrame !== null) runs[runs.length - 1].readings.push({ bandFrame: frames, lead: microphoneFrame - frames });
      return bandWriter.write(pcmBytes(pcm.slice()));
    },
    setPaused(isPaused) {
      if (isPaused === wasPaused) return;
      wasPaused = isPaused;
      microphone.setPaused(isPaused);
      if (!isPaused) runs.push({ startFrame: frames, readings: [] });
    },
    write,
    async discard() {
      await bandWriter.close().catch(() => undefined);
      await Promise.all([files.remove('scratch', BAND_FILE), microphone.discard()]);
    },
  };
}
