import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card, SettingsCard } from '@/components/ui/card';
import { ScrollBody } from '@/components/ui/screen';
import { ActionRow } from '@/components/ui/setting-row';
import { Text } from '@/components/ui/text';
import { DOCK, MAX_WIDTH, RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useWindowShape } from '@/hooks/use-window-shape';

const SAMPLE_BARS = ['Dm7', 'G7', 'C6', 'A7'];
const LIT_BAR = 1;

/** A line of a chart as it looks while the band plays. */
function SampleLine(): ReactElement {
  const colors = useColors();
  return (
    <Card aria-hidden flexDirection="row" borderRadius={RADIUS.input}>
      {SAMPLE_BARS.map((chord, index) => (
        <XStack
          key={chord}
          flex={1}
          flexBasis={0}
          padding={SPACE.sm}
          borderColor={colors.muted}
          borderLeftWidth={1}
          borderRightWidth={index === SAMPLE_BARS.length - 1 ? 3 : 0}
          backgroundColor={index === LIT_BAR ? colors.wash : undefined}>
          <Text variant="title" tone={index === LIT_BAR ? 'accent' : 'text'} numberOfLines={1}>{chord}</Text>
        </XStack>
      ))}
    </Card>
  );
}

/** The Songs tab before the first song. */
export function Welcome(): ReactElement {
  const { isPhoneLandscape } = useWindowShape();
  return (
    <ScrollBody clearance={DOCK.tabBarHeight + DOCK.miniPlayerHeight}>
      <YStack alignSelf="center" width="100%" maxWidth={MAX_WIDTH.sheet} gap={SPACE.lg}>
        <Card padding={SPACE.lg} gap={SPACE.lg}>
          {!isPhoneLandscape && <SampleLine />}
          <YStack gap={SPACE.xs}>
            <Text role="heading" variant="section" textAlign="center">No songs yet</Text>
            <Text tone="muted" textAlign="center">
              Write a chord chart or bring in thousands from the forums. The band plays every one.
            </Text>
          </YStack>
          <YStack gap={SPACE.sm} flexDirection={isPhoneLandscape ? 'row' : 'column'} justifyContent="center">
            <Button label="Create a song" icon="add" look="primary" onPress={() => router.push('/edit')} />
            <Button label="Import from forum" icon="download-outline" onPress={() => router.push('/import')} />
          </YStack>
        </Card>
        <SettingsCard>
          <ActionRow
            label="Hear the band now"
            detail="Play one of the built-in progressions"
            icon="play-circle-outline"
            endIcon="chevron-forward"
            onPress={() => router.navigate('/exercises')}
          />
        </SettingsCard>
      </YStack>
    </ScrollBody>
  );
}
