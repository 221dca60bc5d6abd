import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Slider } from '@/components/ui/slider';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { MAX_TEMPO, MIN_TEMPO } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';

import { playerActions } from './store';
import { tappedTempo, withTap } from './tap-tempo';
import { useTempo } from './use-song-settings';

export function TempoCard({ song }: { song: Song }): ReactElement {
  const tempo = useTempo(song);
  const tapsMs = useRef<number[]>([]);
  const setTempo = (wanted: number): void => playerActions.setTempo(song.id, wanted);

  /** Timed by the touch itself, since the redraw after one tap can hold up the next. */
  function tap({ timeStamp }: GestureResponderEvent): void {
    tapsMs.current = withTap(tapsMs.current, timeStamp);
    const tapped = tappedTempo(tapsMs.current);
    if (tapped !== null) setTempo(tapped);
  }

  return (
    <Card paddingTop={SPACE.sm} paddingBottom={0} paddingHorizontal={SPACE.lg}>
      <XStack alignItems="center" gap={SPACE.xs}>
        <Text flex={1} numberOfLines={1}>Tempo</Text>
        <Button label="Tap the tempo" text="Tap" onPress={tap} />
        <Stepper label="tempo" value={tempo} min={MIN_TEMPO} max={MAX_TEMPO} onChange={setTempo} />
      </XStack>
      <XStack alignItems="center" gap={SPACE.xs}>
        <Slider label="Tempo" value={tempo} valueText={`${tempo} BPM`} min={MIN_TEMPO} max={MAX_TEMPO} onChange={setTempo} />
        <IconButton
          icon="arrow-undo-outline"
          look="bare"
          label={`Back to the song’s tempo, ${song.tempo}`}
          isDisabled={tempo === song.tempo}
          onPress={() => setTempo(song.tempo)}
        />
      </XStack>
    </Card>
  );
}
