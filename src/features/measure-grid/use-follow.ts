import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '@/constants/metrics';

import type { MeasureRange, PlayingMeasure } from './grid-types';

/** The playing row's place down the view, which leaves more of what comes than of what has been. */
const READING_LINE = 0.42;
const PAUSE_AFTER_SCROLL_MS = 3500;
/** Scrolling reported this soon after the grid's own is not the user's. */
const OWN_SCROLL_MS = 900;

/** Its items are the first measure of each row. */
export type List = FlashListRef<number>;

function rowOf(list: List, measure: number): number {
  return list.props.data?.findLastIndex((start) => start <= measure) ?? -1;
}

/** From the top of the view. */
export function rowTop(list: List, index: number): number {
  return (list.getLayout(index)?.y ?? 0) + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

/** Scrolls no further than it takes to show the measures' rows whole, or as many as fit from the first. */
export function reveal(list: List, { start, end }: MeasureRange, viewHeight: number): void {
  const [first, last] = [rowOf(list, start), rowOf(list, end)];
  const lastLayout = list.getLayout(last);
  if (!lastLayout) return;
  const top = rowTop(list, first);
  const bottom = rowTop(list, last) + lastLayout.height;
  const scroll = (index: number, viewPosition: number, viewOffset: number) =>
    void list.scrollToIndex({ index, viewPosition, viewOffset, animated: false });
  if (top < 0 || (first < last && bottom - top > viewHeight)) scroll(first, 0, -SPACE.md);
  else if (bottom > viewHeight) scroll(last, 1, SPACE.sm);
}

/** Keeps the playing row on the reading line, except just after the user has scrolled. Returns the scroll listener. */
export function useFollow(list: RefObject<List | null>, playing: PlayingMeasure, viewHeight: number): () => void {
  const isMotionReduced = useReducedMotion();
  const times = useRef({ ownScroll: 0, userScroll: 0 });

  useEffect(() => {
    let followedRow = -1;
    const follow = () => {
      const measure = playing.get();
      const isPaused = Date.now() - times.current.userScroll < PAUSE_AFTER_SCROLL_MS;
      const index = measure === null || isPaused || !list.current ? -1 : rowOf(list.current, measure);
      if (index === followedRow) return;
      followedRow = index;
      if (index < 0) return;
      times.current.ownScroll = Date.now();
      void list.current?.scrollToIndex({ index, viewPosition: READING_LINE, animated: !isMotionReduced });
    };
    follow();
    return playing.subscribe(follow);
  }, [list, playing, viewHeight, isMotionReduced]);

  return () => {
    if (Date.now() - times.current.ownScroll > OWN_SCROLL_MS) times.current.userScroll = Date.now();
  };
}
