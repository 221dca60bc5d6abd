import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW_HEIGHT, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

/** A row's square picture: a key, a number or an icon. */
export function Thumbnail({ text, icon }: { text?: string; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.thumbnail, { backgroundColor: useColors().wash }]}>
      {icon ? <Icon name={icon} tone="accent" /> : <Text variant="row" fontWeight="800" tone="accent" numberOfLines={1}>{text}</Text>}
    </View>
  );
}

interface ListRowProps {
  title: string;
  /** Joined with dots; empty ones are dropped. */
  details?: (string | false | undefined)[];
  leading?: ReactNode;
  /** Controls of their own at the row's end. */
  trailing?: ReactNode;
  isCurrent?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Adds the overflow button, which a long press also triggers. */
  onMore?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, details = [], leading, trailing, isCurrent, isChecked, isDisabled, onPress, onMore } = props;
  const colors = useColors();
  const detail = details.filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, isCurrent && { backgroundColor: colors.wash }]}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        label={title}
        accessibilityHint={detail}
        isOn={isChecked}
        isDisabled={isDisabled}
        onPress={onPress}
        onLongPress={onMore}
        style={styles.main}>
        {isChecked !== undefined && (
          <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} tone={isChecked ? 'accent' : 'muted'} />
        )}
        {leading}
        <View style={styles.lines}>
          <Text variant="row" tone={isCurrent ? 'accent' : 'text'} numberOfLines={1}>{title}</Text>
          {detail !== '' && <Text variant="detail" tone="muted" numberOfLines={1}>{detail}</Text>}
        </View>
      </Touchable>
      {trailing}
      {onMore && <IconButton icon="ellipsis-vertical" look="bare" label={`More for ${title}`} onPress={onMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row },
  main: { flex: 1, minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.sm },
  lines: { flex: 1, gap: 2 },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.thumb, alignItems: 'center', justifyContent: 'center' },
});
