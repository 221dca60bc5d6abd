import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notices';
import { Screen, ScrollBody } from '@/components/ui/screen';

import { Providers } from './providers';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Providers>
      <Screen>
        <ScrollBody>
          <EmptyState icon="bug-outline" title="Something went wrong" detail={`${error.message}\n\nYour saved songs are safe.`}>
            <Button label="Try again" look="primary" onPress={retry} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    </Providers>
  );
}
