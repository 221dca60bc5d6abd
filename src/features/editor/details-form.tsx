import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePreference } from '@/features/preferences/store';
import { useWindowShape } from '@/hooks/use-window-shape';
import { usualTempo } from '@/lib/band/match-style';
import { styleOf } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';
import { BLANK_FORMS, blankMeasures } from '@/lib/music/blank-forms';
import type { Details } from '@/lib/music/editing/details';
import { METERS } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { MAX_TITLE_LENGTH } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import type { Problem } from '@/lib/music/validate';

import { KeyPicker } from './key-picker';
import { StylePicker } from './style-picker';
import type { Send } from './use-editor';
import { hornNote } from './written-pitch';

const FORM_OPTIONS = BLANK_FORMS.map(({ id, name }) => ({ value: id, label: name }));

function Field({ label, note, children }: { label: string; note?: string; children: ReactNode }): ReactElement {
  return (
    <YStack gap={SPACE.xs}>
      <XStack gap={SPACE.sm}>
        <Text variant="detail" fontWeight="700" tone="muted">{label}</Text>
        {note !== undefined && <Text variant="detail" tone="muted" flex={1} textAlign="right">{note}</Text>}
      </XStack>
      {children}
    </YStack>
  );
}

interface DetailsFormProps {
  chart: Chart;
  isNew: boolean;
  problems: Problem[];
  send: Send;
  onDone: () => void;
}

export function DetailsForm({ chart, isNew, problems, send, onDone }: DetailsFormProps): ReactElement {
  const horn = usePreference('globalTransposition');
  const { bottom } = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowShape();
  const [isPickingStyle, setIsPickingStyle] = useState(false);
  const titleInput = useRef<TextInput>(null);
  const composerInput = useRef<TextInput>(null);
  const tempoInput = useRef<TextInput>(null);
  const errorAt = (field: Problem['place']): string | undefined => problems.find(({ place }) => place === field)?.message;
  const change = (details: Details): void => send({ type: 'details', details });
  const style = styleOf(chart.styleId);
  // A form replaces the bars, so it is on offer only until they are touched.
  const form = BLANK_FORMS.find(({ id }) => JSON.stringify(blankMeasures(id)) === JSON.stringify(chart.measures));

  // Focusing a field at fault also scrolls it into view.
  const faultyField = problems[0]?.place;
  useEffect(() => {
    if (faultyField === 'title') titleInput.current?.focus();
    if (faultyField === 'tempo') tempoInput.current?.focus();
  }, [faultyField]);

  // A new song's tempo follows its style and meter until the user sets one.
  const isTempoOpen = isNew && chart.tempo === usualTempo(style, chart.timeSig);

  function pickStyle(picked: Style): void {
    setIsPickingStyle(false);
    change({ styleId: picked.id, ...(isTempoOpen && { tempo: usualTempo(picked, chart.timeSig) }) });
  }

  function pickMeter(meter: Meter): void {
    send({ type: 'opening-meter', meter });
    if (isTempoOpen && usualTempo(style, meter) !== chart.tempo) change({ tempo: usualTempo(style, meter) });
  }

  const done = <Button label={isNew ? 'Enter chords' : 'Back to chords'} icon="grid-outline" onPress={onDone} />;
  return (
    <>
      <ScrollBody>
        <TextField
          ref={titleInput}
          label="Title"
          value={chart.title}
          error={errorAt('title')}
          maxLength={MAX_TITLE_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(title) => change({ title })}
          onSubmitEditing={() => composerInput.current?.focus()}
        />
        <TextField
          ref={composerInput}
          label="Composer"
          placeholder="Optional"
          value={chart.composer}
          maxLength={MAX_TITLE_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(composer) => change({ composer })}
        />
        {form && (
          <Field label="Form" note={form.description}>
            <Segments label="Form" options={FORM_OPTIONS} value={form.id} onChange={(id) => send({ type: 'form', form: id })} />
          </Field>
        )}
        <Field label="Key" note={hornNote(horn)}>
          <KeyPicker chart={chart} horn={horn} send={send} />
        </Field>
        <XStack gap={SPACE.md}>
          <YStack flex={1} minWidth={0}>
            <Field label="Style">
              <Touchable label={`Style: ${style.name}`} onPress={() => setIsPickingStyle(true)}>
                <Card flexDirection="row" alignItems="center" minHeight={46} borderRadius={RADIUS.input}>
                  <Text flex={1} textAlign="left" numberOfLines={1}>{style.name}</Text>
                  <Icon name="chevron-forward" tone="muted" size="small" />
                </Card>
              </Touchable>
            </Field>
          </YStack>
          <YStack width={96}>
            <TextField
              ref={tempoInput}
              label="Tempo"
              value={chart.tempo > 0 ? String(chart.tempo) : ''}
              error={errorAt('tempo')}
              maxLength={3}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={(text) => change({ tempo: Number(text.replace(/\D/g, '')) })}
            />
          </YStack>
        </XStack>
        <Field label="Time signature">
          <ChipRow wraps>
            {METERS.map((meter) => (
              <Chip key={meter} role="radio" label={meter} isOn={meter === chart.timeSig} onPress={() => pickMeter(meter)} />
            ))}
          </ChipRow>
        </Field>
        {isPhoneLandscape && done}
      </ScrollBody>
      {!isPhoneLandscape && (
        <YStack paddingHorizontal={SPACE.lg} paddingTop={SPACE.sm} paddingBottom={bottom + SPACE.sm}>{done}</YStack>
      )}
      {isPickingStyle && <StylePicker current={style} onPick={pickStyle} onClose={() => setIsPickingStyle(false)} />}
    </>
  );
}
