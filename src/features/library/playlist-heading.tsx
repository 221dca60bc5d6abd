import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const COVER_SIZE = 112;

export function PlaylistHeading({ name, count }: { name: string; count: string }): ReactElement {
  const { accent, accentBright } = useColors();
  return (
    <XStack gap={SPACE.lg} alignItems="center" padding={SPACE.sm} paddingTop={SPACE.xs}>
      <LinearGradient colors={[accentBright, accent]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.cover}>
        <Icon name="musical-notes" tone="onAccent" size="huge" />
      </LinearGradient>
      <YStack flex={1} gap={SPACE.xs}>
        <Text role="heading" variant="section" fontWeight="800" numberOfLines={3}>{name}</Text>
        <Text variant="detail" tone="muted">{count}</Text>
      </YStack>
    </XStack>
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
});
