import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { MAX_WIDTH, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

/** The capsule that the tab bar and the mini player share. */
export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  const { bar, hairline, shadow } = useColors();
  const surface = { backgroundColor: bar, borderColor: hairline, boxShadow: `0 6px 18px ${shadow}` };
  return <View {...props} style={[styles.capsule, surface, style]} />;
}

const styles = StyleSheet.create({
  capsule: {
    width: '100%',
    maxWidth: MAX_WIDTH.bar,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
