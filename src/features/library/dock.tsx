import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK, SPACE } from '@/constants/metrics';
import { MiniPlayer } from '@/features/player/mini-player';
import { usePlayerStatus } from '@/features/player/store';
import { TakeDisc } from '@/features/recordings/take-disc';
import { useWindowShape } from '@/hooks/use-window-shape';

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** How much of the foot of the screen the floating bars and the home bar take. */
export function useDockClearance(hasTabBar: boolean): number {
  const { isPhoneLandscape } = useWindowShape();
  const tabBar = hasTabBar ? DOCK.tabBarHeight + DOCK.gap : 0;
  const miniPlayer = usePlayerStatus() === 'stopped' ? 0 : DOCK.miniPlayerHeight + DOCK.gap;
  return useSafeAreaInsets().bottom + (isPhoneLandscape ? Math.max(tabBar, miniPlayer) : tabBar + miniPlayer);
}

/** Floats the mini player over a list, above the tab bar or, where height is scarce, beside it. */
export function Dock({ tabBar }: { tabBar?: ReactNode }): ReactElement | null {
  const { bottom, left, right } = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowShape();
  const isPlaying = usePlayerStatus() !== 'stopped';
  if (useIsKeyboardOpen()) return null;
  const side = SPACE.lg + (tabBar ? Math.max(left, right) : 0);
  const slot = [styles.slot, isPhoneLandscape && styles.shared];
  return (
    <View style={[styles.dock, isPhoneLandscape && styles.sideBySide, { bottom: bottom + DOCK.gap, left: side, right: side }]}>
      {isPlaying && <View style={slot}><MiniPlayer StopSeat={TakeDisc} /></View>}
      {tabBar && <View style={slot}>{tabBar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', gap: DOCK.gap, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row-reverse', justifyContent: 'center', alignItems: 'center' },
  slot: { pointerEvents: 'box-none' },
  shared: { flex: 1, maxWidth: '50%' },
});
