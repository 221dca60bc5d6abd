import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dismissNews, keepToastsClearOf } from '@/components/ui/toast';
import { usePlayerClearance } from '@/features/player/sheet-layout';
import { transport } from '@/features/player/store';

const isPlaying = (): boolean => transport.get()?.status === 'playing';

function dismissNewsAtPlay(): () => void {
  let wasPlaying = isPlaying();
  return transport.subscribe(() => {
    if (isPlaying() && !wasPlaying) dismissNews();
    wasPlaying = isPlaying();
  });
}

/** A toast lies over the music, not over the Player's controls, and goes when the music has to be read. */
export function useToastRoom(): void {
  const { bottom, right } = usePlayerClearance();
  useFocusEffect(useCallback(() => keepToastsClearOf({ bottom, right }), [bottom, right]));
  useFocusEffect(dismissNewsAtPlay);
}
