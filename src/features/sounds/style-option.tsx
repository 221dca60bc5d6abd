import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import { OptionCard } from '@/components/ui/option-card';
import { SPACE } from '@/constants/metrics';
import { useBandSetup } from '@/features/style-prefs/store';
import { customisedParts } from '@/features/style-prefs/style-pref';
import { findSound } from '@/lib/band/sounds';
import type { Style } from '@/lib/band/styles';

import { ChoiceMark } from './choice-mark';
import { InstrumentIcon } from './instrument-icon';

interface StyleOptionProps {
  style: Style;
  songId: string;
  isOn: boolean;
  onChoose: () => void;
}

export function StyleOption({ style, songId, isOn, onChoose }: StyleOptionProps): ReactElement {
  const setup = useBandSetup(style.id);
  const lead = findSound(setup.parts.chords.soundId ?? '') ?? null;
  return (
    <XStack flexGrow={1} alignItems="center" gap={SPACE.xs}>
      <YStack flex={1} alignSelf="stretch">
        <OptionCard
          title={style.name}
          description={style.description}
          icon={(tone) => <InstrumentIcon sound={lead} tone={tone} />}
          badge={customisedParts(style, setup).length > 0 ? 'Yours' : undefined}
          isOn={isOn}
          trailing={<ChoiceMark isOn={isOn} />}
          onPress={onChoose}
        />
      </YStack>
      <IconButton
        icon="options-outline"
        look={isOn ? 'wash' : 'bare'}
        label={`Sounds for ${style.name}`}
        onPress={() => router.push({ pathname: '/sounds', params: { styleId: style.id, songId } })}
      />
    </XStack>
  );
}
