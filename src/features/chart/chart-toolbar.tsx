import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/metrics';
import { sheetStop } from '@/features/player/sheet-layout';
import { useSoundingTransposition } from '@/features/player/store';
import { setPreferences, usePreference } from '@/features/preferences/store';
import { keyLabel, transposeKey } from '@/lib/music/key';
import { mod12, withMusicSigns } from '@/lib/music/pitch';
import { keyOf } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';
import { HORN_SEMITONES } from '@/lib/music/transpose';

import { useHasRoomForAids } from './aid-room';
import { TransposeSheet } from './transpose-sheet';
import type { MeasureGestures } from './use-measure-gestures';

const DIAGRAM_MODES = [
  { value: 'off', label: 'Off' },
  { value: 'guitar', label: 'Guitar' },
  { value: 'ukulele', label: 'Ukulele' },
  { value: 'piano', label: 'Piano' },
] as const;

export function ChartToolbar({ song, gestures }: { song: Song; gestures: MeasureGestures }): ReactElement {
  const [sheet, setSheet] = useState<'transpose' | 'diagrams' | null>(null);
  const close = () => setSheet(null);
  const horn = usePreference('globalTransposition');
  const numberNotation = usePreference('numberNotation');
  const diagramMode = usePreference('diagramMode');
  const showScales = usePreference('showScales');
  const transposition = useSoundingTransposition(song.id);
  const shownKey = keyLabel(transposeKey(keyOf(song), transposition + HORN_SEMITONES[horn]));
  const keyText = `Key ${shownKey}${horn === 'C' ? '' : ` · ${withMusicSigns(horn)} part`}`;
  const diagrams = DIAGRAM_MODES.find(({ value }) => value === diagramMode)?.label;
  const { loop } = gestures;
  const loopText = loop && (loop.start === loop.end ? `${loop.start + 1}` : `${loop.start + 1}–${loop.end + 1}`);
  const hasRoomForAids = useHasRoomForAids();
  const setAids = (change: Parameters<typeof setPreferences>[0]) => {
    setPreferences(change);
    if (!hasRoomForAids) sheetStop.set('docked');
  };

  return (
    <>
      <ChipRow gutter={SPACE.md}>
        <Chip
          label={`Transpose: ${keyText}`}
          text={keyText}
          icon="swap-vertical"
          isOn={horn !== 'C' || mod12(transposition) !== 0}
          onPress={() => setSheet('transpose')}
        />
        {loopText && (
          <Chip label={`Clear loop ${loopText}`} text={`Loop ${loopText}`} icon="close" isOn onPress={gestures.clearLoop} />
        )}
        <Chip
          label="Number notation"
          text="123"
          role="switch"
          isOn={numberNotation}
          onPress={() => setPreferences({ numberNotation: !numberNotation })}
        />
        <Chip
          label={`Diagrams: ${diagrams}`}
          text={diagramMode === 'off' ? 'Diagrams' : diagrams}
          isOn={diagramMode !== 'off'}
          onPress={() => setSheet('diagrams')}
        />
        <Chip label="Scales" role="switch" isOn={showScales} onPress={() => setAids({ showScales: !showScales })} />
        <Chip
          label="Recordings"
          icon="mic-outline"
          onPress={() => router.push({ pathname: '/recordings', params: { songId: song.id } })}
        />
      </ChipRow>
      <TransposeSheet song={song} isOpen={sheet === 'transpose'} onClose={close} />
      <Sheet isOpen={sheet === 'diagrams'} title="Chord diagrams" subtitle="Tap a chord for more voicings" onClose={close}>
        <Segments
          label="Chord diagrams"
          options={DIAGRAM_MODES}
          value={diagramMode}
          onChange={(mode) => {
            setAids({ diagramMode: mode });
            close();
          }}
        />
      </Sheet>
    </>
  );
}
