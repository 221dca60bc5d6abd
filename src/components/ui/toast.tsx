import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from 'tamagui';

import { DOCK, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useWindowShape } from '@/hooks/use-window-shape';
import { messageOf } from '@/lib/state/errors';
import { createStore, useStore } from '@/lib/state/store';

import { Text } from './text';
import { Touchable } from './touchable';

const BRIEF_MS = 2600;
const LONG_MS = 8000;

interface ToastAction {
  label: string;
  run: () => void;
}

const current = createStore<{ message: string; action?: ToastAction; durationMs: number } | null>(null);

export function showToast(message: string, action?: ToastAction): void {
  current.set({ message, action, durationMs: action ? LONG_MS : BRIEF_MS });
}

/** For `.catch(showError)` on work that has no place of its own to show a failure. */
export function showError(error: unknown): void {
  current.set({ message: messageOf(error), durationMs: LONG_MS });
}

export function dismissToast(): void {
  current.set(null);
}

export function ToastLayer(): ReactElement | null {
  const toast = useStore(current);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowShape();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  // On a phone's side, the mini player stands beside the tab bar.
  const dockHeight = DOCK.gap + DOCK.tabBarHeight + (isPhoneLandscape ? 0 : DOCK.gap + DOCK.miniPlayerHeight);
  return (
    <Portal zIndex={300}>
      <View style={[styles.place, { bottom: bottom + dockHeight + DOCK.gap }]}>
        <View role="status" style={[styles.pill, { backgroundColor: colors.toast }, !action && styles.untouchable]}>
          <Text tone="onToast" flexShrink={1} paddingVertical={SPACE.sm}>{message}</Text>
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                dismissToast();
                action.run();
              }}>
              <Text variant="button" tone="toastAction">{action.label}</Text>
            </Touchable>
          )}
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  pill: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
  untouchable: { pointerEvents: 'none' },
});
