import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sheetStop, usePlayerClearance } from '@/features/player/sheet-layout';
import { useWindowShape } from '@/hooks/use-window-shape';
import { useStore } from '@/lib/state/store';

/** The header, the toolbar, three rows of measures and the strip. */
const HEIGHT_NEEDED = 380;

/** The chart comes first: the strip of diagrams and scales gives way while the open Player leaves no room for both. */
export function useHasRoomForAids(): boolean {
  const { height, isPhoneLandscape } = useWindowShape();
  const free = height - useSafeAreaInsets().top - usePlayerClearance().bottom;
  return useStore(sheetStop) === 'docked' || isPhoneLandscape || free >= HEIGHT_NEEDED;
}
