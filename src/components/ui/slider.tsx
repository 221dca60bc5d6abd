import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, TOUCH_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const THUMB_SIZE = 20;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface SliderProps {
  label: string;
  value: number;
  min?: number;
  max?: number;
  step?: number;
  /** Where the filled stretch starts: the middle, for pan and tone. */
  origin?: number;
  /** How a screen reader says the value. */
  valueText?: string;
  onChange: (value: number) => void;
}

export function Slider(props: SliderProps): ReactElement {
  const { label, value, min = 0, max = 100, step = 1, origin = min, valueText, onChange } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);

  function moveTo(wanted: number): void {
    const next = Math.min(max, Math.max(min, Math.round(wanted / step) * step));
    if (next !== value) onChange(next);
  }
  const follow = ({ x }: { x: number }): void => moveTo(min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min));
  // Only a sideways drag or a tap moves it, so scrolling past a slider changes nothing.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(follow),
  );
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) => moveTo(value + (KEY_DIRECTIONS[key] ?? 0) * step),
  };
  const percent = (amount: number): `${number}%` => `${(100 * amount) / (max - min)}%`;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => moveTo(value + (nativeEvent.actionName === 'increment' ? step : -step))}
        {...(Platform.OS === 'web' && keyboard)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}>
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          <View
            style={[
              styles.fill,
              { backgroundColor: colors.accent, left: percent(Math.min(value, origin) - min), width: percent(Math.abs(value - origin)) },
            ]}
          />
          <View style={[styles.thumb, { backgroundColor: colors.accent, borderColor: colors.thumb, left: percent(value - min) }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_SIZE, minWidth: 2 * TOUCH_SIZE, flexGrow: 1, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: 4, borderRadius: RADIUS.pill, justifyContent: 'center', pointerEvents: 'none' },
  fill: { position: 'absolute', height: 4, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
