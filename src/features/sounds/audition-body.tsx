import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { ScrollBody } from '@/components/ui/screen';
import { DOCK, SPACE } from '@/constants/metrics';
import { MiniPlayer } from '@/features/player/mini-player';
import { playerActions } from '@/features/player/store';
import { TakeDisc } from '@/features/recordings/take-disc';

/** Choices that are heard, under the mini player. An audition ends when they leave the screen. */
export function AuditionBody({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => () => playerActions.endAudition(), []);
  return (
    <>
      <ScrollBody clearance={DOCK.miniPlayerHeight}>{children}</ScrollBody>
      <YStack position="absolute" left={SPACE.lg} right={SPACE.lg} bottom={bottom + DOCK.gap} pointerEvents="box-none">
        <MiniPlayer StopSeat={TakeDisc} />
      </YStack>
    </>
  );
}
