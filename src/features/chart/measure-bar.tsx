import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';

import type { MeasureGestures, PickedMeasure } from './use-measure-gestures';

/** Takes the toolbar's place while a measure is picked, so that neither the chart nor the Player moves. */
export function MeasureBar({ picked, gestures }: { picked: PickedMeasure; gestures: MeasureGestures }): ReactElement {
  const { measure, isLoopAnchor } = picked;
  return (
    <XStack alignItems="center" gap={SPACE.sm} paddingLeft={SPACE.lg} paddingRight={SPACE.md}>
      <YStack flexGrow={1} flexShrink={1} role="status">
        <Text variant="button" tone={isLoopAnchor ? 'gold' : 'accent'} numberOfLines={1}>
          {isLoopAnchor ? `Loop from bar ${measure + 1}` : `Bar ${measure + 1}`}
        </Text>
        {isLoopAnchor && <Text variant="detail" tone="muted" numberOfLines={1}>Drag, or tap another bar</Text>}
      </YStack>
      {isLoopAnchor ? (
        <>
          <Chip label="Clear loop" text="Clear" onPress={gestures.clearLoop} />
          <Chip label="Done" onPress={() => gestures.tap(measure)} />
        </>
      ) : (
        <>
          <Chip label="Play from here" text="Play here" icon="play" onPress={() => gestures.playFrom(measure)} />
          <Chip label="Loop from here" text="Loop" icon="repeat" onPress={() => gestures.beginLoop(measure)} />
          <IconButton icon="close" label="Deselect" look="bare" onPress={gestures.dismiss} />
        </>
      )}
    </XStack>
  );
}
