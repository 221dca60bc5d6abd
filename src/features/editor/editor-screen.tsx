import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Banner, EmptyState } from '@/components/ui/notices';
import { Header, Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { playerActions } from '@/features/player/store';
import { getSong } from '@/features/songs/store';
import type { Song } from '@/lib/music/song';

import { ChordsView } from './chords-view';
import { DetailsForm } from './details-form';
import { EditorHeader } from './editor-header';
import { useEditor } from './use-editor';
import type { Editor } from './use-editor';

/** With no id it opens a blank song. */
export function EditorScreen({ songId }: { songId?: string }): ReactElement {
  const [song] = useState(() => (songId === undefined ? undefined : getSong(songId)));
  if (song || songId === undefined) return <OpenEditor song={song} />;
  return (
    <Screen>
      <Header title="Edit" />
      <EmptyState icon="musical-notes-outline" title="This song is not in your library" />
    </Screen>
  );
}

function Notice({ editor }: { editor: Editor }): ReactElement | null {
  const { saveFailure, isRestored, hasDraftFailed, send } = editor;
  if (saveFailure === null && !isRestored && !hasDraftFailed) return null;
  return (
    <View style={styles.notice}>
      {saveFailure !== null ? (
        <Banner title="Not saved. Your changes are still here." detail={saveFailure} />
      ) : isRestored ? (
        <Banner kind="note" title="Unsaved changes restored">
          <Button label="Discard" look="quiet" onPress={() => send({ type: 'undo' })} />
        </Banner>
      ) : (
        <Banner kind="warning" title="No draft could be kept. Save before closing the app." />
      )}
    </View>
  );
}

function OpenEditor({ song }: { song: Song | undefined }): ReactElement {
  const editor = useEditor(song);
  const { history, send, view, setView, problems } = editor;
  // The keypad leaves no room for the player's controls.
  useEffect(() => void playerActions.pause(), []);

  const top = (
    <>
      <EditorHeader editor={editor} />
      <Notice editor={editor} />
    </>
  );
  return (
    <Screen isWide={view === 'chords'}>
      {view === 'chords' ? (
        <ChordsView top={top} desk={history.desk} refusal={history.refusal} problems={problems} send={send} />
      ) : (
        <>
          {top}
          <DetailsForm chart={history.desk.chart} isNew={!song} problems={problems} send={send} onDone={() => setView('chords')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs } });
