import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { rangeOf } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import type { Horn } from '@/lib/music/transpose';
import type { Problem } from '@/lib/music/validate';

import { hornNote } from './written-pitch';

function placeText(desk: Desk): string {
  const { start, end } = rangeOf(desk);
  if (desk.selection) return start === end ? `Bar ${start + 1} selected` : `Bars ${start + 1}–${end + 1} selected`;
  return `Bar ${start + 1}, beat ${String(desk.cursor.beat).replace(/\.5$/, '½').slice(0, 5)}`;
}

function hintText({ selection, noteRole, line }: Desk): string | undefined {
  if (selection) return selection.anchor === selection.head ? 'Tap the last bar' : undefined;
  if (noteRole === 'bass') return 'Tap the bass note';
  return line === 'alternates' ? 'Alternate chords' : undefined;
}

/** The problem in the cursor's bar, or else the first one. */
function problemText({ cursor }: Desk, problems: Problem[]): string | undefined {
  const problem: Problem | undefined = problems.find(({ place }) => place === cursor.measure) ?? problems[0];
  return typeof problem?.place === 'number' ? `Bar ${problem.place + 1}: ${problem.message}` : problem?.message;
}

interface StatusLineProps {
  desk: Desk;
  horn: Horn;
  refusal: string | null;
  problems: Problem[];
}

export function StatusLine({ desk, horn, refusal, problems }: StatusLineProps): ReactElement {
  const error = refusal ?? problemText(desk, problems);
  const hint = hintText(desk);
  return (
    <View style={styles.status}>
      {error !== undefined && <Text role="alert" accessible variant="detail" fontWeight="700" tone="danger">{error}</Text>}
      <View style={styles.line}>
        <Text variant="detail" tone="muted" isTabular aria-live="polite">{placeText(desk)}</Text>
        <Text variant="detail" fontWeight="700" tone="accent" flex={1} numberOfLines={1}>{hint}</Text>
        <Text variant="detail" fontWeight="700" tone="gold">{hornNote(horn)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  line: { flexDirection: 'row', gap: SPACE.sm },
});
