import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZE;
}

/** Decoration only: the control around it carries the name. A bare glyph, since the font is loaded at start-up. */
export function Icon({ name, tone = 'text', size = 'normal' }: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: ICON_SIZE[size], color: useColors()[tone] }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});
