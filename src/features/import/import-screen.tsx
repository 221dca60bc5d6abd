import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Header, Screen } from '@/components/ui/screen';
import { countOf } from '@/features/songs/describe';

import { PasteForm } from './paste-form';
import { PreviewPane } from './preview-pane';
import { useLinkReading } from './use-link-reading';

export function ImportScreen({ playlistId }: { playlistId?: string }): ReactElement {
  const { reading, readPasted, readFile, reset } = useLinkReading();
  if (reading.status !== 'found') {
    return (
      <Screen>
        <Header title="Import" />
        <PasteForm reading={reading} onRead={readPasted} onOpenFile={readFile} />
      </Screen>
    );
  }
  const { preview } = reading;
  return (
    <Screen>
      <Header title={preview.playlistName || 'Import'} subtitle={`${countOf(preview.songs.length, 'song')} found`}>
        <Button label="Another link" look="quiet" onPress={reset} />
      </Header>
      <PreviewPane key={preview.id} preview={preview} playlistId={playlistId} />
    </Screen>
  );
}
