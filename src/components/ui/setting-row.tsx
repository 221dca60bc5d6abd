import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { YStack } from 'tamagui';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowLabelProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowLabel({ label, detail, icon, isDestructive }: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <YStack flex={1} paddingVertical={SPACE.sm}>
        <Text tone={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {detail !== undefined && <Text variant="detail" tone="muted">{detail}</Text>}
      </YStack>
    </>
  );
}

/** A label beside a control of its own, such as a stepper. */
export function SettingRow({ children, ...label }: RowLabelProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <RowLabel {...label} />
      {children}
    </View>
  );
}

interface ActionRowProps extends RowLabelProps {
  value?: string;
  /** Drawn at the end: a chevron on a row that leads somewhere. */
  endIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row that acts when pressed, for settings cards and action sheets. */
export function ActionRow({ value, endIcon, isBusy, isDisabled, onPress, ...label }: ActionRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={value ? `${label.label}: ${value}` : label.label}
      accessibilityHint={label.detail}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={styles.row}>
      <RowLabel {...label} />
      {value !== undefined && <Text tone="muted" numberOfLines={1} maxWidth="55%">{value}</Text>}
      {isBusy ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : endIcon && <Icon name={endIcon} tone="muted" size="small" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...label }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable role="switch" label={label.label} isOn={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowLabel {...label} />
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
        <View style={[styles.knob, { backgroundColor: colors.thumb, alignSelf: isOn ? 'flex-end' : 'flex-start' }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.pill },
  knob: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
