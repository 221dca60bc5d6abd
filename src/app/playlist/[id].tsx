import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaylistScreen } from '@/features/library/playlist-screen';

export default function PlaylistRoute(): ReactElement {
  return <PlaylistScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
