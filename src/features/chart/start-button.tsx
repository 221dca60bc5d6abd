import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { playerActions, usePlayerStatus } from '@/features/player/store';

/** Whoever starts the band here expects a second tap in the same place to silence it. */
export function StartButton({ songId }: { songId: string }): ReactElement {
  return usePlayerStatus(songId) === 'playing' ? (
    <IconButton icon="pause" look="wash" label="Pause the band" onPress={playerActions.pause} />
  ) : (
    <IconButton icon="play" look="wash" label="Play the chart" onPress={() => playerActions.play(songId)} />
  );
}
