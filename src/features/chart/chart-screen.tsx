import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/notices';
import { Header, Screen } from '@/components/ui/screen';
import { DOCK, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { ExportSheet } from '@/features/export/export-sheet';
import { PlayerSheet } from '@/features/player/player-sheet';
import { usePlayerClearance } from '@/features/player/sheet-layout';
import { playerActions } from '@/features/player/store';
import { RecordControl } from '@/features/recordings/record-control';
import { TakeDisc } from '@/features/recordings/take-disc';
import { feelOf } from '@/features/songs/describe';
import { getSongSummary, useSong } from '@/features/songs/store';
import { useIsPastFirstFrame } from '@/hooks/use-first-frame';
import { useWindowShape } from '@/hooks/use-window-shape';
import type { Song } from '@/lib/music/song';

import { useHasRoomForAids } from './aid-room';
import { ChartToolbar } from './chart-toolbar';
import { COPY_BUTTON_HEIGHT, CopyExerciseButton } from './copy-exercise-button';
import { MeasureBar } from './measure-bar';
import { SongAids } from './song-aids';
import { SongGrid } from './song-grid';
import { StartButton } from './start-button';
import { useMeasureGestures } from './use-measure-gestures';
import { useToastRoom } from './use-toast-room';

/** A narrower header has room for the composer alone. The Player names the style. */
const ROOMY_WIDTH = 600;
/** The header's margins, its four buttons and a short title. A toolbar among them scrolls in what is left. */
const HEADER_OWN_WIDTH = 2 * SPACE.md + 4 * TOUCH_SIZE + 140;

export function ChartScreen({ songId }: { songId: string }): ReactElement {
  const song = useSong(songId);
  if (song) return <SongChart key={songId} song={song} />;
  const damaged = getSongSummary(songId);
  return (
    <Screen>
      <Header title={damaged?.title ?? 'Chart'} />
      <EmptyState
        icon="document-outline"
        title={damaged ? 'This song could not be read' : 'This song is not in your library'}
        detail={damaged ? 'Its stored measures are damaged. Import it again.' : 'It may have been deleted.'}>
        <Button label="Go to the Library" look="primary" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

/** The chart's height with the Player closed. Opening the Player covers rows but resizes none. */
function useRestingHeight(): number {
  const { height, isPhoneLandscape } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  const bars = isPhoneLandscape ? TOUCH_SIZE + SPACE.xs : 2 * TOUCH_SIZE + 2 * SPACE.sm;
  return height - top - bars - DOCK.miniPlayerHeight - 2 * DOCK.gap - bottom;
}

function SongChart({ song }: { song: Song }): ReactElement {
  const { id, isExercise } = song;
  const [isSharing, setIsSharing] = useState(false);
  const { width, isPhoneLandscape } = useWindowShape();
  const { left, right } = useSafeAreaInsets();
  const toolbarWidth = width - left - right - HEADER_OWN_WIDTH;
  const restingHeight = useRestingHeight();
  const clearance = usePlayerClearance();
  const hasRoomForAids = useHasRoomForAids();
  const gestures = useMeasureGestures(song);
  const { picked } = gestures;
  // The music shows first. The controls round it follow while the screen slides in, and the band gets ready last.
  const hasControls = useIsPastFirstFrame();
  useFocusEffect(useCallback(() => (hasControls ? playerActions.prepare(id) : undefined), [id, hasControls]));
  useToastRoom();

  const details = [song.composer, feelOf(song)].filter(Boolean);
  const tools = hasControls && (picked ? <MeasureBar picked={picked} gestures={gestures} /> : <ChartToolbar song={song} gestures={gestures} />);
  return (
    <Screen isWide>
      <Header title={song.title} subtitle={width < ROOMY_WIDTH || isPhoneLandscape ? details[0] : details.join(' · ')}>
        {isPhoneLandscape && <View style={picked ? styles.measureBarInHeader : { maxWidth: toolbarWidth }}>{tools}</View>}
        {!isExercise && (
          <IconButton icon="create-outline" label="Edit" onPress={() => router.push({ pathname: '/edit', params: { id } })} />
        )}
        <IconButton icon="share-outline" label="Share" onPress={() => setIsSharing(true)} />
        <StartButton songId={id} />
      </Header>
      {!isPhoneLandscape && <View style={styles.tools}>{tools}</View>}
      <View style={[styles.stage, { marginBottom: clearance.bottom, marginRight: clearance.right }]}>
        <View style={styles.paper}>
          <SongGrid
            song={song}
            gestures={gestures}
            fitHeight={restingHeight - (isExercise ? COPY_BUTTON_HEIGHT : 0)}
            footer={isExercise ? <CopyExerciseButton exercise={song} /> : undefined}
          />
        </View>
        {hasRoomForAids && <SongAids song={song} pickedMeasure={picked?.measure} />}
      </View>
      {hasControls && <PlayerSheet songId={id} recordControl={<RecordControl songId={id} />} StopSeat={TakeDisc} />}
      <ExportSheet songId={id} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { minHeight: TOUCH_SIZE, marginTop: -SPACE.xs, marginBottom: SPACE.xs },
  measureBarInHeader: { maxWidth: '64%' },
  stage: { flex: 1 },
  paper: { flex: 1, paddingHorizontal: SPACE.sm },
});
