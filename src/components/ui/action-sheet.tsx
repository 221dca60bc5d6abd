import type { ReactElement } from 'react';

import { SettingsCard } from './card';
import type { IconName } from './icon';
import { ActionRow } from './setting-row';
import { Sheet } from './sheet';
import { showError } from './toast';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  run: () => Promise<unknown> | void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** Closes, then runs the chosen action and shows its failure, if any. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <SettingsCard>
        {actions.map(({ run, ...row }) => (
          <ActionRow
            key={row.label}
            {...row}
            onPress={() => {
              sheet.onClose();
              run()?.catch(showError);
            }}
          />
        ))}
      </SettingsCard>
    </Sheet>
  );
}
