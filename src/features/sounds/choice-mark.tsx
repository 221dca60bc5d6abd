import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { ICON_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

/** An option's tick. It keeps its place when empty, so that a tap never rewraps the text and shifts the list. */
export function ChoiceMark({ isOn, isPending }: { isOn: boolean; isPending?: boolean }): ReactElement {
  const { accent } = useColors();
  return (
    <YStack width={ICON_SIZE.normal}>
      {isOn && (isPending ? <ActivityIndicator aria-label="Changing" color={accent} /> : <Icon name="checkmark-circle" tone="accent" />)}
    </YStack>
  );
}
