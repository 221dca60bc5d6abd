import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { setPractice } from '@/features/practice/store';
import { planRows } from '@/lib/formats/lead-sheet/rows';
import type { Loop } from '@/lib/music/pass-layout';
import type { Song } from '@/lib/music/song';

import { playhead } from './store';
import { useSongSettings } from './use-song-settings';

/** Loops that were switched off, by song, so that switching on brings them back. */
const restingLoops = new Map<string, Loop>();

/** The row of the chart that is playing, or the first. */
function currentRow(song: Song): Loop {
  const now = playhead.get();
  const playing = now?.songId === song.id ? now.bar.measureIndex : 0;
  const { cells } = planRows(song).findLast((row) => row.cells[0].index <= playing)!;
  return { start: cells[0].index, end: cells[cells.length - 1].index };
}

function toggleLoop(song: Song, loop: Loop | null): void {
  const { id, measures } = song;
  if (loop) {
    restingLoops.set(id, loop);
    return setPractice(id, { loopStart: null, loopEnd: null });
  }
  const { start, end } = restingLoops.get(id) ?? currentRow(song);
  restingLoops.delete(id);
  setPractice(id, { loopStart: Math.min(start, measures.length - 1), loopEnd: Math.min(end, measures.length - 1) });
}

export function LoopButton({ song }: { song: Song }): ReactElement {
  const { loop } = useSongSettings(song);
  const look = loop ? 'accent' : 'bare';
  return <IconButton icon="repeat" label="Loop" look={look} isOn={loop !== null} onPress={() => toggleLoop(song, loop)} />;
}
