import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Header } from '@/components/ui/screen';

/** A tab's title and buttons. Settings keeps its place at the end on every tab. */
export function LibraryHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Header isRoot title={title}>
      {children}
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
    </Header>
  );
}
