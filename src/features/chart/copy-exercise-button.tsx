import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { showError, showToast } from '@/components/ui/toast';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { saveSong } from '@/features/songs/store';
import type { Song } from '@/lib/music/song';

export const COPY_BUTTON_HEIGHT = TOUCH_SIZE + SPACE.lg;

export function CopyExerciseButton({ exercise }: { exercise: Song }): ReactElement {
  const [isCopying, setIsCopying] = useState(false);
  const copy = () => {
    setIsCopying(true);
    saveSong(exercise)
      .then(({ id }) => {
        showToast('Copied to your songs');
        router.replace({ pathname: '/song/[id]', params: { id } });
      })
      .catch(showError)
      .finally(() => setIsCopying(false));
  };
  return (
    <XStack justifyContent="center" paddingTop={SPACE.lg}>
      <Button label="Copy to my songs" icon="copy-outline" isBusy={isCopying} onPress={copy} />
    </XStack>
  );
}
