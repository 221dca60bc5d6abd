import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { TouchableProps } from '@/components/ui/touchable';
import { RADIUS, TYPE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

/** The size of a chord's root on a key. */
export const KEY_SYMBOL_SIZE = 26;
/** A key cannot grow, so its words follow large system text only a little. */
const KEY_FONT_SCALE = 1.15;

interface KeyProps extends Omit<TouchableProps, 'children' | 'style'> {
  text?: string;
  icon?: IconName;
  /** A drawing, given the colour to draw in. */
  picture?: (color: string) => ReactNode;
  /** Small words under the rest. */
  caption?: string;
  /** `note` and `sign` write into the chart; `tool` does anything else. */
  look?: 'note' | 'sign' | 'tool' | 'danger';
  /** Its share of the row. */
  span?: number;
}

/** Targets touch each other, so that no tap falls between keys; only their faces have gaps. */
export function Key({ text, icon, picture, caption, look = 'sign', span = 1, ...props }: KeyProps): ReactElement {
  const colors = useColors();
  const tone = props.isOn ? 'onAccent' : look === 'danger' ? 'danger' : look === 'tool' ? 'accent' : 'text';
  const fills = { note: colors.card, sign: colors.card, tool: colors.wash, danger: colors.dangerWash };
  const face = {
    backgroundColor: props.isOn ? colors.accent : fills[look],
    borderColor: look === 'note' ? colors.track : look === 'sign' ? colors.hairline : 'transparent',
  };
  const words = { numberOfLines: 1, maxFontSizeMultiplier: KEY_FONT_SCALE };
  const color = colors[tone];
  return (
    <Touchable {...props} style={{ flex: span }}>
      <View style={[styles.face, face]}>
        {icon && <Icon name={icon} tone={tone} />}
        {picture?.(color)}
        {text !== undefined && <Text {...words} style={[TYPE.button, { color }]}>{text}</Text>}
        {caption !== undefined && <Text {...words} style={[TYPE.caption, { color }]}>{caption}</Text>}
      </View>
    </Touchable>
  );
}

/** `span` leaves that much of the row empty. */
export function KeyGap({ span }: { span: number }): ReactElement {
  return <View style={{ flex: span }} />;
}

export function KeyRow({ children }: { children?: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  face: { flex: 1, margin: 2, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.thumb, borderWidth: 1 },
});
