import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { IconButton } from './icon-button';
import { Text } from './text';

const LONG_PRESS_STEPS = 10;

interface StepperProps {
  /** Its buttons are named "Decrease …" and "Increase …" after it. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  valueText?: string;
  onChange: (value: number) => void;
}

/** A long press takes ten steps. */
export function Stepper({ label, value, min, max, step = 1, valueText, onChange }: StepperProps): ReactElement {
  const moveBy = (steps: number) => () => onChange(Math.min(max, Math.max(min, value + steps * step)));
  return (
    <XStack alignItems="center">
      <IconButton
        icon="remove"
        look="inset"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={moveBy(-1)}
        onLongPress={moveBy(-LONG_PRESS_STEPS)}
      />
      <Text variant="row" isTabular minWidth={40} textAlign="center" aria-live="polite">
        {valueText ?? value}
      </Text>
      <IconButton
        icon="add"
        look="inset"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={moveBy(1)}
        onLongPress={moveBy(LONG_PRESS_STEPS)}
      />
    </XStack>
  );
}
