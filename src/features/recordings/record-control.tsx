import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useStore } from '@/lib/state/store';

import { record, recorderState } from './recorder';
import { TakeDisc } from './take-disc';

export function RecordControl({ songId }: { songId: string }): ReactElement {
  const isStarting = useStore(recorderState, ({ status }) => status === 'starting');
  return (
    <TakeDisc>
      <IconButton icon="mic" tone="danger" label="Record" isDisabled={isStarting} onPress={() => record(songId)} />
    </TakeDisc>
  );
}
