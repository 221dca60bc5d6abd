import { useEffect, useState } from 'react';

import { rangeBetween } from '@/features/measure-grid/grid-types';
import type { MeasureRange } from '@/features/measure-grid/grid-types';
import { playerActions, transport } from '@/features/player/store';
import { loopOf, setPractice, usePractice } from '@/features/practice/store';
import { sectionEnd } from '@/lib/formats/lead-sheet/rows';
import type { Song } from '@/lib/music/song';

/** A tapped measure, or one where a loop began and which now waits for the loop's other end. */
export interface PickedMeasure {
  measure: number;
  isLoopAnchor: boolean;
  /** A playing band hears of the loop only once it is whole, or it would spend its passes on the first bar. */
  isHeldBack?: boolean;
}

export interface MeasureGestures {
  picked: PickedMeasure | null;
  loop: MeasureRange | null;
  tap: (measure: number) => void;
  beginLoop: (measure: number) => void;
  /** Shows a range under the finger; the band hears of it only at `endSweep`. */
  sweep: (range: MeasureRange) => void;
  endSweep: (range: MeasureRange) => void;
  toggleSectionLoop: (measure: number) => void;
  clearLoop: () => void;
  playFrom: (measure: number) => void;
  dismiss: () => void;
}

function storeLoop(songId: string, range: MeasureRange | null): void {
  setPractice(songId, { loopStart: range?.start ?? null, loopEnd: range?.end ?? null });
}

function anchorLoop(songId: string, measure: number): PickedMeasure {
  const now = transport.get();
  const isHeldBack = now?.songId === songId && now.status === 'playing';
  if (!isHeldBack) storeLoop(songId, rangeBetween(measure, measure));
  return { measure, isLoopAnchor: true, isHeldBack };
}

export function useMeasureGestures({ id, measures }: Song): MeasureGestures {
  const [lastPicked, setPicked] = useState<PickedMeasure | null>(null);
  const [swept, setSwept] = useState<MeasureRange | null>(null);
  const storedLoop = loopOf(usePractice(id), measures.length);
  const heldBack = lastPicked?.isHeldBack ? lastPicked.measure : null;
  const loop = heldBack === null ? storedLoop : rangeBetween(heldBack, heldBack);
  // Editing may have taken the measure away, and the Player may have switched the loop off.
  const picked = lastPicked && lastPicked.measure < measures.length && (loop || !lastPicked.isLoopAnchor) ? lastPicked : null;

  // Once the band is silent, Play has to find the loop that the chart shows.
  useEffect(() => (heldBack === null ? undefined : transport.subscribe(() => setPicked(anchorLoop(id, heldBack)))), [id, heldBack]);

  const setLoop = (range: MeasureRange | null) => {
    storeLoop(id, range);
    setPicked(null);
  };

  return {
    picked,
    loop: swept ?? loop,
    tap(measure) {
      if (picked?.isLoopAnchor) setLoop(rangeBetween(picked.measure, measure));
      else setPicked(picked?.measure === measure ? null : { measure, isLoopAnchor: false });
    },
    beginLoop: (measure) => setPicked(anchorLoop(id, measure)),
    sweep: setSwept,
    endSweep(range) {
      setSwept(null);
      if (range.start < range.end) setLoop(range);
    },
    toggleSectionLoop(start) {
      const end = sectionEnd(measures, start);
      setLoop(loop?.start === start && loop.end === end ? null : { start, end });
    },
    clearLoop: () => setLoop(null),
    playFrom(measure) {
      if (loop && (measure < loop.start || measure > loop.end)) setLoop(null);
      setPicked(null);
      playerActions.play(id, { fromMeasure: measure });
    },
    dismiss: () => setPicked(null),
  };
}
