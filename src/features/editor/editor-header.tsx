import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { goBack } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/metrics';

import type { Editor } from './use-editor';

/** The title is a button that folds the song's details out and away. */
export function EditorHeader({ editor }: { editor: Editor }): ReactElement {
  const { history, send, view, setView, isSaving, save } = editor;
  const title = history.desk.chart.title.trim() || 'New song';
  const showsDetails = view === 'details';
  const canUndo = history.past.length > 0;
  const canRedo = history.future.length > 0;

  function toggleDetails(): void {
    send({ type: 'dismiss' });
    setView(showsDetails ? 'chords' : 'details');
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Touchable label="Song details" aria-expanded={showsDetails} onPress={toggleDetails} style={styles.title}>
        <Text role="heading" variant="title" textAlign="left" numberOfLines={1}>{title}</Text>
        <View style={styles.disclosure}>
          <Text variant="detail" tone="accent" numberOfLines={1} flexShrink={1}>Song details</Text>
          <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} tone="accent" size="small" />
        </View>
      </Touchable>
      <IconButton icon="arrow-undo" label="Undo" isDisabled={!canUndo} onPress={() => send({ type: 'undo' })} />
      <IconButton icon="arrow-redo" label="Redo" isDisabled={!canRedo} onPress={() => send({ type: 'redo' })} />
      <Button label="Save" look="primary" isBusy={isSaving} onPress={save} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  title: { flex: 1, paddingHorizontal: SPACE.sm },
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  save: { marginLeft: SPACE.xs },
});
