import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import { Thumbnail } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { showError } from '@/components/ui/toast';
import { ROW_HEIGHT, SPACE } from '@/constants/metrics';

export function ReorderHint(): ReactElement {
  return (
    <Text variant="detail" tone="muted" textAlign="center" padding={SPACE.sm}>
      Hold an arrow to move to the top or the end.
    </Text>
  );
}

interface ReorderRowProps {
  title: string;
  index: number;
  count: number;
  onMove: (toIndex: number) => Promise<void>;
}

export function ReorderRow({ title, index, count, onMove }: ReorderRowProps): ReactElement {
  const moveTo = (toIndex: number) => () => void onMove(toIndex).catch(showError);
  return (
    <XStack minHeight={ROW_HEIGHT} alignItems="center" paddingLeft={SPACE.sm} paddingRight={SPACE.xs}>
      <Thumbnail text={String(index + 1)} />
      <Text variant="row" flex={1} numberOfLines={2} paddingHorizontal={SPACE.md}>{title}</Text>
      <IconButton
        icon="arrow-up"
        label={`Move ${title} up`}
        isDisabled={index === 0}
        onPress={moveTo(index - 1)}
        onLongPress={moveTo(0)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${title} down`}
        isDisabled={index === count - 1}
        onPress={moveTo(index + 1)}
        onLongPress={moveTo(count - 1)}
      />
    </XStack>
  );
}
