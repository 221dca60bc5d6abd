import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notices';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/metrics';
import type { Song } from '@/lib/music/song';

import { useSongSettings } from './use-song-settings';

export function StyleRow({ song }: { song: Song }): ReactElement {
  const { style, lockedStyle } = useSongSettings(song);
  return (
    <>
      {lockedStyle && (
        <Banner kind="warning" title={`${lockedStyle.name} is locked`} detail={`The band plays ${style.name} instead.`} />
      )}
      <XStack alignItems="center" gap={SPACE.sm}>
        <Card flex={1} paddingVertical={0} paddingLeft={SPACE.lg}>
          <Touchable label={`Style: ${style.name}`} onPress={() => router.push({ pathname: '/styles', params: { songId: song.id } })}>
            <XStack alignItems="center" paddingVertical={SPACE.sm}>
              <YStack flex={1} alignItems="flex-start">
                <Text variant="caption" tone="muted">Style</Text>
                <Text variant="row" numberOfLines={1}>{style.name}</Text>
              </YStack>
              <Icon name="chevron-forward" tone="muted" size="small" />
            </XStack>
          </Touchable>
        </Card>
        <Button
          label="Sounds"
          icon="options-outline"
          onPress={() => router.push({ pathname: '/sounds', params: { styleId: style.id, songId: song.id } })}
        />
      </XStack>
    </>
  );
}
