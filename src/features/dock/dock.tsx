import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollBody } from '@/components/ui/screen';
import { DOCK, SPACE } from '@/constants/metrics';
import { MiniPlayer } from '@/features/player/mini-player';
import { usePlayerStatus } from '@/features/player/store';
import { TakeDisc } from '@/features/recordings/take-disc';
import { useColors } from '@/hooks/use-colors';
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

/** The mini player, which also stops a take. Draws nothing while the band is stopped. */
export function BandBar(): ReactElement {
  return <MiniPlayer StopSeat={TakeDisc} />;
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
  const { page } = useColors();
  if (useIsKeyboardOpen() || !(isPlaying || tabBar)) return null;
  const side = SPACE.lg + (tabBar ? Math.max(left, right) : 0);
  const isSideBySide = isPhoneLandscape && Boolean(tabBar);
  const slot = [styles.slot, isSideBySide && styles.shared];
  return (
    <View style={[styles.dock, isSideBySide && styles.sideBySide, { bottom: bottom + DOCK.gap, left: side, right: side }]}>
      <LinearGradient colors={[`${page}00`, page, page]} style={[styles.fade, { bottom: -bottom - DOCK.gap }]} />
      {isPlaying && <View style={slot}><BandBar /></View>}
      {tabBar && <View style={slot}>{tabBar}</View>}
    </View>
  );
}

/** A screen's scrolling cards, with the mini player over their end. */
export function DockedBody({ children }: { children: ReactNode }): ReactElement {
  const clearance = useDockClearance(false) - useSafeAreaInsets().bottom;
  return (
    <>
      <ScrollBody clearance={clearance}>{children}</ScrollBody>
      <Dock />
    </>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', gap: DOCK.gap, pointerEvents: 'box-none' },
  // Without it, slivers of rows show between and under the bars.
  fade: { position: 'absolute', top: 0, left: -SPACE.sm, right: -SPACE.sm, pointerEvents: 'none' },
  sideBySide: { flexDirection: 'row-reverse', justifyContent: 'center', alignItems: 'center' },
  slot: { pointerEvents: 'box-none' },
  shared: { flex: 1, maxWidth: '50%' },
});
