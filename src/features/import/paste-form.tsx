import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Banner, ProgressBar } from '@/components/ui/notices';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/metrics';
import { DockedBody } from '@/features/dock/dock';

import type { Reading } from './use-link-reading';

/** More than a keyboard's suggestion adds at once. */
const PASTED_CHARACTERS = 16;
/** Laying out a whole playlist's link would freeze the field, so it is read without being shown. */
const LONGEST_SHOWN = 4000;

const STEPS = [
  'On a forum or in a mail, press and hold a chart link and copy it. The address of a forum page works too.',
  'Paste it above. One link can hold a single song or a whole fake book.',
  'Choose the songs to keep. They stay on this device and play offline.',
];

interface PasteFormProps {
  reading: Exclude<Reading, { status: 'found' }>;
  onRead: (text: string) => void;
  onOpenFile: () => void;
}

export function PasteForm({ reading, onRead, onOpenFile }: PasteFormProps): ReactElement {
  const [text, setText] = useState('');

  function change(next: string): void {
    setText(next.length > LONGEST_SHOWN ? '' : next);
    const isReplaced = !next.startsWith(text.slice(0, PASTED_CHARACTERS)) && !next.endsWith(text.slice(-PASTED_CHARACTERS));
    if (next.length >= PASTED_CHARACTERS + (isReplaced ? 0 : text.length)) onRead(next);
  }

  return (
    <DockedBody>
      <TextField
        label="Chart link or forum address"
        placeholder="Paste here"
        value={text}
        onChangeText={change}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputMode="url"
        style={styles.field}
      />
      {reading.status === 'failed' && (
        <Banner title={reading.title} detail={reading.detail}>
          {reading.retry && <Button label="Retry" look="quiet" onPress={reading.retry} />}
        </Banner>
      )}
      {reading.status === 'busy' && (
        <YStack gap={SPACE.sm}>
          <Text tone="muted">{`${reading.label}…`}</Text>
          <ProgressBar label={reading.label} fraction={reading.fraction} />
        </YStack>
      )}
      <XStack gap={SPACE.sm}>
        <Button label="Open a file" icon="document-outline" grows onPress={onOpenFile} />
        <Button label="Find songs" look="primary" grows isDisabled={text.trim() === ''} onPress={() => onRead(text)} />
      </XStack>
      <Card gap={SPACE.md} padding={SPACE.lg}>
        {STEPS.map((step, index) => (
          <XStack key={step} gap={SPACE.md}>
            <Text variant="button" tone="accent" isTabular>{index + 1}</Text>
            <Text tone="muted" flex={1}>{step}</Text>
          </XStack>
        ))}
      </Card>
    </DockedBody>
  );
}

const styles = StyleSheet.create({
  // A browser takes seconds to break a fake book's link between its letters, and does so before the paste is reported.
  field: { height: 92, textAlignVertical: 'top', wordWrap: 'normal' },
});
