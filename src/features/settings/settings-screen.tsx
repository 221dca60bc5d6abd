import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { SettingsCard } from '@/components/ui/card';
import { ask } from '@/components/ui/dialog';
import { Header, Screen } from '@/components/ui/screen';
import { ActionRow, SettingRow } from '@/components/ui/setting-row';
import { Stepper } from '@/components/ui/stepper';
import { showToast } from '@/components/ui/toast';
import { BackupCard } from '@/features/backup/backup-card';
import { DockedBody } from '@/features/dock/dock';
import { restorePurchases } from '@/features/packs/store';
import { MAX_RECORDING_DELAY_MS, setPreferences, usePreference } from '@/features/preferences/store';
import { messageOf } from '@/lib/state/errors';

import { ChordFontOptions } from './chord-font-options';
import { HornOptions } from './horn-options';

const PRIVACY =
  'The app collects no data about you and shares none. It has no account, advertising or analytics. Nothing leaves ' +
  'this device except what you share, export or back up, the address of a forum page that you import from, and the ' +
  'name of a style pack that you buy. An iPhone’s own backup, if you use it, holds your recordings but not your songs.';

function RecordingCard(): ReactElement {
  const delayMs = usePreference('recordingDelayMs');
  return (
    <SettingsCard title="Recording" note="Raise the delay if you sound late in your takes, as with wireless headphones.">
      <ActionRow label="Recordings" icon="mic-outline" endIcon="chevron-forward" onPress={() => router.push('/recordings')} />
      <SettingRow label="Delay" icon="timer-outline">
        <Stepper
          label="recording delay"
          value={delayMs}
          valueText={`${delayMs} ms`}
          min={-MAX_RECORDING_DELAY_MS}
          max={MAX_RECORDING_DELAY_MS}
          step={10}
          onChange={(recordingDelayMs) => setPreferences({ recordingDelayMs })}
        />
      </SettingRow>
    </SettingsCard>
  );
}

async function restorePurchasesWithRetry(): Promise<void> {
  try {
    showToast(await restorePurchases());
  } catch (error) {
    const answer = await ask({ title: messageOf(error), choices: [{ value: 'retry', label: 'Retry' }] });
    if (answer) await restorePurchasesWithRetry();
  }
}

export function SettingsScreen(): ReactElement {
  const [isRestoring, setIsRestoring] = useState(false);
  function restore(): void {
    setIsRestoring(true);
    void restorePurchasesWithRetry().then(() => setIsRestoring(false));
  }
  return (
    <Screen>
      <Header title="Settings" />
      <DockedBody>
        <HornOptions />
        <ChordFontOptions />
        <SettingsCard>
          <ActionRow
            label="Chord lookup"
            detail="Piano, guitar and ukulele fingerings"
            icon="grid-outline"
            endIcon="chevron-forward"
            onPress={() => router.push('/lookup')}
          />
        </SettingsCard>
        <BackupCard />
        <RecordingCard />
        <SettingsCard title="About">
          <ActionRow label="Restore purchases" icon="bag-check-outline" isBusy={isRestoring} onPress={restore} />
          <ActionRow label="Credits and licences" icon="ribbon-outline" endIcon="chevron-forward" onPress={() => router.push('/credits')} />
          <SettingRow label="Privacy" detail={PRIVACY} icon="lock-closed-outline" />
        </SettingsCard>
      </DockedBody>
    </Screen>
  );
}
