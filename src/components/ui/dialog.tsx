import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { YStack } from 'tamagui';

import { MAX_WIDTH, SPACE } from '@/constants/metrics';
import { createStore, useStore } from '@/lib/state/store';

import { Button } from './button';
import type { ButtonLook } from './button';
import { Card } from './card';
import { Overlay } from './overlay';
import { Text } from './text';

interface Question<Answer extends string> {
  title: string;
  message?: string;
  choices: { value: Answer; label: string; look?: ButtonLook }[];
  cancelLabel?: string;
}

const openQuestion = createStore<(Question<string> & { answer: (value: string | null) => void }) | null>(null);

/** Resolves with the chosen value, or null where the user backs out. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  openQuestion.get()?.answer(null);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(value) {
        openQuestion.set(null);
        resolve(value as Answer | null);
      },
    });
  });
}

export async function confirmDestructive(title: string, message: string, label: string): Promise<boolean> {
  return (await ask({ title, message, choices: [{ value: 'yes', label, look: 'danger' }] })) === 'yes';
}

export function DialogLayer(): ReactElement | null {
  const question = useStore(openQuestion);
  if (!question) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Overlay kind="dialog" label={title} onDismiss={() => answer(null)}>
      <Card width="86%" maxWidth={MAX_WIDTH.dialog} maxHeight="92%" padding={SPACE.lg}>
        <ScrollView>
          <YStack gap={SPACE.sm}>
            <Text role="heading" variant="title" textAlign="center">{title}</Text>
            {message !== undefined && <Text tone="muted" textAlign="center" paddingBottom={SPACE.sm}>{message}</Text>}
            {choices.map(({ value, label, look }) => (
              <Button key={value} label={label} look={look} onPress={() => answer(value)} />
            ))}
            <Button label={cancelLabel} look="quiet" onPress={() => answer(null)} />
          </YStack>
        </ScrollView>
      </Card>
    </Overlay>
  );
}
