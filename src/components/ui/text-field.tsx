import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { YStack } from 'tamagui';

import { MAX_FONT_SCALE, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

function Input({ label, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

export function TextField({ error, style, ...input }: InputProps & { error?: string }): ReactElement {
  const colors = useColors();
  const frame = {
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.track,
    outlineColor: error ? colors.danger : colors.accent,
  };
  return (
    <YStack gap={SPACE.xs}>
      <Text variant="detail" fontWeight="700" tone="muted" aria-hidden>{input.label}</Text>
      <Input {...input} style={[styles.field, frame, style]} />
      {error !== undefined && <Text role="alert" accessible variant="detail" tone="danger">{error}</Text>}
    </YStack>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.search, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <Icon name="search" tone="muted" size="small" />
      <Input
        label={label}
        role="searchbox"
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.searchInput}
      />
      {value !== '' && <IconButton icon="close-circle" look="bare" label="Clear search" onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Phone browsers zoom in on any field whose text is smaller than 16.
  input: { minHeight: TOUCH_SIZE, fontSize: 16 },
  field: { minHeight: 46, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.input, borderWidth: 1 },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.lg, borderRadius: RADIUS.pill, borderWidth: 1 },
  searchInput: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
