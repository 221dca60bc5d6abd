import type { ComponentProps, ReactElement } from 'react';
import { XStack } from 'tamagui';

import { SPACE } from '@/constants/metrics';

import { Slider } from './slider';
import { Text } from './text';

interface SliderRowProps extends ComponentProps<typeof Slider> {
  /** What is drawn, where that is shorter than the spoken `label`. */
  text?: string;
}

/** A slider between its name and its value. */
export function SliderRow({ text, ...slider }: SliderRowProps): ReactElement {
  return (
    <XStack alignItems="center" gap={SPACE.xs}>
      <Text width={78} numberOfLines={1} aria-hidden>
        {text ?? slider.label}
      </Text>
      <Slider {...slider} />
      <Text variant="detail" tone="muted" isTabular minWidth={56} textAlign="right" aria-hidden>
        {slider.valueText ?? slider.value}
      </Text>
    </XStack>
  );
}
