import { useState } from 'react';
import type { ReactElement } from 'react';

import { SignSymbol } from '@/features/measure-grid/chord-symbol';
import { QUALITIES, QUALITY_FAMILIES } from '@/lib/music/chord-table';
import type { QualityFamily } from '@/lib/music/chord-table';
import type { Command } from '@/lib/music/editing/commands';

import { KEY_SYMBOL_SIZE, Key, KeyGap, KeyRow } from './key';
import { inRowsOf } from './pages';
import type { PageProps } from './pages';
import { QualityKey } from './quality-key';

const COLUMNS = 5;
const QUALITY_WIDTH = 58;
const FAMILY_NAMES: Record<QualityFamily, string> = {
  major: 'Major',
  minor: 'Minor',
  dominant: 'Dom',
  altered: 'Altered',
  suspended: 'Sus',
  diminished: 'Dim',
};

/** Every quality by family, and the rarer symbols. Any of them returns to the chords. */
export function QualitiesPage({ send, setPage }: PageProps): ReactElement {
  const [family, setFamily] = useState<QualityFamily>('dominant');
  const rows = inRowsOf(COLUMNS, QUALITIES.filter((quality) => quality.family === family));
  const finish = (command: Command) => () => {
    send(command);
    setPage('chords');
  };
  return (
    <>
      <KeyRow>
        {QUALITY_FAMILIES.map((name) => (
          <Key key={name} label={FAMILY_NAMES[name]} caption={FAMILY_NAMES[name]} look="tool" isOn={name === family} onPress={() => setFamily(name)} />
        ))}
      </KeyRow>
      {[0, 1, 2].map((row) => (
        <KeyRow key={row}>
          {rows[row]?.map(({ id }) => (
            <QualityKey key={id} quality={id} maxWidth={QUALITY_WIDTH} onPress={finish({ type: 'quality', quality: id })} />
          ))}
          <KeyGap span={COLUMNS - (rows[row]?.length ?? 0)} />
        </KeyRow>
      ))}
      <KeyRow>
        <Key label="Slash" text="/" caption="Slash" onPress={finish({ type: 'slash' })} />
        <Key label="Bass note alone" text="/E" caption="Bass only" onPress={finish({ type: 'bass-alone' })} />
        <Key
          label="Repeat the previous two bars"
          picture={(color) => <SignSymbol name="doubleSimile" size={KEY_SYMBOL_SIZE} color={color} />}
          caption="Two bars"
          onPress={finish({ type: 'repeat-bar', bars: 2 })}
        />
        <Key label="Back to the common qualities" icon="return-up-back" caption="Back" look="tool" onPress={() => setPage('chords')} />
      </KeyRow>
    </>
  );
}
