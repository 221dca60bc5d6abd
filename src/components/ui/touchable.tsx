import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { TOUCH_SIZE } from '@/constants/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role' | 'disabled'> {
  /** What a screen reader says. */
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab' | 'link';
  /** Chosen, ticked or switched on, as suits the role. */
  isOn?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function stateAttribute(role: TouchableProps['role']): string {
  if (role === 'radio' || role === 'checkbox' || role === 'switch') return 'aria-checked';
  return role === 'button' && Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
}

/** Every control is built on this: it has a role, a name, room for a thumb and a pressed look. */
export function Touchable({ label, role = 'button', isOn, isDisabled, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...(isOn !== undefined && { [stateAttribute(role)]: isOn })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
