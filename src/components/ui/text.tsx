import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MAX_FONT_SCALE, TYPE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

/** Styles that may be given as props, as on Tamagui's stacks. */
const STYLE_PROPS = [
  'textAlign', 'fontWeight', 'flex', 'flexShrink', 'alignSelf', 'width', 'minWidth', 'maxWidth',
  'padding', 'paddingHorizontal', 'paddingVertical', 'paddingTop', 'paddingBottom',
] as const;
const IS_STYLE_PROP = new Set<string>(STYLE_PROPS);

interface TextProps extends NativeTextProps, Pick<TextStyle, (typeof STYLE_PROPS)[number]> {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Figures of one width, so that a changing number holds still. */
  isTabular?: boolean;
  tabIndex?: 0 | -1;
}

export function Text({ variant = 'body', tone = 'text', isTabular, style, ...given }: TextProps): ReactElement {
  const ownStyle: Record<string, unknown> = { color: useColors()[tone] };
  const props: Record<string, unknown> = given.role === 'heading' ? { 'aria-level': 2 } : {};
  for (const [name, value] of Object.entries(given)) {
    if (value !== undefined) (IS_STYLE_PROP.has(name) ? ownStyle : props)[name] = value;
  }
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, styles[variant], isTabular && styles.tabular, ownStyle, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, text: { textAlign: 'left' }, tabular: { fontVariant: ['tabular-nums'] } });
