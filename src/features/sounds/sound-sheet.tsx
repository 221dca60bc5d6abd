import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { GroupTitle } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/metrics';
import { useIsChangePending } from '@/features/player/store';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { withPart } from '@/features/style-prefs/style-pref';
import { useColors } from '@/hooks/use-colors';
import { SOUNDS, findSound } from '@/lib/band/sounds';
import type { Part, Sound, SoundFamily } from '@/lib/band/sounds';

import { InstrumentIcon } from './instrument-icon';
import type { BandEditor } from './use-band-editor';

/** A shorter list fits on the screen and needs no way to jump. */
const FAMILIES_WORTH_AN_INDEX = 4;

interface SoundSheetProps {
  part: Part;
  editor: BandEditor;
  onClose: () => void;
}

/** A part's sounds by family. It opens at the current one and stays open, so that several can be tried. */
export function SoundSheet({ part, editor, onClose }: SoundSheetProps): ReactElement {
  const { style, setup } = editor;
  const { soundId } = setup.parts[part];
  const sounds = SOUNDS.filter((sound) => sound.parts.includes(part));
  const families = [...new Set(sounds.map((sound) => sound.family))];
  const currentFamily = findSound(soundId ?? '')?.family;
  const isPending = useIsChangePending();
  const { accent } = useColors();
  const list = useRef<ScrollView>(null);
  const familyTops = useRef(new Map<SoundFamily, number>());

  function placeFamily(family: SoundFamily, y: number): void {
    if (family === currentFamily && !familyTops.current.has(family)) list.current?.scrollTo({ y, animated: false });
    familyTops.current.set(family, y);
  }

  function option(sound: Sound | null): ReactElement {
    const id = sound?.id ?? null;
    return (
      <OptionCard
        key={id}
        title={sound?.name ?? 'Off'}
        description={sound?.description ?? 'No second chord instrument'}
        icon={(tone) => <InstrumentIcon sound={sound} tone={tone} />}
        badge={id === style.defaultSounds[part] ? 'Default' : undefined}
        isOn={id === soundId}
        trailing={id === soundId && isPending ? <ActivityIndicator aria-label="Changing" color={accent} /> : undefined}
        onPress={() => editor.choose(withPart(setup, part, { soundId: id }))}
      />
    );
  }

  return (
    <Sheet
      isOpen
      isFull
      title={`${PART_NAMES[part]} sound`}
      subtitle={`Tap one to hear it in ${style.name}`}
      onClose={onClose}
      footer={<Button label="Done" look="primary" grows onPress={onClose} />}>
      {families.length >= FAMILIES_WORTH_AN_INDEX && (
        <ChipRow gutter={SPACE.lg}>
          {families.map((family) => (
            <Chip key={family} label={`Show ${family}`} text={family} onPress={() => list.current?.scrollTo({ y: familyTops.current.get(family) })} />
          ))}
        </ChipRow>
      )}
      <ScrollView ref={list} contentContainerStyle={styles.list}>
        {part === 'layer' && option(null)}
        {families.map((family) => (
          <View key={family} style={styles.family} onLayout={({ nativeEvent }) => placeFamily(family, nativeEvent.layout.y)}>
            <GroupTitle>{family}</GroupTitle>
            {sounds.filter((sound) => sound.family === family).map(option)}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, gap: SPACE.sm },
  family: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
