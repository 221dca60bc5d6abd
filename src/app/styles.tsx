import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSong } from '@/features/songs/store';
import { StylesScreen } from '@/features/sounds/styles-screen';

export default function StylesRoute(): ReactElement {
  const song = useSong(useLocalSearchParams<{ songId?: string }>().songId ?? '');
  return song ? <StylesScreen song={song} /> : <Redirect href="/" />;
}
