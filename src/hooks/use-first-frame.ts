import { useDeferredValue } from 'react';

/** False while a component first draws. What waits for it is built in spare time, and holds up no frame. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
