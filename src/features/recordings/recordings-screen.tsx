import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetAction } from '@/components/ui/action-sheet';
import { confirmDestructive } from '@/components/ui/dialog';
import { ListRow, Thumbnail } from '@/components/ui/list-row';
import { NameSheet } from '@/components/ui/name-sheet';
import { EmptyState } from '@/components/ui/notices';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { showError } from '@/components/ui/toast';
import { getSongSummary } from '@/features/songs/store';
import { keyLabel } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';
import { useStore } from '@/lib/state/store';

import { recordingRecords } from './store';
import type { Recording } from './store';
import { deleteTake, exportTake, playingTakeId, renameTake, stopTake, toggleTake } from './take-actions';

const MAX_NAME_LENGTH = 60;

function durationText(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** One song's takes, or all of them. */
export function RecordingsScreen({ songId }: { songId?: string }): ReactElement {
  const takes = useStore(recordingRecords)
    .filter((take) => songId === undefined || take.songId === songId)
    .sort((a, b) => b.createdAt - a.createdAt);
  const playingId = useStore(playingTakeId);
  const [chosen, setChosen] = useState<Recording | null>(null);
  const [renamed, setRenamed] = useState<Recording | null>(null);
  useEffect(() => stopTake, []);

  const actionsFor = (take: Recording): SheetAction[] => [
    { label: 'Rename', icon: 'pencil-outline', run: () => setRenamed(take) },
    { label: 'Export', icon: 'share-outline', run: () => exportTake(take) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      run: async () => (await confirmDestructive(`Delete “${take.name}”?`, 'This cannot be undone.', 'Delete')) && deleteTake(take),
    },
  ];

  return (
    <Screen>
      <Header title="Recordings" subtitle={getSongSummary(songId ?? '')?.title} />
      <ScrollBody>
        {takes.length === 0 && (
          <EmptyState icon="mic-outline" title="No recordings yet" detail="Open a song’s Player and tap Record. Wired headphones give the cleanest take." />
        )}
        <YStack>
          {takes.map((take) => (
            <ListRow
              key={take.id}
              title={take.name}
              details={[songId === undefined && getSongSummary(take.songId)?.title, durationText(take.durationMs), keyLabel(keyOf(take)), `${take.tempo} BPM`]}
              leading={<Thumbnail icon={take.id === playingId ? 'stop' : 'play'} />}
              isCurrent={take.id === playingId}
              onPress={() => toggleTake(take).catch(showError)}
              onMore={() => setChosen(take)}
            />
          ))}
        </YStack>
      </ScrollBody>
      {chosen && <ActionSheet isOpen title={chosen.name} actions={actionsFor(chosen)} onClose={() => setChosen(null)} />}
      {renamed && (
        <NameSheet
          title="Rename take"
          initialName={renamed.name}
          maxLength={MAX_NAME_LENGTH}
          onSave={(name) => renameTake(renamed, name)}
          onClose={() => setRenamed(null)}
        />
      )}
    </Screen>
  );
}
