import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/features/editor/editor-screen';

export default function EditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EditorScreen key={id} songId={id} />;
}
