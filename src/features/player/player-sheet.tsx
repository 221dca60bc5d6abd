import { useEffect, useState } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { DOCK, RADIUS, SHEET_SPRING, SPACE } from '@/constants/metrics';
import { useSong } from '@/features/songs/store';
import { useColors } from '@/hooks/use-colors';
import { useStore } from '@/lib/state/store';

import { PlayerControls } from './player-controls';
import { PassProgress, Readout } from './readout';
import { nearestStop, sheetStop, useSheetLayout } from './sheet-layout';
import { PlayButton, StopButton } from './transport';

/** A flick carries the sheet as far as it would travel in this time. */
const FLICK_SECONDS = 0.15;
/** A browser follows the end of a mouse drag with a click, which must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 100;

interface PlayerSheetProps {
  songId: string;
  recordControl: ReactNode;
  /** Holds the docked Stop button, and may show a take in progress in its place. */
  StopSeat: ComponentType<PropsWithChildren>;
}

/** The mini player that grows into the Player. It floats over the foot of its parent and blocks nothing else. */
export function PlayerSheet({ songId, recordControl, StopSeat }: PlayerSheetProps): ReactElement | null {
  const song = useSong(songId);
  const colors = useColors();
  const { heights, maxWidth, bottom, isBesideChart, isNarrow } = useSheetLayout();
  const stop = useStore(sheetStop);
  const [isDragging, setIsDragging] = useState(false);
  const hasJustDragged = useSharedValue(false);
  const restingHeight = heights[stop];
  const height = useSharedValue(restingHeight);
  const growth = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    if (!isDragging) height.set(withSpring(restingHeight, SHEET_SPRING));
  }, [height, restingHeight, isDragging]);
  useEffect(() => () => sheetStop.set('docked'), []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationY }) => height.set(Math.min(heights.full, Math.max(heights.docked, restingHeight - translationY))))
    .onEnd(({ translationY, velocityY }) => {
      sheetStop.set(nearestStop(heights, restingHeight - translationY - velocityY * FLICK_SECONDS));
      setIsDragging(false);
      hasJustDragged.set(true);
      setTimeout(() => hasJustDragged.set(false), CLICK_AFTER_DRAG_MS);
    });

  if (!song) return null;
  const isOpen = stop !== 'docked' || isDragging;
  const surface = {
    backgroundColor: isOpen ? colors.page : colors.bar,
    borderColor: colors.hairline,
    boxShadow: `0 4px 22px ${colors.shadow}`,
  };

  return (
    <View style={[styles.place, { bottom, alignItems: isBesideChart ? 'flex-end' : 'center' }]}>
      <Animated.View role="region" aria-label="Player" style={[styles.sheet, surface, { maxWidth }, growth]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={[styles.head, isOpen && { backgroundColor: colors.bar }]}>
            <View style={[styles.handle, { backgroundColor: colors.track }]} />
            <Touchable
              label={isOpen ? 'Close player' : 'Open player'}
              onPress={() => hasJustDragged.get() || sheetStop.set(isOpen ? 'docked' : 'half')}
              style={styles.toggle}>
              <View style={styles.readout}><Readout song={song} /></View>
              {(isOpen || !isNarrow) && <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} tone="muted" />}
            </Touchable>
            {!isOpen && <StopSeat><StopButton songId={songId} look="bare" /></StopSeat>}
            {!isOpen && <PlayButton songId={songId} />}
            <PassProgress songId={songId} />
          </View>
        </GestureDetector>
        {isOpen && <PlayerControls song={song} recordControl={recordControl} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: DOCK.gap, right: DOCK.gap, pointerEvents: 'box-none' },
  sheet: { width: '100%', overflow: 'hidden', borderRadius: DOCK.miniPlayerHeight / 2, borderWidth: StyleSheet.hairlineWidth },
  head: {
    height: DOCK.miniPlayerHeight - 2 * StyleSheet.hairlineWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  },
  handle: { position: 'absolute', top: 3, left: '50%', width: 36, height: 4, marginLeft: -18, borderRadius: RADIUS.pill },
  toggle: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  readout: { flex: 1 },
});
