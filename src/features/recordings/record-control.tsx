import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { playerActions } from '@/features/player/store';
import { useStore } from '@/lib/state/store';

import { record, recorderStatus } from './recorder';

export function RecordControl({ songId }: { songId: string }): ReactElement {
  const status = useStore(recorderStatus);
  return status === 'recording' ? (
    <IconButton icon="stop-circle" tone="danger" look="wash" label="Stop recording" onPress={playerActions.stop} />
  ) : (
    <IconButton icon="mic" tone="danger" label="Record" isDisabled={status === 'busy'} onPress={() => record(songId)} />
  );
}
