import type { ReactElement } from 'react';

import { SettingsCard } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/setting-row';
import { useStore } from '@/lib/state/store';

import { backupHistory, hasUnprotectedWork } from './store';
import { useBackupTasks } from './use-backup-tasks';

function describeHistory(lastBackupAt: number | null, hasNewWork: boolean): string {
  if (lastBackupAt === null) return 'No backup yet';
  const day = new Date(lastBackupAt).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
  return `Last backup ${day}${hasNewWork ? ' · changes since' : ''}`;
}

export function BackupCard(): ReactElement {
  const { startBackup, startRestore, progressSheet } = useBackupTasks();
  const history = describeHistory(useStore(backupHistory).lastBackupAt, useStore(hasUnprotectedWork));
  return (
    <>
      <SettingsCard
        title="Backup"
        note="Your songbook lives only on this device. A backup is one file with your songs, playlists, recordings and settings.">
        <ActionRow label="Back up now" detail={history} icon="archive-outline" onPress={startBackup} />
        <ActionRow
          label="Restore from a backup"
          detail="Adds what is missing and keeps the newer copy"
          icon="refresh-outline"
          onPress={startRestore}
        />
      </SettingsCard>
      {progressSheet}
    </>
  );
}
