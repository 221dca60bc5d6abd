import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TOUCH_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useStore } from '@/lib/state/store';

import { playerActions, transport, usePlayerStatus } from './store';

const LARGE_SIZE = 62;

export function PlayButton({ songId, isLarge }: { songId: string; isLarge?: boolean }): ReactElement {
  const colors = useColors();
  const isPlaying = usePlayerStatus(songId) === 'playing';
  const size = isLarge ? LARGE_SIZE : TOUCH_SIZE;
  return (
    <Touchable label={isPlaying ? 'Pause' : 'Play'} onPress={() => (isPlaying ? playerActions.pause() : playerActions.play(songId))}>
      <LinearGradient
        colors={[colors.accentBright, colors.accent]}
        style={[styles.disc, { width: size, height: size }, !isPlaying && styles.triangle]}>
        <Icon name={isPlaying ? 'pause' : 'play'} tone="onAccent" size={isLarge ? 'large' : 'normal'} />
      </LinearGradient>
    </Touchable>
  );
}

/** It also stops another song that is still sounding. */
export function StopButton({ songId, look }: { songId: string; look: 'bare' | 'inset' }): ReactElement {
  const isStopped = useStore(transport, (now) => now?.songId !== songId && now?.status !== 'playing');
  return <IconButton icon="stop" label="Stop" look={look} tone="text" isDisabled={isStopped} onPress={playerActions.stop} />;
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  /** A triangle looks centred a little to the right. */
  triangle: { paddingLeft: 3 },
});
