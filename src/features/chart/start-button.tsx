import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { playerActions, usePlayerStatus } from '@/features/player/store';

/** Counts the song in afresh, wherever the band has got to. Pausing and resuming are the Player's. */
export function StartButton({ songId }: { songId: string }): ReactElement {
  const isUnderWay = usePlayerStatus(songId) !== 'stopped';
  const start = () => {
    if (isUnderWay) playerActions.stop();
    playerActions.play(songId);
  };
  return <IconButton icon={isUnderWay ? 'play-skip-back' : 'play'} look="wash" label="Play from the start" onPress={start} />;
}
