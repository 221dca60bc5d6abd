import { createSystemFont } from '@tamagui/config/v5';
import { createTamagui } from 'tamagui';

import { COLORS } from '@/constants/colors';

const SCALE = { 0: 0, true: 0 };

/** Tamagui lays out stacks and hosts overlays. Colours and sizes come from `src/constants`, so its own scales stay empty. */
export const tamaguiConfig = createTamagui({
  fonts: { body: createSystemFont() },
  tokens: { size: SCALE, space: SCALE, radius: SCALE, zIndex: SCALE, color: {} },
  themes: {
    light: { background: COLORS.light.page, color: COLORS.light.text },
    dark: { background: COLORS.dark.page, color: COLORS.dark.text },
  },
  settings: { defaultFont: 'body', styleCompat: 'react-native' },
});
