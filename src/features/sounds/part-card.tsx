import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Badge, IconDisc } from '@/components/ui/option-card';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/metrics';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { customisedParts, withPart } from '@/features/style-prefs/style-pref';
import { useColors } from '@/hooks/use-colors';
import { soundOf } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';

import { FineTune } from './fine-tune';
import { InstrumentIcon } from './instrument-icon';
import { isKitLevelledOff } from './kit-levels';
import type { BandEditor } from './use-band-editor';

interface PartCardProps {
  part: Part;
  editor: BandEditor;
  /** A change to this part is on its way to the speaker. */
  isPending: boolean;
  /** The practice has silenced it, which would otherwise look like a fault here. */
  isMuted: boolean;
  onOpenSounds: () => void;
}

export function PartCard({ part, editor, isPending, isMuted, onOpenSounds }: PartCardProps): ReactElement {
  const { setup, style } = editor;
  const { soundId, volume } = setup.parts[part];
  const sound = soundId === null ? null : soundOf(soundId);
  const name = PART_NAMES[part];
  const colors = useColors();
  const [isTuning, setIsTuning] = useState(false);
  const isYours = customisedParts(style, setup).includes(part);
  const isLevelledOff = isKitLevelledOff(part, setup);
  const status = isPending ? 'changing…' : isMuted ? 'muted in this song' : isLevelledOff && 'level 0 in Fine-tune';

  return (
    <Card paddingBottom={sound ? 0 : SPACE.md}>
      <Touchable
        label={`${name}: ${sound?.name ?? 'Off'}`}
        accessibilityHint={[isYours && 'Yours', status, 'Choose a sound'].filter(Boolean).join(', ')}
        onPress={onOpenSounds}
        style={styles.row}>
        <IconDisc isOn={sound !== null} icon={(tone) => <InstrumentIcon sound={sound} tone={tone} />} />
        <YStack flex={1}>
          <XStack alignItems="center" gap={SPACE.sm}>
            <Text variant="detail" tone="muted" numberOfLines={1} flexShrink={1}>
              {[name, status || (!sound && !isYours && 'a second chord instrument')].filter(Boolean).join(' · ')}
            </Text>
            {isYours && <Badge text="Yours" />}
          </XStack>
          <Text variant="title">{sound?.name ?? 'Off'}</Text>
        </YStack>
        {isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name="chevron-forward" tone="muted" />}
      </Touchable>
      {sound && (
        <XStack alignItems="center">
          <Icon name={volume === 0 || isMuted || isLevelledOff ? 'volume-mute' : 'volume-medium'} tone="muted" size="small" />
          <Slider
            label={`${name} volume`}
            value={volume}
            onChange={(value) => editor.slide(withPart(setup, part, { volume: value }))}
          />
          <Text variant="detail" tone="muted" isTabular width={30} aria-hidden>{volume}</Text>
          <Touchable label={`Fine-tune ${name.toLowerCase()}`} aria-expanded={isTuning} onPress={() => setIsTuning(!isTuning)} style={styles.toggle}>
            <Text variant="button" tone="accent">Fine-tune</Text>
            <Icon name={isTuning ? 'chevron-up' : 'chevron-down'} tone="accent" size="small" />
          </Touchable>
        </XStack>
      )}
      {sound && isTuning && <FineTune part={part} editor={editor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
