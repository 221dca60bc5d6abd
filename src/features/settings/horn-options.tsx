import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { GroupTitle } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { setPreferences, usePreference } from '@/features/preferences/store';
import { withMusicSigns } from '@/lib/music/pitch';
import { HORNS } from '@/lib/music/transpose';
import type { Horn } from '@/lib/music/transpose';

const OPTIONS = HORNS.map((horn) => ({ value: horn, label: horn === 'C' ? 'Concert' : withMusicSigns(horn) }));

const READERS: Record<Horn, string> = {
  C: 'piano, guitar, bass, flute and voice',
  Eb: 'alto and baritone sax',
  Bb: 'trumpet, clarinet, and tenor and soprano sax',
  F: 'French horn and English horn',
  G: 'alto flute',
};

export function HornOptions(): ReactElement {
  const horn = usePreference('globalTransposition');
  return (
    <YStack gap={SPACE.sm}>
      <GroupTitle>Global transposition</GroupTitle>
      <Segments
        label="Global transposition"
        options={OPTIONS}
        value={horn}
        onChange={(globalTransposition) => setPreferences({ globalTransposition })}
      />
      <Text variant="detail" tone="muted" paddingHorizontal={SPACE.xs}>
        {`Charts are written for ${READERS[horn]}. The band always plays at concert pitch.`}
      </Text>
    </YStack>
  );
}
