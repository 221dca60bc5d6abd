import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { DOCK, RADIUS, SPACE } from '@/constants/metrics';
import { useSong } from '@/features/songs/store';
import { useColors } from '@/hooks/use-colors';

import { PlayerControls } from './player-controls';
import { PassProgress, Readout } from './readout';
import { useSheetLayout } from './sheet-layout';
import { PlayButton, StopButton } from './transport';
import { useSheetDrag } from './use-sheet-drag';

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
  const { drag, growth, isOpen, toggle } = useSheetDrag(heights);

  if (!song) return null;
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
            <Touchable label={isOpen ? 'Close player' : 'Open player'} onPress={toggle} style={styles.toggle}>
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
