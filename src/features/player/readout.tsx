import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useHornSemitones } from '@/features/preferences/store';
import { getSongSummary } from '@/features/songs/store';
import { useColors } from '@/hooks/use-colors';
import { keyLabel, transposeKey } from '@/lib/music/key';
import type { PlayedBar } from '@/lib/music/played-bar';
import { keyOf } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';
import { useStore } from '@/lib/state/store';

import { playhead, transport, useSoundingTransposition } from './store';
import { useSongSettings, useTempo } from './use-song-settings';

/** Two lines have to fit the bar's fixed height. */
const LARGEST_SCALE = 1.2;

function passText(bar: PlayedBar | undefined, repeats: number): string {
  if (!bar) return repeats === 1 ? '1 pass' : `${repeats} passes`;
  return bar.kind === 'count-in' ? 'Count-in' : `Pass ${bar.pass + 1}/${bar.passCount}`;
}

interface ReadoutProps {
  song: Song;
  /** Away from the chart, the song has to be named. */
  showsTitle?: boolean;
}

/** Key, tempo and pass. Keys are given as the user's horn reads them. */
export function Readout({ song, showsTitle }: ReadoutProps): ReactElement {
  const colors = useColors();
  const { practice, style, lockedStyle, loop } = useSongSettings(song);
  const hornSemitones = useHornSemitones();
  const key = keyLabel(transposeKey(keyOf(song), useSoundingTransposition(song.id) + hornSemitones));
  const pass = useStore(playhead, (now) => passText(now?.songId === song.id ? now.bar : undefined, practice.repeats));
  const nextKey = useStore(playhead, (now) => (
    now?.songId === song.id && now.nextKey ? keyLabel(transposeKey(now.nextKey, hornSemitones)) : null
  ));
  const progress = `${useTempo(song)} BPM · ${pass}`;
  const loopText = loop && (loop.start === loop.end ? `Loop ${loop.start + 1}` : `Loop ${loop.start + 1}–${loop.end + 1}`);
  const settings = lockedStyle ? [`Plays as ${style.name}`, loopText] : [loopText, style.name];
  const otherTitle = useStore(transport, (now) => (
    now?.status === 'playing' && now.songId !== song.id ? getSongSummary(now.songId)?.title : undefined
  ));
  const detail = otherTitle ? `Playing: ${otherTitle}` : settings.filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors.wash }]}>
        <Text testID="player-key" variant={key.length > 2 ? 'button' : 'title'} tone="accent" maxFontSizeMultiplier={1}>
          {key}
        </Text>
      </View>
      <View style={styles.lines}>
        <Text variant="row" textAlign="left" isTabular numberOfLines={1} maxFontSizeMultiplier={LARGEST_SCALE}>
          {showsTitle ? song.title : progress}
        </Text>
        {nextKey && !showsTitle ? (
          <View style={[styles.notice, { backgroundColor: colors.accent }]}>
            <Text role="status" variant="button" tone="onAccent" maxFontSizeMultiplier={LARGEST_SCALE}>
              Next key: {nextKey}
            </Text>
          </View>
        ) : (
          <View style={styles.detail}>
            {lockedStyle && !showsTitle && !otherTitle && <Icon name="lock-closed" tone="gold" size="small" />}
            <Text variant="detail" tone="muted" isTabular numberOfLines={1} flexShrink={1} maxFontSizeMultiplier={LARGEST_SCALE}>
              {showsTitle ? progress : detail}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** How far through the pass the band is. */
export function PassProgress({ songId }: { songId: string }): ReactElement {
  const colors = useColors();
  const share = useStore(playhead, (now) => (
    now?.songId === songId && now.bar.kind !== 'count-in' ? (now.bar.barInPass + 1) / now.bar.barsInPass : 0
  ));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  disc: { width: 42, height: 42, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1 },
  detail: { minHeight: 19, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  notice: { alignSelf: 'flex-start', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
  track: { position: 'absolute', left: RADIUS.sheet, right: RADIUS.sheet, bottom: 1, pointerEvents: 'none' },
  fill: { height: 2, borderRadius: RADIUS.pill },
});
