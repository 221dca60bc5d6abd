import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_SPRING } from '@/constants/metrics';
import { useStore } from '@/lib/state/store';

import { nearestStop, sheetStop } from './sheet-layout';
import type { SheetHeights } from './sheet-layout';

/** A flick carries the sheet as far as it would travel in this time. */
const FLICK_SECONDS = 0.25;
/** A browser follows the end of a mouse drag with a click, which must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 100;
/** Any higher above the docked bar than this, the controls show. */
const RAISED_POINTS = 8;

interface SheetDrag {
  drag: PanGesture;
  growth: AnimatedStyle<ViewStyle>;
  /** Also while the sheet is on its way up or down. */
  isOpen: boolean;
  toggle: () => void;
}

function nowMs(): number {
  'worklet';
  return Date.now();
}

/** The sheet's height. It follows the finger on the UI thread, since the band keeps the JavaScript thread busy. */
export function useSheetDrag(heights: SheetHeights): SheetDrag {
  const stop = useStore(sheetStop);
  const [isRaised, setIsRaised] = useState(false);
  const restingHeight = heights[stop];
  const height = useSharedValue(restingHeight);
  const grabbedHeight = useSharedValue(0);
  const draggedAtMs = useSharedValue(0);
  const growth = useAnimatedStyle(() => ({ height: height.get() }));
  const { docked, full } = heights;
  const restAt = sheetStop.set;

  useEffect(() => height.set(withSpring(restingHeight, SHEET_SPRING)), [height, restingHeight]);
  useEffect(() => () => sheetStop.set('docked'), []);
  useAnimatedReaction(
    () => height.get() > docked + RAISED_POINTS,
    (isUp, wasUp) => {
      if (isUp !== (wasUp ?? false)) scheduleOnRN(setIsRaised, isUp);
    },
  );

  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onStart(() => grabbedHeight.set(height.get()))
    .onUpdate(({ translationY }) => height.set(Math.min(full, Math.max(docked, grabbedHeight.get() - translationY))))
    .onEnd(({ velocityY }) => {
      const nearest = nearestStop(heights, height.get() - velocityY * FLICK_SECONDS);
      height.set(withSpring(heights[nearest], SHEET_SPRING));
      draggedAtMs.set(nowMs());
      scheduleOnRN(restAt, nearest);
    });

  function toggle(): void {
    if (nowMs() - draggedAtMs.get() > CLICK_AFTER_DRAG_MS) restAt(stop === 'docked' ? 'half' : 'docked');
  }

  return { drag, growth, isOpen: stop !== 'docked' || isRaised, toggle };
}
