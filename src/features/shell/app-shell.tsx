import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/button';
import { DialogLayer } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/notices';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { ToastLayer, showError } from '@/components/ui/toast';
import { flushRecords, writeFailure } from '@/lib/state/record-store';

import { Providers } from './providers';
import { ScreenStack } from './screen-stack';
import { startUp } from './start-up';

void preventAutoHideAsync();

/** The router runs a screen's modules at its first visit. The Chart's are run earlier, while the Library is being read. */
const CHART_PRELOAD_DELAY_MS = 200;
// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the web bundle.
const preloadChart = (): void => require('@/features/chart/chart-screen');

export function AppShell(): ReactElement | null {
  const [problems, setProblems] = useState<string[] | null>(null);
  const load = (): void => void startUp().then(setProblems).then(hideAsync);
  useEffect(load, []);
  useEffect(() => writeFailure.subscribe(() => showError(writeFailure.get())), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushRecords);
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (problems === null) return;
    const timer = setTimeout(preloadChart, CHART_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [problems]);

  if (problems === null) return null;
  return (
    <Providers>
      {problems.length === 0 ? (
        <ScreenStack />
      ) : (
        <Screen>
          <ScrollBody>
            <EmptyState
              icon="warning-outline"
              title="Part of your songbook could not be read"
              detail={`${problems.join('\n')}\n\nNothing was changed, and what could not be read will not be overwritten.`}>
              <Button label="Try again" look="primary" onPress={load} />
              <Button label="Open the rest" onPress={() => setProblems([])} />
            </EmptyState>
          </ScrollBody>
        </Screen>
      )}
      <DialogLayer />
      <ToastLayer />
    </Providers>
  );
}
