import { useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { GroupTitle } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import type { SongSummary } from '@/features/songs/store';
import { EXERCISES } from '@/lib/music/exercises/exercises';

import { LibraryHeader } from './library-header';
import { LibraryList } from './library-list';
import { SongActionsSheet } from './song-actions-sheet';
import { SongRow } from './song-row';

export function ExercisesScreen(): ReactElement {
  const [actedOn, setActedOn] = useState<SongSummary | null>(null);
  return (
    <Screen>
      <LibraryHeader title="Exercises" />
      <LibraryList
        data={EXERCISES}
        renderItem={({ item, index }) => (
          <>
            {item.level !== EXERCISES[index - 1]?.level && (
              <YStack padding={SPACE.xs} paddingTop={index === 0 ? SPACE.xs : SPACE.lg}>
                <GroupTitle>{item.level}</GroupTitle>
              </YStack>
            )}
            <SongRow song={item} number={index + 1} onMore={setActedOn} />
          </>
        )}
      />
      <SongActionsSheet song={actedOn} onClose={() => setActedOn(null)} />
    </Screen>
  );
}
