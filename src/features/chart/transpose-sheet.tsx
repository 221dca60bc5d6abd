import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { GroupTitle } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { chooseKey } from '@/features/player/key-choice';
import { useTransposition } from '@/features/player/use-song-settings';
import { setPreferences, usePreference } from '@/features/preferences/store';
import { useColors } from '@/hooks/use-colors';
import { KEY_ROOTS, keyLabel, transposeKey } from '@/lib/music/key';
import { mod12, pitchClassOf, withMusicSigns } from '@/lib/music/pitch';
import { keyOf } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';
import { HORN_SEMITONES, HORNS } from '@/lib/music/transpose';

const HORN_OPTIONS = HORNS.map((horn) => ({ value: horn, label: horn === 'C' ? 'Concert' : withMusicSigns(horn) }));

interface TransposeSheetProps {
  song: Song;
  isOpen: boolean;
  onClose: () => void;
}

/** Keys are named as the user reads them, so a horn player picks the key of their own part. */
export function TransposeSheet({ song, isOpen, onClose }: TransposeSheetProps): ReactElement {
  const colors = useColors();
  const transposition = useTransposition(song.id);
  const horn = usePreference('globalTransposition');
  const keyAt = (semitones: number) => keyLabel(transposeKey(keyOf(song), semitones));
  const transposeBy = (semitones: number) => chooseKey(song.id, semitones);
  const reading = keyAt(transposition + HORN_SEMITONES[horn]);
  const subtitle = horn === 'C' ? 'Moves the chart and the band' : `You read ${reading}; the band plays ${keyAt(transposition)}`;

  return (
    <Sheet isOpen={isOpen} title="Transpose" subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup" aria-label="Key" style={styles.keys}>
        {KEY_ROOTS[song.keyMode].map((root, pitch) => {
          const semitones = mod12(pitch - pitchClassOf(song.keyRoot) - HORN_SEMITONES[horn]);
          const name = keyAt(semitones + HORN_SEMITONES[horn]);
          const isOn = semitones === mod12(transposition);
          const surface = { backgroundColor: isOn ? colors.wash : colors.card, borderColor: isOn ? colors.accent : colors.hairline };
          return (
            <Touchable
              key={root}
              role="radio"
              label={`Key of ${name}${semitones === 0 ? ', original' : ''}`}
              isOn={isOn}
              onPress={() => {
                transposeBy(semitones);
                onClose();
              }}
              style={[styles.key, surface]}>
              <Text variant="title" tone={isOn ? 'accent' : 'text'}>{name}</Text>
              {semitones === 0 && <Text variant="caption" tone={isOn ? 'accent' : 'muted'}>Original</Text>}
            </Touchable>
          );
        })}
      </View>
      <XStack gap={SPACE.sm}>
        <Button grows icon="arrow-down" label="Half step down" text="Half step" onPress={() => transposeBy(transposition - 1)} />
        <Button grows icon="arrow-up" label="Half step up" text="Half step" onPress={() => transposeBy(transposition + 1)} />
      </XStack>
      <GroupTitle>Your instrument, in every song</GroupTitle>
      <Segments
        label="Your instrument"
        options={HORN_OPTIONS}
        value={horn}
        onChange={(globalTransposition) => setPreferences({ globalTransposition })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  key: { flexBasis: '21%', flexGrow: 1, minHeight: 50, alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.input },
});
