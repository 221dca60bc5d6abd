import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { playerActions, usePlayerStatus } from '@/features/player/store';
import { useColors } from '@/hooks/use-colors';
import { useStore } from '@/lib/state/store';

import { durationText } from './duration-text';
import { recorderState } from './recorder';

const DISC_SIZE = 40;
const PULSE_MS = 1400;
const PULSE_GROWTH = 0.3;

/** Stands in for its children while a take is being recorded or saved. */
export function TakeDisc({ children }: { children?: ReactNode }): ReactNode {
  const state = useStore(recorderState);
  if (state.status === 'recording') return <RecordingDisc seconds={state.seconds} />;
  if (state.status === 'unsaved') {
    return <IconButton icon="alert" look="wash" tone="danger" label="Save the take" onPress={() => state.retry()} />;
  }
  return state.status === 'saving' ? <SavingDisc percent={state.percent} /> : children;
}

function Pulse(): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => phase.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1)), [phase]);
  const spread = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - phase.get()),
    transform: [{ scale: 1 + PULSE_GROWTH * phase.get() }],
  }));
  return <Animated.View style={[styles.disc, styles.behind, { backgroundColor: useColors().danger }, spread]} />;
}

function RecordingDisc({ seconds }: { seconds: number }): ReactElement {
  const colors = useColors();
  const isRunning = usePlayerStatus() === 'playing';
  const tone = isRunning ? 'onAccent' : 'danger';
  return (
    <Touchable label="Stop recording" accessibilityHint="Saves the take" onPress={playerActions.stop} style={styles.seat}>
      {isRunning && <Pulse />}
      <View style={[styles.disc, { backgroundColor: isRunning ? colors.danger : colors.dangerWash }]}>
        <View style={[styles.stopSign, { backgroundColor: colors[tone] }]} />
        <Text variant="caption" tone={tone} isTabular maxFontSizeMultiplier={1}>{durationText(seconds)}</Text>
      </View>
    </Touchable>
  );
}

function SavingDisc({ percent }: { percent: number }): ReactElement {
  // A phone that locks its screen suspends the app, and the mix with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View accessible role="progressbar" aria-label="Saving the take" aria-valuenow={percent} style={styles.seat}>
      <View style={[styles.disc, { backgroundColor: useColors().dangerWash }]}>
        <Text variant="caption" tone="danger" isTabular maxFontSizeMultiplier={1}>{`${percent}%`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { width: TOUCH_SIZE, height: TOUCH_SIZE, marginHorizontal: SPACE.xs, alignItems: 'center', justifyContent: 'center' },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute' },
  stopSign: { width: 10, height: 10, borderRadius: 2, marginBottom: 1 },
});
