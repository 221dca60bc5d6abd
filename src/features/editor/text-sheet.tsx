import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { instructionOf } from '@/lib/formats/chart-link/instructions';

const MAX_LENGTH = 200;
const MAX_LINES = 4;

/** Text that a bar already had is not judged again. */
function faultOf(lines: string[], before: readonly string[]): string | undefined {
  const added = lines.filter((line) => !before.includes(line));
  if (lines.length > Math.max(MAX_LINES, before.length)) return `A bar takes up to ${MAX_LINES} lines.`;
  if (added.some((line) => /[<>]/.test(line))) return 'Chart links cannot carry < or >.';
  const instruction = added.find(instructionOf);
  return instruction && `The band does not read text. For “${instruction}”, use its key under Signs.`;
}

interface TextSheetProps {
  /** From 0. */
  measure: number;
  texts: readonly string[];
  onDone: (texts: string[] | undefined) => void;
  onClose: () => void;
}

/** Each line becomes one remark under the bar. Closing the sheet keeps what was typed, as Done does. */
export function TextSheet({ measure, texts, onDone, onClose }: TextSheetProps): ReactElement {
  const [text, setText] = useState(texts.join('\n'));
  const lines = text.split('\n').map((line) => line.trim()).filter(Boolean);
  const fault = faultOf(lines, texts);

  function finish(): void {
    if (fault) return;
    if (text !== texts.join('\n')) onDone(lines.length > 0 ? lines : undefined);
    onClose();
  }

  const footer = (
    <>
      <Button label="Cancel" grows onPress={onClose} />
      <Button label="Done" look="primary" grows isDisabled={Boolean(fault)} onPress={finish} />
    </>
  );
  return (
    <Sheet isOpen title={`Text in bar ${measure + 1}`} subtitle="“Break” silences the drums" onClose={finish} footer={footer}>
      <TextField label="Text" value={text} error={fault} maxLength={MAX_LENGTH} multiline autoFocus onChangeText={setText} />
    </Sheet>
  );
}
