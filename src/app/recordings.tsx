import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordingsScreen } from '@/features/recordings/recordings-screen';

export default function RecordingsRoute(): ReactElement {
  return <RecordingsScreen songId={useLocalSearchParams<{ songId?: string }>().songId} />;
}
