import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/notices';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';

import { cancelExport } from './export-job';

/** A bar and its Cancel button, to be set in a row. */
export function ExportProgress({ label, percent }: { label: string; percent: number }): ReactElement {
  // A phone that locks its screen suspends the app, and the export with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <YStack flex={1} justifyContent="center" gap={SPACE.xs} paddingHorizontal={SPACE.xs}>
        <Text variant="detail" isTabular>{`Making the ${label} file: ${percent}%`}</Text>
        <ProgressBar label={`Making the ${label} file`} fraction={percent / 100} />
      </YStack>
      <Button label="Cancel" onPress={cancelExport} />
    </>
  );
}
