import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LookupScreen } from '@/features/fingerings/lookup-screen';
import type { LookupParams } from '@/features/fingerings/lookup-screen';

export default function LookupRoute(): ReactElement {
  return <LookupScreen {...useLocalSearchParams<LookupParams>()} />;
}
