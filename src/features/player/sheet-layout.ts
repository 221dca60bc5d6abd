import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK, MAX_WIDTH } from '@/constants/metrics';
import { useWindowShape } from '@/hooks/use-window-shape';
import { createStore, useStore } from '@/lib/state/store';

const SHEET_STOPS = ['docked', 'half', 'full'] as const;
type SheetStop = (typeof SHEET_STOPS)[number];
export type SheetHeights = Record<SheetStop, number>;

export const sheetStop = createStore<SheetStop>('docked');

/** `top` leaves the chart's header and tools free. A phone has the tools in the header. */
const SIDE_PANEL = { phone: { width: 344, top: 48 }, tablet: { width: 400, top: 104 } };
/** From here, a window on its side has room for a readable chart and the tablet's panel. */
const TABLET_LANDSCAPE_WIDTH = 900;
const HALF_SHARE = 0.48;
/** About the height of everything in the sheet. */
const TALLEST = 820;
/** The chart's header and a row of measures stay in view above the full sheet. */
const CHART_GLIMPSE = 196;
/** Narrower than this, the docked bar needs all its room for tempo and pass. */
const ROOMY_WIDTH = 380;

interface SheetLayout {
  heights: SheetHeights;
  maxWidth: number;
  /** From the bottom of the screen. */
  bottom: number;
  isBesideChart: boolean;
  isNarrow: boolean;
}

export function useSheetLayout(): SheetLayout {
  const { width, height, isPhoneLandscape } = useWindowShape();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + DOCK.gap;
  const room = height - insets.top - bottom;
  const isBesideChart = isPhoneLandscape || (width > height && width >= TABLET_LANDSCAPE_WIDTH);
  const panel = isPhoneLandscape ? SIDE_PANEL.phone : SIDE_PANEL.tablet;
  const full = Math.min(TALLEST, room - (isBesideChart ? panel.top : CHART_GLIMPSE));
  return {
    heights: { docked: DOCK.miniPlayerHeight, half: isBesideChart ? full : Math.min(full, room * HALF_SHARE), full },
    maxWidth: isBesideChart ? panel.width : MAX_WIDTH.bar,
    bottom,
    isBesideChart,
    isNarrow: isPhoneLandscape || width < ROOMY_WIDTH,
  };
}

/** How much of the screen's edges the Player covers once it has come to rest. */
export function usePlayerClearance(): { bottom: number; right: number } {
  const stop = useStore(sheetStop);
  const { heights, maxWidth, bottom, isBesideChart } = useSheetLayout();
  if (isBesideChart && stop !== 'docked') return { bottom, right: maxWidth + DOCK.gap };
  return { bottom: bottom + heights[stop] + DOCK.gap, right: 0 };
}

export function nearestStop(heights: SheetHeights, height: number): SheetStop {
  'worklet';
  return SHEET_STOPS.reduce((best, stop) => (Math.abs(heights[stop] - height) < Math.abs(heights[best] - height) ? stop : best));
}
