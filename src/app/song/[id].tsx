import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChartScreen } from '@/features/chart/chart-screen';

export default function SongRoute(): ReactElement {
  return <ChartScreen songId={useLocalSearchParams<{ id: string }>().id} />;
}
