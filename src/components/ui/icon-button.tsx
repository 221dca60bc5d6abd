import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

const TONES = { bare: 'muted', card: 'text', inset: 'text', wash: 'accent', accent: 'onAccent' } as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The disc behind the icon. */
  look?: keyof typeof TONES;
  tone?: Tone;
}

export function IconButton({ icon, look = 'card', tone, style, ...props }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.disc, look !== 'bare' && { backgroundColor: colors[look] }]}>
        <Icon name={icon} tone={tone ?? TONES[look]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  disc: { width: 38, height: 38, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
