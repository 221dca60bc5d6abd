import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

/** About a second's worth. */
const READINGS_PER_WINDOW = 50;
/** Fewer than this cannot tell a jump from jitter. */
const FEWEST_READINGS = 10;
/** Less than this is jitter; more is a seek, an underrun, or two clocks that have drifted apart. */
const JUMP_FRAMES = 0.008 * SAMPLE_RATE;

/** At `bandFrame` of the take, the microphone was `lead` frames further on. */
export interface Reading {
  bandFrame: number;
  lead: number;
}

/** Finds where the microphone stood against the band. It keeps one number a second, not the readings. */
export interface Aligner {
  add: (reading: Reading) => void;
  /** The band has paused at this frame, so what follows has a lead of its own. */
  breakAt: (bandFrame: number) => void;
  /** From frame 0 on, each with one steady lead that holds until the next. */
  stretches: () => Reading[];
}

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

export function createAligner(): Aligner {
  const stretches: { bandFrame: number; windowLeads: number[] }[] = [];
  let breakFrame: number | null = 0;
  let previous: Reading[] = [];
  let window: Reading[] = [];

  /** A median notices a jump late, so the jump is put after as many recent readings as side with the old lead. */
  function jumpFrame(from: number, to: number): number {
    const recent = [...previous, ...window];
    const count = recent.filter(({ lead }) => Math.abs(lead - from) < Math.abs(lead - to)).length;
    return recent[Math.max(0, count - 1)].bandFrame;
  }

  function closeWindow(): void {
    if (window.length >= (breakFrame === null ? FEWEST_READINGS : 1)) {
      const lead = median(window.map((reading) => reading.lead));
      const last = stretches[stretches.length - 1];
      if (breakFrame === null && Math.abs(lead - last.windowLeads[0]) < JUMP_FRAMES) last.windowLeads.push(lead);
      else stretches.push({ bandFrame: breakFrame ?? jumpFrame(last.windowLeads[0], lead), windowLeads: [lead] });
      breakFrame = null;
    }
    previous = window.filter(({ bandFrame }) => bandFrame > stretches[stretches.length - 1].bandFrame);
    window = [];
  }

  return {
    add(reading) {
      if (window.push(reading) === READINGS_PER_WINDOW) closeWindow();
    },
    breakAt(bandFrame) {
      closeWindow();
      breakFrame = stretches.length === 0 ? 0 : bandFrame;
    },
    stretches() {
      closeWindow();
      if (stretches.length === 0) return [{ bandFrame: 0, lead: 0 }];
      return stretches.map(({ bandFrame, windowLeads }) => ({ bandFrame, lead: Math.round(median(windowLeads)) }));
    },
  };
}
