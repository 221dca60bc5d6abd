import { useState } from 'react';
import type { ReactElement } from 'react';

import { messageOf } from '@/lib/state/errors';

import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface NameSheetProps {
  title: string;
  initialName?: string;
  maxLength: number;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a name; mount it to open it. A failed save shows at the field and keeps the text. */
export function NameSheet({ title, initialName = '', maxLength, onSave, onClose }: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function save(): void {
    if (isSaving) return;
    if (name.trim() === '') return setError('Enter a name');
    setIsSaving(true);
    onSave(name.trim()).then(onClose, (failure: unknown) => {
      setError(messageOf(failure));
      setIsSaving(false);
    });
  }

  const footer = (
    <>
      <Button label="Cancel" grows onPress={onClose} />
      <Button label="Save" look="primary" grows isBusy={isSaving} onPress={save} />
    </>
  );
  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <TextField
        label="Name"
        value={name}
        error={error}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
