import { qualityOf } from '@/lib/music/chord-table';
import { pulsesInBar } from '@/lib/music/meter';
import type { PlayedBar } from '@/lib/music/played-bar';
import type { BandSetup } from './band-setup';
import { COUNT_IN_KEY, DRUMS } from './drum-keys';
import type { Note } from './note';
import type { Style } from './styles';

export interface BandState {
  readonly bassKey: number | null;
}

export const OPENING_STATE: BandState = { bassKey: null };

export interface BarToArrange {
  bar: PlayedBar;
  nextBar: PlayedBar | null;
  style: Style;
  setup: BandSetup;
}

export function arrangeBar({ bar, setup }: BarToArrange, state: BandState): { notes: Note[]; state: BandState } {
  const notes: Note[] = [];
  const play = (part: Note['part'], key: number, startPulse: number, pulses: number) =>
    notes.push({ part, key, velocity: 80, startPulse, pulses });
  for (let pulse = 0; pulse < (bar.kind === 'ending' ? 1 : pulsesInBar(bar.meter)); pulse++) {
    play('drums', bar.kind === 'count-in' ? COUNT_IN_KEY : DRUMS.ride[0], pulse, 0.25);
  }
  for (const { harmony, startPulse, pulses } of bar.chords) {
    if (!harmony) continue;
    const { intervals } = qualityOf(harmony.quality);
    for (let pulse = 0; pulse < pulses; pulse++) {
      play('bass', 36 + (pulse % 2 ? harmony.root + intervals[0] : (harmony.bass ?? harmony.root)), startPulse + pulse, 0.9);
    }
    for (const interval of intervals) {
      play('chords', 60 + ((harmony.root + interval) % 12), startPulse, pulses * 0.6);
      if (setup.parts.layer.soundId) play('layer', 70 + ((harmony.root + interval + 2) % 12), startPulse, pulses);
    }
  }
  return { notes, state };
}
