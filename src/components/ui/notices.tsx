import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';

const KINDS = {
  error: { fill: 'dangerWash', tone: 'danger', icon: 'alert-circle' },
  warning: { fill: 'goldWash', tone: 'gold', icon: 'warning' },
  note: { fill: 'wash', tone: 'accent', icon: 'information-circle' },
} as const;

interface NoticeProps {
  title: string;
  detail?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function Banner({ kind = 'error', title, detail, children }: NoticeProps & { kind?: keyof typeof KINDS }): ReactElement {
  const { fill, tone, icon } = KINDS[kind];
  return (
    <XStack alignItems="center" gap={SPACE.sm} paddingHorizontal={SPACE.md} borderRadius={RADIUS.input} backgroundColor={useColors()[fill]}>
      <Icon name={icon} tone={tone} />
      <YStack flex={1} paddingVertical={SPACE.md} accessible role={kind === 'error' ? 'alert' : 'status'}>
        <Text variant="button" tone={tone}>{title}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </YStack>
      {children}
    </XStack>
  );
}

export function EmptyState({ icon, title, detail, children }: NoticeProps & { icon: IconName }): ReactElement {
  return (
    <YStack alignSelf="center" width="100%" maxWidth={MAX_WIDTH.dialog} alignItems="center" gap={SPACE.sm} padding={SPACE.xl}>
      <Icon name={icon} tone="muted" size="huge" />
      <Text role="heading" variant="title" textAlign="center">{title}</Text>
      {detail !== undefined && <Text tone="muted" textAlign="center">{detail}</Text>}
      {children && <YStack alignSelf="stretch" gap={SPACE.sm} paddingTop={SPACE.sm}>{children}</YStack>}
    </YStack>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const colors = useColors();
  const percent = Math.round(100 * fraction);
  return (
    <YStack accessible role="progressbar" aria-label={label} aria-valuenow={percent} height={6} borderRadius={RADIUS.pill} backgroundColor={colors.track}>
      <YStack width={`${percent}%`} height="100%" borderRadius={RADIUS.pill} backgroundColor={colors.accent} />
    </YStack>
  );
}
