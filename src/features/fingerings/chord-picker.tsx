import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { GroupTitle } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SPACE } from '@/constants/metrics';
import { QUALITIES, QUALITY_FAMILIES } from '@/lib/music/chord-table';
import { pitchClassOf, withMusicSigns } from '@/lib/music/pitch';
import type { NoteName } from '@/lib/music/pitch';
import type { Chord } from '@/lib/music/song';

const ROOT_ROWS: NoteName[][] = [['C', 'Db', 'D', 'Eb', 'E', 'F'], ['F#', 'G', 'Ab', 'A', 'Bb', 'B']];

interface ChordPickerProps {
  chord: Chord;
  /** The new chord has no slash bass. */
  onChange: (chord: Chord) => void;
}

export function ChordPicker({ chord, onChange }: ChordPickerProps): ReactElement {
  return (
    <YStack gap={SPACE.sm}>
      <YStack role="radiogroup" aria-label="Root">
        {ROOT_ROWS.map((roots) => (
          <XStack key={roots[0]} gap={SPACE.sm}>
            {roots.map((root) => {
              const isOn = pitchClassOf(root) === pitchClassOf(chord.root);
              return (
                <Chip
                  key={root}
                  role="radio"
                  label={withMusicSigns(isOn ? chord.root : root)}
                  isOn={isOn}
                  style={{ flex: 1 }}
                  onPress={() => onChange({ root, quality: chord.quality, bass: null })}
                />
              );
            })}
          </XStack>
        ))}
      </YStack>
      {QUALITY_FAMILIES.map((family) => (
        <YStack key={family} role="radiogroup" aria-label={`${family} qualities`}>
          <GroupTitle>{family[0].toUpperCase() + family.slice(1)}</GroupTitle>
          <ChipRow wraps>
            {QUALITIES.filter((quality) => quality.family === family).map(({ id, symbol }) => (
              <Chip
                key={id}
                role="radio"
                label={withMusicSigns(symbol) || 'maj'}
                isOn={id === chord.quality}
                onPress={() => onChange({ root: chord.root, quality: id, bass: null })}
              />
            ))}
          </ChipRow>
        </YStack>
      ))}
    </YStack>
  );
}
