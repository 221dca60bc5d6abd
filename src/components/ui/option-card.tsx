import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** An icon's name, or a drawing that takes the tone to draw in. */
type Picture = IconName | ((tone: Tone) => ReactNode);

export function IconDisc({ icon, isOn }: { icon: Picture; isOn?: boolean }): ReactElement {
  const colors = useColors();
  const tone = isOn ? 'onAccent' : 'muted';
  return (
    <View style={[styles.disc, { backgroundColor: isOn ? colors.accent : colors.inset }]}>
      {typeof icon === 'string' ? <Icon name={icon} tone={tone} /> : icon(tone)}
    </View>
  );
}

export function Badge({ text, tone = 'accent' }: { text: string; tone?: 'accent' | 'gold' }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { borderColor: colors[tone] }]}>
      <Text variant="caption" tone={tone}>{text}</Text>
    </View>
  );
}

interface OptionCardProps {
  title: string;
  description: string;
  icon: Picture;
  badge?: string;
  isOn: boolean;
  /** Takes the place of the tick. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** One of several choices, applied as soon as it is tapped. */
export function OptionCard({ title, description, icon, badge, isOn, trailing, onPress }: OptionCardProps): ReactElement {
  const colors = useColors();
  const surface = isOn
    ? { backgroundColor: colors.wash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Touchable
      role="radio"
      label={badge ? `${title}, ${badge}` : title}
      accessibilityHint={description}
      isOn={isOn}
      onPress={onPress}
      style={[styles.card, surface]}>
      <IconDisc icon={icon} isOn={isOn} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="button" tone={isOn ? 'accent' : 'text'} flexShrink={1}>{title}</Text>
          {badge !== undefined && <Badge text={badge} />}
        </View>
        <Text variant="detail" tone="muted">{description}</Text>
      </View>
      {trailing ?? (isOn && <Icon name="checkmark-circle" tone="accent" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
  disc: { width: 40, height: 40, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  badge: { paddingHorizontal: 6, borderRadius: RADIUS.pill, borderWidth: 1 },
});
