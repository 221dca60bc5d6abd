import { createContext, use } from 'react';

import { COLORS } from '@/constants/colors';
import type { Colors } from '@/constants/colors';

/** Only the root listens to the system's scheme, so that every widget changes in the same frame. */
export const ColorsContext = createContext(COLORS.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
