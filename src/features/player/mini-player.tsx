import { router } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/floating-bar';
import { Touchable } from '@/components/ui/touchable';
import { DOCK, SPACE } from '@/constants/metrics';
import { useSong } from '@/features/songs/store';
import { useStore } from '@/lib/state/store';

import { PassProgress, Readout } from './readout';
import { transport } from './store';
import { PlayButton, StopButton } from './transport';

/** The band away from its chart. Draws nothing when stopped. */
export function MiniPlayer({ StopSeat }: { StopSeat: ComponentType<PropsWithChildren> }): ReactElement | null {
  const song = useSong(useStore(transport, (now) => now?.songId ?? ''));
  if (!song) return null;
  return (
    <FloatingBar style={styles.bar}>
      <Touchable
        label={`Show the chart of ${song.title}`}
        onPress={() => router.navigate({ pathname: '/song/[id]', params: { id: song.id } })}
        style={styles.readout}>
        <Readout song={song} showsTitle />
      </Touchable>
      <StopSeat><StopButton songId={song.id} look="bare" /></StopSeat>
      <PlayButton songId={song.id} />
      <PassProgress songId={song.id} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { height: DOCK.miniPlayerHeight, paddingHorizontal: SPACE.sm },
  readout: { flex: 1 },
});
