import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { Colors } from '@/constants/colors';

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useThemeName()];
}
