import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** What is drawn, where that is shorter than the spoken `label`. */
  text?: string;
  icon?: IconName;
}

export function Chip({ text, icon, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const tone = props.isOn ? 'accent' : 'text';
  const surface = props.isOn
    ? { backgroundColor: colors.wash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Touchable {...props}>
      <View style={[styles.pill, surface]}>
        {icon && <Icon name={icon} tone={tone} size="small" />}
        <Text tone={tone} fontWeight={props.isOn ? '700' : '500'} numberOfLines={1}>
          {text ?? props.label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Breaks into lines rather than scrolling sideways. */
  wraps?: boolean;
  /** Space before the first and after the last chip of a row that runs from edge to edge. */
  gutter?: number;
}

export function ChipRow({ children, wraps, gutter = 0 }: ChipRowProps): ReactElement {
  const row = [styles.row, { paddingHorizontal: gutter }];
  if (wraps) return <View style={[row, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={row}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
