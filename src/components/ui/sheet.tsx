import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { MAX_WIDTH, RADIUS, SHEET_SPRING, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

const ENTRY_DISTANCE = 280;
const DISMISS_DISTANCE = 90;

interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to its content: for a long list. */
  isFull?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().track }]} />;
}

/** Its content is mounted only while it is open, outside the navigator: use `router`, not navigation hooks. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Overlay kind="sheet" label={props.title} onDismiss={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, subtitle, onClose, isFull, footer, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => drop.set(withSpring(0, SHEET_SPRING)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withSpring(0, SHEET_SPRING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  const frame = { backgroundColor: useColors().page, marginTop: top + SPACE.lg, paddingBottom: bottom + SPACE.sm };

  return (
    <Animated.View style={[styles.panel, frame, isFull && styles.full, slide]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <SheetHandle />
          <XStack alignItems="center" paddingLeft={SPACE.lg + SPACE.xs} paddingRight={SPACE.md} paddingBottom={SPACE.xs}>
            <YStack flex={1}>
              <Text role="heading" variant="title" numberOfLines={2}>{title}</Text>
              {Boolean(subtitle) && <Text variant="detail" tone="muted" numberOfLines={2}>{subtitle}</Text>}
            </YStack>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </XStack>
        </View>
      </GestureDetector>
      {isFull ? (
        <View style={styles.full}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>{children}</ScrollView>
      )}
      {footer && <XStack gap={SPACE.sm} paddingHorizontal={SPACE.lg} paddingVertical={SPACE.sm}>{footer}</XStack>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  full: { flex: 1 },
  handle: { width: 40, height: 4, marginTop: SPACE.sm, borderRadius: RADIUS.pill, alignSelf: 'center' },
  body: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm, gap: SPACE.md },
});
