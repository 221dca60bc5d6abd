import { useState } from 'react';
import type { ReactElement } from 'react';

import { SettingsCard } from '@/components/ui/card';
import { Header, Screen } from '@/components/ui/screen';
import { ActionRow } from '@/components/ui/setting-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DockedBody } from '@/features/dock/dock';

import { CREDITS } from './credits';
import type { Credit } from './credits';

export function CreditsScreen(): ReactElement {
  const [opened, setOpened] = useState<Credit | null>(null);
  return (
    <Screen>
      <Header title="Credits and licences" />
      <DockedBody>
        {Object.entries(CREDITS).map(([title, credits]) => (
          <SettingsCard key={title} title={title}>
            {credits.map((credit) => (
              <ActionRow
                key={credit.name}
                label={credit.name}
                detail={credit.summary}
                endIcon="chevron-forward"
                onPress={() => setOpened(credit)}
              />
            ))}
          </SettingsCard>
        ))}
      </DockedBody>
      {opened && (
        <Sheet isOpen title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="detail" tabIndex={0}>{opened.notice}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
