import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SettingsCard } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ActionRow, SettingRow, SwitchRow } from '@/components/ui/setting-row';
import { Sheet } from '@/components/ui/sheet';
import { Slider } from '@/components/ui/slider';
import { Stepper } from '@/components/ui/stepper';
import { SPACE } from '@/constants/metrics';
import { KEY_CHANGES } from '@/lib/music/practice-steps';
import type { KeyChange } from '@/lib/music/practice-steps';
import { MAX_TEMPO, MIN_TEMPO } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';

import { keySummary, repeatsForAllKeys, tempoSummary } from './step-summary';
import { MAX_PASSES_BETWEEN_STEPS, MAX_REPEATS, MAX_TEMPO_STEP, setPractice, usePractice } from './store';

const USUAL_TEMPO_STEP = 5;

const KEY_CHANGE_NAMES: Record<KeyChange, string> = {
  none: 'None',
  'half-up': 'Up a half step',
  'half-down': 'Down a half step',
  'fourth-up': 'Up a fourth',
  random: 'Random',
};

interface PracticeSheetProps {
  song: Song;
  isOpen: boolean;
  onClose: () => void;
}

export function PracticeSheet({ song, isOpen, onClose }: PracticeSheetProps): ReactElement {
  const practice = usePractice(song.id);
  const setRepeats = (repeats: number): void => setPractice(song.id, { repeats });
  return (
    <Sheet isOpen={isOpen} title="Practice settings" subtitle={song.title} onClose={onClose}>
      <TempoSteps song={song} />
      <KeySteps songId={song.id} />
      <SettingsCard>
        <SettingRow label="Repeats in all">
          <Stepper label="repeats in all" value={practice.repeats} min={1} max={MAX_REPEATS} onChange={setRepeats} />
        </SettingRow>
      </SettingsCard>
    </Sheet>
  );
}

function TempoSteps({ song }: { song: Song }): ReactElement {
  const practice = usePractice(song.id);
  const { tempoStep, tempoEvery, tempoMax } = practice;
  const isOn = tempoStep > 0;
  const setStep = (step: number): void => setPractice(song.id, { tempoStep: step });
  const setCeiling = (max: number): void => setPractice(song.id, { tempoMax: max });
  const ceiling = { value: tempoMax, min: MIN_TEMPO, max: MAX_TEMPO, onChange: setCeiling };
  return (
    <SettingsCard title="Tempo" note={isOn ? tempoSummary(practice, practice.tempo ?? song.tempo) : undefined}>
      <SwitchRow label="Raise the tempo" isOn={isOn} onChange={(turnsOn) => setStep(turnsOn ? USUAL_TEMPO_STEP : 0)} />
      {isOn && (
        <SettingRow label="BPM each time">
          <Stepper label="tempo step" value={tempoStep} valueText={`+${tempoStep}`} min={1} max={MAX_TEMPO_STEP} onChange={setStep} />
        </SettingRow>
      )}
      {isOn && <EveryRow step="tempo steps" value={tempoEvery} onChange={(every) => setPractice(song.id, { tempoEvery: every })} />}
      {isOn && (
        <YStack>
          <SettingRow label="Up to"><Stepper label="tempo ceiling" {...ceiling} /></SettingRow>
          <Slider label="Tempo ceiling" valueText={`${tempoMax} BPM`} step={5} {...ceiling} />
        </YStack>
      )}
    </SettingsCard>
  );
}

function KeySteps({ songId }: { songId: string }): ReactElement {
  const practice = usePractice(songId);
  const isOn = practice.keyChange !== 'none';
  const allKeysRepeats = isOn ? repeatsForAllKeys(practice) : null;
  return (
    <SettingsCard title="Key change" note={isOn ? keySummary(practice) : undefined}>
      <YStack role="radiogroup" aria-label="Key change" paddingVertical={SPACE.xs}>
        <ChipRow wraps>
          {KEY_CHANGES.map((keyChange) => (
            <Chip
              key={keyChange}
              role="radio"
              label={KEY_CHANGE_NAMES[keyChange]}
              isOn={keyChange === practice.keyChange}
              onPress={() => setPractice(songId, { keyChange })}
            />
          ))}
        </ChipRow>
      </YStack>
      {allKeysRepeats !== null && (
        <ActionRow
          label="Go through all 12 keys"
          value={`${allKeysRepeats} repeats`}
          icon="sync"
          onPress={() => setPractice(songId, { repeats: allKeysRepeats })}
        />
      )}
      {isOn && <EveryRow step="key changes" value={practice.keyEvery} onChange={(keyEvery) => setPractice(songId, { keyEvery })} />}
    </SettingsCard>
  );
}

function EveryRow({ step, value, onChange }: { step: string; value: number; onChange: (value: number) => void }): ReactElement {
  return (
    <SettingRow label={value === 1 ? 'Every repeat' : `Every ${value} repeats`}>
      <Stepper label={`repeats between ${step}`} value={value} min={1} max={MAX_PASSES_BETWEEN_STEPS} onChange={onChange} />
    </SettingRow>
  );
}
