import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { setPractice } from '@/features/practice/store';
import type { Loop } from '@/lib/music/pass-layout';
import type { Song } from '@/lib/music/song';

import { playhead } from './store';
import { useSongSettings } from './use-song-settings';

const ROW_MEASURES = 4;

/** Loops that were switched off, by song, so that switching on brings them back. */
const restingLoops = new Map<string, Loop>();

/** The row of the chart that is playing, or the first. */
function currentRow(songId: string): Loop {
  const now = playhead.get();
  const index = now?.songId === songId ? now.bar.measureIndex : 0;
  const start = index - (index % ROW_MEASURES);
  return { start, end: start + ROW_MEASURES - 1 };
}

function toggleLoop({ id, measures }: Song, loop: Loop | null): void {
  if (loop) {
    restingLoops.set(id, loop);
    return setPractice(id, { loopStart: null, loopEnd: null });
  }
  const { start, end } = restingLoops.get(id) ?? currentRow(id);
  setPractice(id, { loopStart: Math.min(start, measures.length - 1), loopEnd: Math.min(end, measures.length - 1) });
}

export function LoopButton({ song }: { song: Song }): ReactElement {
  const { loop } = useSongSettings(song);
  const look = loop ? 'accent' : 'bare';
  return <IconButton icon="repeat" label="Loop" look={look} isOn={loop !== null} onPress={() => toggleLoop(song, loop)} />;
}
