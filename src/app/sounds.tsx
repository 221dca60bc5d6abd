import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSong } from '@/features/songs/store';
import { SoundsScreen } from '@/features/sounds/sounds-screen';

export default function SoundsRoute(): ReactElement {
  const { styleId = '', songId = '' } = useLocalSearchParams<{ styleId?: string; songId?: string }>();
  return <SoundsScreen styleId={styleId} songId={useSong(songId)?.id ?? null} />;
}
