import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ask } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/notices';
import { Sheet } from '@/components/ui/sheet';
import { showError } from '@/components/ui/toast';
import { countOf } from '@/features/songs/describe';
import { files } from '@/lib/device/files';
import { messageOf } from '@/lib/state/errors';

import { backUp } from './back-up';
import type { OfferedBackup } from './back-up';
import type { RestoreReport } from './merge-contents';
import { CancelledError } from './progress';
import type { Watcher } from './progress';
import { restore } from './restore';

interface BackupTasks {
  startBackup: () => void;
  startRestore: () => void;
  /** Render it: it shows the running task and keeps the songbook from being changed meanwhile. */
  progressSheet: ReactElement | null;
}

function tell(title: string, message: string): void {
  void ask({ title, message, choices: [], cancelLabel: 'OK' });
}

function describeRestore({ songs, playlists, recordings, practice, sounds, preferences }: RestoreReport): string {
  const counted = [[songs, 'song'], [playlists, 'playlist'], [recordings, 'recording']] as const;
  const line = (verb: string, change: 'added' | 'updated'): string => {
    const parts = counted.filter(([tally]) => tally[change] > 0).map(([tally, noun]) => countOf(tally[change], noun));
    return parts.length > 0 ? `${verb} ${parts.join(', ')}.` : '';
  };
  const hasSettings = [practice, sounds, preferences].some(({ added, updated }) => added + updated > 0);
  const lines = [line('Added', 'added'), line('Updated', 'updated'), hasSettings && 'Restored your settings.'];
  return lines.filter(Boolean).join('\n') || 'Your songbook already has everything in this backup.';
}

async function askIfSaved({ omissions, markSaved }: OfferedBackup): Promise<void> {
  const answer = await ask({
    title: omissions.length > 0 ? 'The backup is not complete. Did you save it?' : 'Did you save the backup?',
    message: [...omissions, 'Keep it off this device: in a cloud drive, in a mail or on a computer.'].join('\n'),
    choices: [{ value: 'saved', label: 'Yes, it is saved', look: 'primary' }],
    cancelLabel: 'Not yet',
  });
  if (answer) markSaved();
}

function ProgressSheet({ title, percent, onCancel }: { title: string; percent: number; onCancel: () => void }): ReactElement {
  // A phone that locks its screen suspends the app, and an archive with takes can need minutes.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Sheet isOpen title={title} onClose={onCancel} footer={<Button label="Cancel" grows onPress={onCancel} />}>
      <ProgressBar label={title} fraction={percent / 100} />
    </Sheet>
  );
}

export function useBackupTasks(): BackupTasks {
  const [running, setRunning] = useState<{ title: string; percent: number } | null>(null);
  const task = useRef<{ isCancelled: boolean } | null>(null);

  function run(title: string, failureTitle: string, work: (watcher: Watcher) => Promise<void>): Promise<void> {
    if (task.current) return Promise.resolve();
    const current = { isCancelled: false };
    task.current = current;
    setRunning({ title, percent: 0 });
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(100 * fraction);
      setRunning((shown) => (shown?.percent === percent ? shown : { title, percent }));
    };
    return work({ onProgress, isCancelled: () => current.isCancelled })
      .catch((error: unknown) => void (error instanceof CancelledError || tell(failureTitle, messageOf(error))))
      .finally(() => {
        task.current = null;
        setRunning(null);
      });
  }

  async function pickAndRestore(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    await run('Restoring', 'Could not restore', async (watcher) => tell('Backup restored', describeRestore(await restore(file, watcher))));
    file.close();
  }

  function cancel(): void {
    if (task.current) task.current.isCancelled = true;
  }

  return {
    startBackup: () => void run('Backing up', 'Could not back up', async (watcher) => void askIfSaved(await backUp(watcher))),
    startRestore: () => void pickAndRestore().catch(showError),
    progressSheet: running && <ProgressSheet {...running} onCancel={cancel} />,
  };
}
