import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Header, Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { DockedBody } from '@/features/dock/dock';
import { usePreference } from '@/features/preferences/store';
import { useWindowShape } from '@/hooks/use-window-shape';
import { isQualityId } from '@/lib/music/chord-table';
import { INSTRUMENTS, voicingsFor } from '@/lib/music/fingering/voicings';
import type { Instrument } from '@/lib/music/fingering/voicings';
import { isNoteName } from '@/lib/music/pitch';
import type { Chord } from '@/lib/music/song';

import { chordName } from './chord-name';
import { ChordPicker } from './chord-picker';
import { VoicingCarousel } from './voicing-carousel';

const INSTRUMENT_OPTIONS = INSTRUMENTS.map((value) => ({ value, label: value[0].toUpperCase() + value.slice(1) }));
const DIAGRAM_HEIGHT = { short: 132, tall: 190 };

const LEGENDS: Record<Instrument, string> = {
  guitar: 'Tuned E A D G B E · 1 is the index finger',
  ukulele: 'Tuned G C E A · 1 is the index finger',
  piano: 'Right hand solid, left hand hollow · 1 is the thumb',
};

/** They come from an address, so any of them may be nonsense. */
export type LookupParams = Partial<Record<'root' | 'quality' | 'bass' | 'instrument', string>>;

function chordOf({ root = '', quality = '', bass = '' }: LookupParams): Chord {
  return {
    root: isNoteName(root) ? root : 'C',
    quality: isQualityId(quality) ? quality : '',
    bass: isNoteName(bass) ? bass : null,
  };
}

export function LookupScreen(params: LookupParams): ReactElement {
  const { isPhoneLandscape, isShort } = useWindowShape();
  const wanted = usePreference('diagramMode');
  const isForHorn = usePreference('globalTransposition') !== 'C';
  const [chord, setChord] = useState(chordOf(params));
  const [instrument, setInstrument] = useState(INSTRUMENTS.find((one) => one === (params.instrument ?? wanted)) ?? 'guitar');

  const name = chordName(chord);
  const diagrams = (
    <>
      <YStack paddingHorizontal={SPACE.lg} paddingBottom={SPACE.sm}>
        <Segments label="Instrument" options={INSTRUMENT_OPTIONS} value={instrument} onChange={setInstrument} />
      </YStack>
      <VoicingCarousel
        key={`${instrument} ${name}`}
        name={name}
        voicings={voicingsFor(instrument, chord)}
        diagramHeight={isShort ? DIAGRAM_HEIGHT.short : DIAGRAM_HEIGHT.tall}
      />
    </>
  );
  const picker = (
    <DockedBody>
      <ChordPicker chord={chord} onChange={setChord} />
      <Text variant="detail" tone="muted" textAlign="center">{LEGENDS[instrument]}</Text>
    </DockedBody>
  );

  return (
    <Screen>
      <Header title="Chord lookup" subtitle={isForHorn ? 'At concert pitch, as the band plays it' : undefined} />
      {isPhoneLandscape ? (
        <XStack flex={1}>
          <YStack flex={1}><ScrollView>{diagrams}</ScrollView></YStack>
          <YStack flex={1} position="relative">{picker}</YStack>
        </XStack>
      ) : (
        <>
          {diagrams}
          {picker}
        </>
      )}
    </Screen>
  );
}
