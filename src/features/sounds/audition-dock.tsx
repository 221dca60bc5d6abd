import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { DOCK, SPACE } from '@/constants/metrics';
import { MiniPlayer } from '@/features/player/mini-player';
import { playerActions } from '@/features/player/store';
import { TakeDisc } from '@/features/recordings/take-disc';

const endAuditionOnLeaving = () => playerActions.endAudition;

/** The mini player, over a screen of choices that are heard. An audition ends when that screen is left. */
export function AuditionDock(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(endAuditionOnLeaving);
  return (
    <YStack position="absolute" left={SPACE.lg} right={SPACE.lg} bottom={bottom + DOCK.gap} pointerEvents="box-none">
      <MiniPlayer StopSeat={TakeDisc} />
    </YStack>
  );
}
