import type { ReactElement } from 'react';

import type { Send } from '../use-editor';
import { Key, KeyRow } from './key';

interface BarsPageProps {
  isSelecting: boolean;
  copiedCount: number;
  send: Send;
}

/** These act on the selected bars, or else on the cursor's. */
export function BarsPage({ isSelecting, copiedCount, send }: BarsPageProps): ReactElement {
  const select = isSelecting ? 'Deselect' : 'Select';
  const paste = copiedCount === 0 ? 'Paste' : `Paste ${copiedCount} ${copiedCount === 1 ? 'bar' : 'bars'}`;
  return (
    <>
      <KeyRow>
        <Key label={select} icon="scan-outline" caption={select} look="tool" onPress={() => send({ type: 'toggle-selection' })} />
        <Key label="Select all" icon="grid-outline" caption="Select all" look="tool" onPress={() => send({ type: 'select-all' })} />
      </KeyRow>
      <KeyRow>
        <Key label="Cut" icon="cut-outline" caption="Cut" onPress={() => send({ type: 'cut' })} />
        <Key label="Copy" icon="copy-outline" caption="Copy" onPress={() => send({ type: 'copy' })} />
      </KeyRow>
      <KeyRow>
        <Key label="Paste" icon="clipboard-outline" caption={paste} isDisabled={copiedCount === 0} onPress={() => send({ type: 'paste' })} />
        <Key label="Duplicate" icon="duplicate-outline" caption="Duplicate" onPress={() => send({ type: 'duplicate' })} />
      </KeyRow>
      <KeyRow>
        <Key label="Insert bar before" icon="arrow-back-circle-outline" caption="Insert bar before" onPress={() => send({ type: 'insert-before' })} />
        <Key label="Insert bar after" icon="arrow-forward-circle-outline" caption="Insert bar after" onPress={() => send({ type: 'insert-after' })} />
      </KeyRow>
      <KeyRow>
        <Key label="Clear chords" icon="close-circle-outline" caption="Clear chords" onPress={() => send({ type: 'clear' })} />
        <Key label="Delete" icon="trash-outline" caption="Delete" look="danger" onPress={() => send({ type: 'delete' })} />
      </KeyRow>
    </>
  );
}
