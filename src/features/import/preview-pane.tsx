import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Banner, ProgressBar } from '@/components/ui/notices';
import { goBack } from '@/components/ui/screen';
import { showError, showToast } from '@/components/ui/toast';
import { SPACE } from '@/constants/metrics';
import { BandBar } from '@/features/dock/dock';
import { countOf } from '@/features/songs/describe';
import { messageOf } from '@/lib/state/errors';

import { FoundSongs } from './found-songs';
import { importSongs } from './import-songs';
import type { PlaylistTarget } from './import-songs';
import type { FoundSong, Preview } from './preview';
import { ProblemBanner } from './problem-banner';
import { describeSkipped, describeWarnings } from './problems';
import { TargetChips } from './target-chips';

function outcomeText(added: number, chosen: number, target: PlaylistTarget): string {
  if (added === chosen) return `Imported ${countOf(added, 'song')}`;
  if (added > 0) return `Imported ${countOf(added, 'song')}; your library had the rest`;
  return target ? 'Added to the playlist from your library' : 'Already in your library';
}

interface PreviewPaneProps {
  preview: Preview;
  /** The playlist that the user came from, and returns to. */
  playlistId?: string;
}

export function PreviewPane({ preview, playlistId }: PreviewPaneProps): ReactElement {
  const { songs, skipped, playlistName } = preview;
  const [picked, setPicked] = useState<ReadonlySet<FoundSong>>(new Set());
  const [target, setTarget] = useState<PlaylistTarget>(playlistId ? { id: playlistId } : null);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string>();
  const { bottom } = useSafeAreaInsets();
  const isOnScreen = useRef(true);
  useEffect(() => {
    isOnScreen.current = true;
    return () => void (isOnScreen.current = false);
  }, []);

  function toggle(song: FoundSong): void {
    const next = new Set(picked);
    if (!next.delete(song)) next.add(song);
    setPicked(next);
  }

  function start(chosen: FoundSong[]): void {
    setFailure(undefined);
    setProgress(0);
    importSongs(chosen, target, setProgress).then(
      (added) => {
        showToast(outcomeText(added, chosen.length, target));
        if (!isOnScreen.current) return;
        if (playlistId) goBack();
        else router.dismissTo('/');
      },
      (error: unknown) => {
        if (!isOnScreen.current) return showError(error);
        setFailure(messageOf(error));
        setProgress(null);
      },
    );
  }

  const knownCount = songs.filter(({ isInLibrary }) => isInLibrary).length;
  const warnedCount = songs.filter(({ warnings }) => warnings.length > 0).length;
  const isImporting = progress !== null;
  return (
    <>
      <FoundSongs songs={songs} picked={picked} onToggle={toggle}>
        <ProblemBanner kind="error" title={`${countOf(skipped.length, 'song')} cannot be imported`} problems={describeSkipped(skipped)} />
        <ProblemBanner kind="warning" title={`${countOf(warnedCount, 'song')} with warnings`} problems={describeWarnings(songs)} />
        {knownCount > 0 && (
          <Banner kind="note" title={`${countOf(knownCount, 'song')} already in your library`} detail="Nothing is added twice." />
        )}
        <TargetChips offeredName={playlistName} target={target} onChange={setTarget} />
      </FoundSongs>
      <YStack gap={SPACE.sm} paddingHorizontal={SPACE.lg} paddingTop={SPACE.sm} paddingBottom={bottom + SPACE.sm}>
        <BandBar />
        {failure !== undefined && <Banner title="The import did not finish" detail={failure} />}
        {isImporting && <ProgressBar label="Importing" fraction={progress} />}
        <XStack gap={SPACE.sm}>
          <Button
            label="Import all"
            look={picked.size > 0 ? 'secondary' : 'primary'}
            grows
            isDisabled={isImporting}
            onPress={() => start(songs)}
          />
          {picked.size > 0 && (
            <Button
              label={`Import ${countOf(picked.size, 'song')}`}
              look="primary"
              grows
              isDisabled={isImporting}
              onPress={() => start(songs.filter((song) => picked.has(song)))}
            />
          )}
        </XStack>
      </YStack>
    </>
  );
}
