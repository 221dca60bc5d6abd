import { useWindowShape } from '@/hooks/use-window-shape';

const TWO_COLUMN_WIDTH = 660;

/** Cards stand in pairs on a tablet and on a phone on its side. */
export function useHasTwoColumns(): boolean {
  return useWindowShape().width >= TWO_COLUMN_WIDTH;
}
