import { Children, Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';
import type { YStackProps } from 'tamagui';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

export function Card(props: YStackProps): ReactElement {
  const colors = useColors();
  return (
    <YStack
      padding={SPACE.md}
      borderRadius={RADIUS.card}
      borderWidth={StyleSheet.hairlineWidth}
      borderColor={colors.hairline}
      backgroundColor={colors.card}
      {...props}
    />
  );
}

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="detail" fontWeight="700" tone="muted" paddingHorizontal={SPACE.xs}>
      {children}
    </Text>
  );
}

interface SettingsCardProps {
  title?: string;
  /** A line of explanation under the card. */
  note?: string;
  children: ReactNode;
}

/** A titled card whose rows are parted by hairlines. */
export function SettingsCard({ title, note, children }: SettingsCardProps): ReactElement {
  const colors = useColors();
  return (
    <YStack gap={SPACE.sm}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <Card paddingVertical={SPACE.xs / 2} paddingHorizontal={SPACE.lg}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <YStack height={StyleSheet.hairlineWidth} backgroundColor={colors.hairline} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note !== undefined && (
        <Text variant="detail" tone="muted" paddingHorizontal={SPACE.xs}>
          {note}
        </Text>
      )}
    </YStack>
  );
}
