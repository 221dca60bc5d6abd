import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetAction } from '@/components/ui/action-sheet';
import { GroupTitle } from '@/components/ui/card';
import { confirmDestructive } from '@/components/ui/dialog';
import { ListRow, Thumbnail } from '@/components/ui/list-row';
import { NameSheet } from '@/components/ui/name-sheet';
import { Banner, EmptyState } from '@/components/ui/notices';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { cancelExport, useExportJob } from '@/features/export/export-job';
import { ExportProgress } from '@/features/export/export-progress';
import { useHornSemitones } from '@/features/preferences/store';
import { getSongSummary } from '@/features/songs/store';
import { keyLabel, transposeKey } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';
import { useStore } from '@/lib/state/store';

import { durationText } from './duration-text';
import { recordingRecords } from './store';
import type { Recording } from './store';
import { deleteTake, exportTake, playingTakeId, renameTake, stopTake, toggleTake } from './take-actions';
import { TakeDisc } from './take-disc';

const MAX_NAME_LENGTH = 60;
const HOW_TO_RECORD = 'Open a song’s Player and tap Record. Wired headphones give the cleanest take.';

async function askToDelete(take: Recording): Promise<void> {
  if (await confirmDestructive(`Delete “${take.name}”?`, 'This cannot be undone.', 'Delete')) await deleteTake(take);
}

function leave(): void {
  stopTake();
  cancelExport();
}

function groupBySong(takes: Recording[]): [songId: string, takes: Recording[]][] {
  const groups = new Map<string, Recording[]>();
  for (const take of takes) groups.set(take.songId, [...(groups.get(take.songId) ?? []), take]);
  return [...groups];
}

/** The key is given as the user's horn reads it. */
function TakeRow({ take, onMore }: { take: Recording; onMore: () => void }): ReactElement {
  const isPlaying = useStore(playingTakeId, (id) => id === take.id);
  const hornSemitones = useHornSemitones();
  return (
    <ListRow
      title={take.name}
      details={[
        durationText(Math.round(take.durationMs / 1000)),
        keyLabel(transposeKey(keyOf(take), hornSemitones)),
        `${take.tempo} BPM`,
        new Date(take.createdAt).toLocaleDateString(undefined, { day: 'numeric', month: 'short' }),
      ]}
      leading={<Thumbnail icon={isPlaying ? 'stop' : 'play'} />}
      isCurrent={isPlaying}
      onPress={() => toggleTake(take)}
      onMore={onMore}
    />
  );
}

/** One song's takes, or every song's under its title. Leaving it stops the take that plays and cancels an export. */
export function RecordingsScreen({ songId }: { songId?: string }): ReactElement {
  const takes = useStore(recordingRecords)
    .filter((take) => songId === undefined || take.songId === songId)
    .sort((a, b) => b.createdAt - a.createdAt);
  const readFailure = useStore(recordingRecords.readFailure);
  const job = useExportJob();
  const [chosen, setChosen] = useState<Recording | null>(null);
  const [renamed, setRenamed] = useState<Recording | null>(null);
  useFocusEffect(useCallback(() => leave, []));

  const actionsFor = (take: Recording): SheetAction[] => [
    { label: 'Rename', icon: 'pencil-outline', run: () => setRenamed(take) },
    { label: 'Export', icon: 'share-outline', run: () => exportTake(take) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, run: () => askToDelete(take) },
  ];

  return (
    <Screen>
      <Header title="Recordings" subtitle={getSongSummary(songId ?? '')?.title}><TakeDisc /></Header>
      {job && (
        <XStack gap={SPACE.sm} paddingHorizontal={SPACE.lg} paddingBottom={SPACE.sm}>
          <ExportProgress label={job.label} percent={job.percent ?? 0} />
        </XStack>
      )}
      <ScrollBody>
        {readFailure !== null && <Banner title={readFailure} detail="Their sound files are kept." />}
        {readFailure === null && takes.length === 0 && (
          <EmptyState icon="mic-outline" title="No recordings yet" detail={HOW_TO_RECORD} />
        )}
        {groupBySong(takes).map(([id, songTakes]) => (
          <YStack key={id}>
            {songId === undefined && (
              <YStack padding={SPACE.xs}><GroupTitle>{getSongSummary(id)?.title ?? 'Unknown song'}</GroupTitle></YStack>
            )}
            {songTakes.map((take) => <TakeRow key={take.id} take={take} onMore={() => setChosen(take)} />)}
          </YStack>
        ))}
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
