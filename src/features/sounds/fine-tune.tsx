import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { GroupTitle } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { SliderRow } from '@/components/ui/slider-row';
import { SPACE } from '@/constants/metrics';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { customisedParts, withPart } from '@/features/style-prefs/style-pref';
import type { PartSetup } from '@/lib/band/band-setup';
import type { DrumGroup } from '@/lib/band/drum-keys';
import type { Part } from '@/lib/band/sounds';

import { kitGroupsOf } from './kit-levels';
import type { BandEditor } from './use-band-editor';

const DENSITY_OPTIONS = [
  { value: 'sparse', label: 'Sparse' },
  { value: 'normal', label: 'Normal' },
  { value: 'busy', label: 'Busy' },
] as const;

const REGISTER_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'middle', label: 'Middle' },
  { value: 'high', label: 'High' },
] as const;

const DRUM_NAMES: Record<DrumGroup, string> = {
  kick: 'Kick',
  snare: 'Snare',
  hiHat: 'Hi-hat',
  cymbals: 'Cymbals',
  percussion: 'Percussion',
};

const EITHER_SIDE = { min: -100, origin: 0, step: 10 };

function sideText(value: number, [below, middle, above]: string[]): string {
  return value === 0 ? middle : `${value < 0 ? below : above} ${Math.abs(value)}`;
}

export function FineTune({ part, editor }: { part: Part; editor: BandEditor }): ReactElement {
  const { setup, style } = editor;
  const { pan, tone, room, density, register } = setup.parts[part];
  const name = PART_NAMES[part];
  const slide = (patch: Partial<PartSetup>): void => editor.slide(withPart(setup, part, patch));
  const choose = (patch: Partial<PartSetup>): void => editor.choose(withPart(setup, part, patch));

  return (
    <YStack gap={SPACE.sm} paddingBottom={SPACE.md}>
      <YStack>
        <SliderRow
          {...EITHER_SIDE}
          label={`${name} pan`}
          text="Pan"
          value={pan}
          valueText={sideText(pan, ['Left', 'Centre', 'Right'])}
          onChange={(value) => slide({ pan: value })}
        />
        <SliderRow
          {...EITHER_SIDE}
          label={`${name} tone`}
          text="Tone"
          value={tone}
          valueText={sideText(tone, ['Dark', 'Natural', 'Bright'])}
          onChange={(value) => slide({ tone: value })}
        />
        <SliderRow label={`${name} room`} text="Room" step={5} value={room} onChange={(value) => slide({ room: value })} />
      </YStack>
      <GroupTitle>{part === 'bass' ? 'How busy (a sparse walk is a two-feel)' : 'How busy'}</GroupTitle>
      <Segments label={`How busy: ${name}`} options={DENSITY_OPTIONS} value={density} onChange={(value) => choose({ density: value })} />
      {(part === 'chords' || part === 'layer') && (
        <>
          <GroupTitle>Register</GroupTitle>
          <Segments label={`Register: ${name}`} options={REGISTER_OPTIONS} value={register} onChange={(value) => choose({ register: value })} />
        </>
      )}
      {part === 'drums' && (
        <YStack paddingTop={SPACE.xs}>
          <GroupTitle>Levels in the kit</GroupTitle>
          {kitGroupsOf(setup).map((group) => (
            <SliderRow
              key={group}
              label={`${DRUM_NAMES[group]} level`}
              text={DRUM_NAMES[group]}
              step={5}
              value={setup.drumLevels[group]}
              onChange={(level) => editor.slide({ ...setup, drumLevels: { ...setup.drumLevels, [group]: level } })}
            />
          ))}
        </YStack>
      )}
      <Button
        label={`Reset ${name.toLowerCase()}`}
        icon="refresh"
        isDisabled={!customisedParts(style, setup).includes(part)}
        onPress={() => editor.resetPart(part)}
      />
    </YStack>
  );
}
