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

const NO_CLEARANCE = { bottom: 0, right: 0 };

const current = createStore<{ message: string; action?: ToastAction; isError?: boolean } | null>(null);
const clearance = createStore(NO_CLEARANCE);

export function showToast(message: string, action?: ToastAction): void {
  current.set({ message, action });
}

/** For `.catch(showError)` on work that has no place of its own to show a failure. */
export function showError(error: unknown): void {
  current.set({ message: messageOf(error), isError: true });
}

export function dismissToast(): void {
  current.set(null);
}

/** For when the user has moved on, and news of the last step is in the way. An error stays its full time. */
export function dismissNews(): void {
  if (!current.get()?.isError) dismissToast();
}

/** Keeps toasts off the controls that fill this much of the screen's edges. Returns the way to release them. */
export function keepToastsClearOf(edges: typeof NO_CLEARANCE): () => void {
  clearance.set(edges);
  return () => {
    if (clearance.get() === edges) clearance.set(NO_CLEARANCE);
  };
}

export function ToastLayer(): ReactElement | null {
  const toast = useStore(current);
  const edges = useStore(clearance);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowShape();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action || toast.isError ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  // On a phone's side, the mini player stands beside the tab bar.
  const dockHeight = DOCK.gap + DOCK.tabBarHeight + (isPhoneLandscape ? 0 : DOCK.gap + DOCK.miniPlayerHeight);
  const place = { bottom: Math.max(bottom + dockHeight, edges.bottom) + DOCK.gap, right: edges.right + SPACE.lg };
  return (
    <Portal zIndex={300}>
      <View style={[styles.place, place]}>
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
  place: { position: 'absolute', left: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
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
