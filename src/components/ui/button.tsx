import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

const LOOKS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'wash', tone: 'accent' },
  quiet: { fill: null, tone: 'accent' },
  danger: { fill: 'dangerWash', tone: 'danger' },
  gold: { fill: 'goldWash', tone: 'gold' },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** What is drawn, where that is shorter than the spoken `label`. */
  text?: string;
  icon?: IconName;
  look?: ButtonLook;
  isBusy?: boolean;
  /** Shares its row equally with its neighbours. */
  grows?: boolean;
}

export function Button({ text, icon, look = 'secondary', isBusy, grows, style, ...props }: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, tone } = LOOKS[look];
  return (
    <Touchable
      {...props}
      isDisabled={props.isDisabled || isBusy}
      style={[styles.pill, fill && { backgroundColor: colors[fill] }, grows && styles.grown, style]}>
      {isBusy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} size="small" />}
      <Text variant="button" tone={tone} textAlign="center" flexShrink={1}>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
  grown: { flex: 1, paddingHorizontal: SPACE.sm },
});
