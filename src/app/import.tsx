import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/features/import/import-screen';

export default function ImportRoute(): ReactElement {
  const { playlistId } = useLocalSearchParams<{ playlistId?: string }>();
  return <ImportScreen playlistId={playlistId} />;
}
