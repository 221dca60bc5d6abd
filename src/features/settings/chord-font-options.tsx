import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { GroupTitle } from '@/components/ui/card';
import { OptionCard } from '@/components/ui/option-card';
import { SPACE, TYPE } from '@/constants/metrics';
import { ChordSymbol } from '@/features/measure-grid/chord-symbol';
import { setPreferences, usePreference } from '@/features/preferences/store';

const FONTS = [
  { font: 'handwritten', title: 'Handwritten', description: 'As in a fake book', icon: 'brush-outline' },
  { font: 'clean', title: 'Clean', description: 'Plain and narrow', icon: 'text-outline' },
] as const;

const SAMPLES = [
  { root: 'Bb', quality: '-7', bass: null, noChord: false },
  { root: 'Eb', quality: '7', bass: null, noChord: false },
] as const;

export function ChordFontOptions(): ReactElement {
  const chosen = usePreference('chordFont');
  return (
    <YStack gap={SPACE.sm}>
      <GroupTitle>Chord font</GroupTitle>
      <YStack role="radiogroup" aria-label="Chord font" gap={SPACE.sm}>
        {FONTS.map(({ font, ...card }) => (
          <OptionCard
            key={font}
            {...card}
            isOn={font === chosen}
            onPress={() => setPreferences({ chordFont: font })}
            trailing={
              <XStack gap={SPACE.sm} aria-hidden>
                {SAMPLES.map((slot) => <ChordSymbol key={slot.root} slot={slot} font={font} size={TYPE.page.fontSize} />)}
              </XStack>
            }
          />
        ))}
      </YStack>
    </YStack>
  );
}
