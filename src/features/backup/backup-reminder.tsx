import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { snoozeReminder, useIsBackupDue } from './store';
import { useBackupTasks } from './use-backup-tasks';

/** One quiet line while there is work that no backup holds. */
export function BackupReminder(): ReactElement {
  const { startBackup, progressSheet } = useBackupTasks();
  const isDue = useIsBackupDue();
  const colors = useColors();
  return (
    <>
      {isDue && (
        <XStack
          alignItems="center"
          marginHorizontal={SPACE.sm}
          marginVertical={SPACE.xs}
          paddingLeft={SPACE.md}
          borderRadius={RADIUS.input}
          backgroundColor={colors.inset}>
          <Text variant="detail" tone="muted" flex={1} paddingVertical={SPACE.xs}>Changes not backed up</Text>
          <Button label="Back up" look="quiet" onPress={startBackup} />
          <IconButton icon="close" look="bare" label="Remind me in a week" onPress={snoozeReminder} />
        </XStack>
      )}
      {progressSheet}
    </>
  );
}
