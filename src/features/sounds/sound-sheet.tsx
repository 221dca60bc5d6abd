import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { GroupTitle } from '@/components/ui/card';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/metrics';
import { useIsChangePending } from '@/features/player/store';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { withPart } from '@/features/style-prefs/style-pref';
import { useWindowShape } from '@/hooks/use-window-shape';
import { SOUNDS } from '@/lib/band/sounds';
import type { Part, Sound } from '@/lib/band/sounds';

import { ChoiceMark } from './choice-mark';
import { InstrumentIcon } from './instrument-icon';
import { isKitLevelledOff } from './kit-levels';
import { OptionList } from './option-list';
import type { ListItem } from './option-list';
import type { BandEditor } from './use-band-editor';

/** A shorter list fits on the screen and needs no way to jump. */
const FAMILIES_WORTH_AN_INDEX = 4;
const OFF = 'Off';

interface SoundSheetProps {
  part: Part;
  editor: BandEditor;
  /** The band is playing without this part, so a new sound would not be heard. */
  isUnheard: boolean;
  onClose: () => void;
}

/** A part's sounds by family. It opens at the current one and stays open, so that several can be tried. */
export function SoundSheet({ part, editor, isUnheard, onClose }: SoundSheetProps): ReactElement {
  const { style, setup } = editor;
  const { soundId, volume } = setup.parts[part];
  const sounds = SOUNDS.filter((sound) => sound.parts.includes(part));
  const families = [...new Set(sounds.map((sound) => sound.family))];
  const isPending = useIsChangePending();
  const { isPhoneLandscape } = useWindowShape();
  const hint = isUnheard ? 'Muted in this song: pause the band to hear it'
    : volume === 0 ? 'Its volume is 0: turn it up to hear it'
      : isKitLevelledOff(part, setup) ? 'Its level is 0: turn it up under Fine-tune'
        : `Tap one to hear it in ${style.name}`;

  function option(sound: Sound | null): ListItem {
    const id = sound?.id ?? null;
    const content = (
      <OptionCard
        title={sound?.name ?? OFF}
        description={sound?.description ?? 'No second chord instrument'}
        icon={(tone) => <InstrumentIcon sound={sound} tone={tone} />}
        badge={id === style.defaultSounds[part] ? 'Default' : undefined}
        isOn={id === soundId}
        trailing={<ChoiceMark isOn={id === soundId} isPending={isPending} />}
        onPress={() => editor.choose(withPart(setup, part, { soundId: id }))}
      />
    );
    return { key: id ?? OFF, content };
  }

  const items = families.flatMap((family): ListItem[] => [
    {
      key: family,
      content: <YStack paddingTop={SPACE.sm}><GroupTitle>{family}</GroupTitle></YStack>,
      isWide: true,
      hasChip: families.length >= FAMILIES_WORTH_AN_INDEX,
    },
    ...sounds.filter((sound) => sound.family === family).map(option),
  ]);

  return (
    <Sheet
      isOpen
      isFull
      title={`${PART_NAMES[part]} sound`}
      subtitle={hint}
      onClose={onClose}
      footer={!isPhoneLandscape && <Button label="Done" look="primary" grows onPress={onClose} />}>
      <OptionList items={part === 'layer' ? [option(null), ...items] : items} currentKey={soundId ?? OFF} />
    </Sheet>
  );
}
