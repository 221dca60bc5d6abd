import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ask } from '@/components/ui/dialog';
import { Segments } from '@/components/ui/segments';
import { SPACE } from '@/constants/metrics';
import { hasPitches } from '@/lib/music/editing/details';
import { KEY_ROOTS, keyLabel, transposeKey } from '@/lib/music/key';
import type { Key, KeyMode } from '@/lib/music/key';
import { pitchClassOf, withMusicSigns } from '@/lib/music/pitch';
import { keyOf } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import { HORN_SEMITONES } from '@/lib/music/transpose';
import type { Horn } from '@/lib/music/transpose';

import type { Send } from './use-editor';

const MODES = [{ value: 'major', label: 'Major' }, { value: 'minor', label: 'Minor' }] as const;

/** Keys show as written for the horn and are stored at concert pitch. */
export function KeyPicker({ chart, horn, send }: { chart: Chart; horn: Horn; send: Send }): ReactElement {
  const { keyMode: mode } = chart;
  const current = transposeKey(keyOf(chart), HORN_SEMITONES[horn]);

  async function pickKey(written: Key): Promise<void> {
    const answer = !hasPitches(chart) ? 'keep' : await ask({
      title: 'Move the chords too?',
      message: `The key changes from ${keyLabel(current)} to ${keyLabel(written)}.`,
      choices: [{ value: 'move', label: 'Move the chords', look: 'primary' }, { value: 'keep', label: 'Keep the chords' }],
    });
    if (answer) send({ type: 'key', key: transposeKey(written, -HORN_SEMITONES[horn]), movesChords: answer === 'move' });
  }

  function pickMode(picked: KeyMode): void {
    if (picked === mode) return;
    send({ type: 'key', key: { root: KEY_ROOTS[picked][pitchClassOf(chart.keyRoot)], mode: picked }, movesChords: false });
  }

  return (
    <>
      <Segments label="Mode" options={MODES} value={mode} onChange={pickMode} />
      <View role="radiogroup" aria-label="Key" style={styles.keys}>
        {KEY_ROOTS[mode].map((root, pitchClass) => {
          const isOn = pitchClass === pitchClassOf(current.root);
          const key = isOn ? current : { root, mode };
          return (
            <Chip
              key={pitchClass}
              role="radio"
              label={`Key of ${keyLabel(key)}`}
              text={withMusicSigns(key.root)}
              isOn={isOn}
              onPress={() => isOn || void pickKey({ root, mode })}
              style={styles.key}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  key: { flexGrow: 1, flexBasis: '15%' },
});
