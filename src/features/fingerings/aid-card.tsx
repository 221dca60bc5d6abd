import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { describeVoicing, voicingsFor } from '@/lib/music/fingering/voicings';
import type { Instrument } from '@/lib/music/fingering/voicings';
import { withMusicSigns } from '@/lib/music/pitch';
import { scaleNotes } from '@/lib/music/scales/scales';
import type { ScaleName } from '@/lib/music/scales/scales';
import type { Chord } from '@/lib/music/song';

import { chordName } from './chord-name';
import { VoicingDiagram } from './voicing-diagram';

const DIAGRAM_SIZES: Record<Instrument, { width: number; height: number }> = {
  guitar: { width: 100, height: 78 },
  ukulele: { width: 100, height: 78 },
  piano: { width: 156, height: 62 },
};
const SCALE_WIDTH = { alone: 164, beside: 116 };
const BORDER = 1;
export const AID_CARD_GAP = SPACE.sm;

export interface Aids {
  instrument: Instrument | null;
  hasScale: boolean;
  /** The words go beside the diagram, where height is scarce. */
  isLow: boolean;
}

/** The same for every card, so that the strip can scroll to one that is not yet drawn. */
export function aidCardWidth({ instrument, hasScale, isLow }: Aids): number {
  const diagram = instrument ? DIAGRAM_SIZES[instrument].width : 0;
  const stacked = Math.max(diagram, hasScale ? SCALE_WIDTH.alone : 0);
  const content = diagram && hasScale && isLow ? diagram + SCALE_WIDTH.beside : stacked;
  return content + 2 * (SPACE.xs + BORDER);
}

interface AidCardProps extends Aids {
  /** As on the chart; for a horn player that is not the chord that sounds. */
  shown: Chord;
  sounding: Chord;
  scale: ScaleName;
  isCurrent: boolean;
}

export function AidCard({ shown, sounding, scale, isCurrent, ...aids }: AidCardProps): ReactElement {
  const { instrument, hasScale, isLow } = aids;
  const colors = useColors();
  const name = chordName(shown);
  const voicing = instrument && voicingsFor(instrument, sounding)[0];
  const soundsAs = voicing && sounding.root !== shown.root && `sounds ${chordName(sounding)}`;
  const scaleName = `${withMusicSigns(shown.root)} ${scale}`;
  const notes = scaleNotes(shown.root, scale).map(withMusicSigns).join(' ');
  const isBeside = voicing && hasScale && isLow;

  const heading = (
    <Text variant="button" tone={isCurrent ? 'accent' : 'text'} textAlign="center">
      {name}
      {soundsAs && <Text variant="caption" tone="muted">{` ${soundsAs.replace(' ', '\u00a0')}`}</Text>}
    </Text>
  );
  const diagram = voicing && <VoicingDiagram voicing={voicing} {...DIAGRAM_SIZES[instrument]} />;
  const scaleLines = hasScale && (
    <>
      <Text variant="detail" fontWeight="600" textAlign="center">{scaleName}</Text>
      <Text variant="detail" tone="muted" textAlign="center">{notes}</Text>
    </>
  );
  const surface = isCurrent
    ? { backgroundColor: colors.wash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  const spoken = [name, soundsAs, voicing && describeVoicing(voicing), hasScale && `${scaleName}: ${notes}`];
  const { root, quality, bass } = sounding;

  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      accessibilityHint="Opens Chord lookup"
      isOn={isCurrent}
      style={[styles.card, surface, { width: aidCardWidth(aids) }, isBeside ? styles.beside : null]}
      onPress={() => router.push({ pathname: '/lookup', params: { root, quality, ...(bass && { bass }) } })}>
      {isBeside ? (
        <>
          {diagram}
          <View style={styles.words}>{heading}{scaleLines}</View>
        </>
      ) : (
        <>{heading}{diagram}{scaleLines}</>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginRight: AID_CARD_GAP,
    padding: SPACE.xs,
    borderWidth: BORDER,
    borderRadius: RADIUS.input,
  },
  beside: { flexDirection: 'row' },
  words: { flex: 1 },
});
