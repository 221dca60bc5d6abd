import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SPACE } from '@/constants/metrics';

import { useHasTwoColumns } from './use-two-columns';

/** What stays in view above the current option, to show that the list goes on. */
const LEAD_HEIGHT = 76;

export interface ListItem {
  key: string;
  content: ReactNode;
  /** Takes a whole row, as a heading does. */
  isWide?: boolean;
  /** Gives it a chip above the list, which jumps to it. */
  hasChip?: boolean;
}

interface OptionListProps {
  items: ListItem[];
  /** The list opens at this item. */
  currentKey: string;
  /** The height of whatever floats over its end. */
  clearance?: number;
}

export function OptionList({ items, currentKey, clearance = 0 }: OptionListProps): ReactElement {
  const list = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const indexed = items.filter(({ hasChip }) => hasChip);
  const hasTwoColumns = useHasTwoColumns();
  const openingKey = useRef<string | null>(currentKey);

  function place(key: string, y: number): void {
    tops.current.set(key, y);
    if (key !== openingKey.current) return;
    openingKey.current = null;
    list.current?.scrollTo({ y: Math.max(0, y - LEAD_HEIGHT), animated: false });
  }

  return (
    <>
      {indexed.length > 0 && (
        <ChipRow gutter={SPACE.lg}>
          {indexed.map(({ key }) => (
            <Chip key={key} label={`Show ${key}`} text={key} onPress={() => list.current?.scrollTo({ y: tops.current.get(key) })} />
          ))}
        </ChipRow>
      )}
      <ScrollView ref={list} contentContainerStyle={[styles.list, { paddingBottom: clearance }]}>
        {items.map(({ key, content, isWide }) => (
          <View
            key={key}
            style={[styles.item, hasTwoColumns && !isWide && styles.half]}
            onLayout={({ nativeEvent }) => place(key, nativeEvent.layout.y)}>
            {content}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.lg - SPACE.xs },
  item: { width: '100%', padding: SPACE.xs, justifyContent: 'center' },
  half: { width: '50%' },
});
