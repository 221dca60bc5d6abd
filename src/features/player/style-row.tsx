import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/notices';
import { ActionRow } from '@/components/ui/setting-row';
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
          <ActionRow
            label="Style"
            value={style.name}
            endIcon="chevron-forward"
            onPress={() => router.push({ pathname: '/styles', params: { songId: song.id } })}
          />
        </Card>
        <Button
          label="Sounds"
          icon="musical-notes"
          onPress={() => router.push({ pathname: '/sounds', params: { styleId: style.id, songId: song.id } })}
        />
      </XStack>
    </>
  );
}
