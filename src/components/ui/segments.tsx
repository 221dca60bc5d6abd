import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentsProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T>({ label, options, value, onChange }: SegmentsProps<T>): ReactElement {
  const colors = useColors();
  const raised = { backgroundColor: colors.card, borderColor: colors.accent };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isOn={isOn}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.face, isOn && raised]}>
              <Text tone={isOn ? 'accent' : 'muted'} fontWeight={isOn ? '700' : '500'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.row },
  segment: { flexGrow: 1, flexShrink: 1 },
  face: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.thumb,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
