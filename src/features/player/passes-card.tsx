import type { ReactElement } from 'react';

import { SettingsCard } from '@/components/ui/card';
import { SettingRow, SwitchRow } from '@/components/ui/setting-row';
import { Stepper } from '@/components/ui/stepper';
import { MAX_REPEATS, setPractice } from '@/features/practice/store';
import type { Song } from '@/lib/music/song';

import { useSongSettings } from './use-song-settings';

/** What is played and how often: repeats, the loop's measures and the count-in. */
export function PassesCard({ song }: { song: Song }): ReactElement {
  const { practice, loop } = useSongSettings(song);
  const setLoop = (loopStart: number, loopEnd: number): void => setPractice(song.id, { loopStart, loopEnd });
  const setStart = (measure: number): void => setLoop(measure - 1, Math.max(measure - 1, loop?.end ?? 0));
  const setEnd = (measure: number): void => setLoop(Math.min(measure - 1, loop?.start ?? 0), measure - 1);
  const setRepeats = (repeats: number): void => setPractice(song.id, { repeats });
  const measureRange = { min: 1, max: song.measures.length };
  return (
    <SettingsCard>
      <SettingRow label="Repeats">
        <Stepper label="repeats" value={practice.repeats} min={1} max={MAX_REPEATS} onChange={setRepeats} />
      </SettingRow>
      {loop && (
        <SettingRow label="Loop from measure">
          <Stepper label="loop start" value={loop.start + 1} {...measureRange} onChange={setStart} />
        </SettingRow>
      )}
      {loop && (
        <SettingRow label="Loop to measure">
          <Stepper label="loop end" value={loop.end + 1} {...measureRange} onChange={setEnd} />
        </SettingRow>
      )}
      <SwitchRow label="Count-in" isOn={practice.countIn} onChange={(countIn) => setPractice(song.id, { countIn })} />
    </SettingsCard>
  );
}
