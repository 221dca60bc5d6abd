import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import { SignSymbol } from '@/features/measure-grid/chord-symbol';
import type { SignName } from '@/lib/formats/lead-sheet/sign-glyphs';
import { meterAt } from '@/lib/music/editing/measures';
import type { MeasureRange } from '@/lib/music/editing/measures';
import { signIn } from '@/lib/music/editing/signs';
import type { Sign } from '@/lib/music/editing/signs';
import type { Chart, Jump } from '@/lib/music/song';

import { TextSheet } from '../text-sheet';
import type { Send } from '../use-editor';
import { Barline } from './barline';
import { KEY_SYMBOL_SIZE, Key, KeyRow } from './key';
import type { PageProps } from './pages';

type Face = Pick<ComponentProps<typeof Key>, 'label' | 'text' | 'caption' | 'picture'>;
type Toggle = Face & { sign: Sign };

function barline(name: ComponentProps<typeof Barline>['name']): Face['picture'] {
  return function draw(color) {
    return <Barline name={name} color={color} />;
  };
}

function glyph(name: SignName): Face['picture'] {
  return function draw(color) {
    return <SignSymbol name={name} size={KEY_SYMBOL_SIZE} color={color} />;
  };
}

const SECTIONS: Toggle[] = [
  ...(['A', 'B', 'C', 'D'] as const).map((value): Toggle => ({ label: `Section ${value}`, text: value, sign: { name: 'sectionMark', value } })),
  { label: 'Intro', text: 'Intro', sign: { name: 'sectionMark', value: 'intro' } },
  { label: 'Verse', text: 'Verse', sign: { name: 'sectionMark', value: 'verse' } },
];
const REPEATS: Toggle[] = [
  { label: 'Repeat start', picture: barline('repeatStart'), sign: { name: 'repeatStart', value: true } },
  { label: 'Repeat end', picture: barline('repeatEnd'), sign: { name: 'repeatEnd', value: true } },
  ...[1, 2, 3].map((value): Toggle => ({ label: `Ending ${value}`, text: `${value}.`, caption: 'Ending', sign: { name: 'ending', value } })),
];
const BARLINES: Toggle[] = [
  { label: 'Opening double barline', picture: barline('double'), caption: 'Before', sign: { name: 'doubleBarStart', value: true } },
  { label: 'Closing double barline', picture: barline('double'), caption: 'After', sign: { name: 'endBarline', value: 'double' } },
  { label: 'Final barline', picture: barline('final'), caption: 'Final', sign: { name: 'endBarline', value: 'final' } },
  { label: 'Fermata', picture: glyph('fermata'), sign: { name: 'fermata', value: true } },
];
const LANDMARKS: Toggle[] = [
  { label: 'Segno', picture: glyph('segno'), caption: 'Segno', sign: { name: 'segno', value: true } },
  { label: 'To Coda', picture: glyph('coda'), caption: 'To Coda', sign: { name: 'toCoda', value: true } },
  { label: 'Coda', picture: glyph('coda'), caption: 'Coda', sign: { name: 'coda', value: true } },
  { label: 'Fine', text: 'Fine', sign: { name: 'fine', value: true } },
  { label: 'END', text: 'END', caption: 'Last time', sign: { name: 'end', value: true } },
];
const JUMP_TARGETS: [Jump['to'], string][] = [['coda', 'Coda'], ['fine', 'Fine'], [1, '1st'], [2, '2nd'], [3, '3rd']];

function ToggleKey({ toggle: { sign, ...face }, isOn, send }: { toggle: Toggle; isOn: boolean; send: Send }): ReactElement {
  return <Key {...face} isOn={isOn} onPress={() => send({ type: 'sign', sign: isOn ? { ...sign, value: undefined } : sign })} />;
}

/** Either half of a jump sets a whole one; the half that is lit takes it away. */
function JumpRow({ jump, send }: { jump: Jump | undefined; send: Send }): ReactElement {
  const set = (isOn: boolean, half: Partial<Jump>) => () =>
    send({ type: 'sign', sign: { name: 'jump', value: isOn ? undefined : { from: 'D.C.', to: 'coda', ...jump, ...half } } });
  return (
    <KeyRow>
      {(['D.C.', 'D.S.'] as const).map((from) => (
        <Key key={from} label={from} text={from} isOn={jump?.from === from} onPress={set(jump?.from === from, { from })} />
      ))}
      {JUMP_TARGETS.map(([to, name]) => (
        <Key key={to} label={`al ${name}`} text="al" caption={name} isOn={jump?.to === to} onPress={set(jump?.to === to, { to })} />
      ))}
    </KeyRow>
  );
}

/** A key is lit where the bar has its sign, and then takes it away. */
export function SignsPage({ chart, range, send, setPage }: PageProps & { chart: Chart; range: MeasureRange }): ReactElement {
  const [isWriting, setIsWriting] = useState(false);
  const texts = signIn(chart, range, 'texts');
  const count = signIn(chart, range, 'repeatCount');
  const keysOf = (toggles: Toggle[]): ReactElement[] =>
    toggles.map((toggle) => (
      <ToggleKey key={toggle.label} toggle={toggle} isOn={signIn(chart, range, toggle.sign.name) === toggle.sign.value} send={send} />
    ));
  return (
    <>
      <KeyRow>{keysOf(SECTIONS)}</KeyRow>
      <KeyRow>
        {keysOf(REPEATS)}
        <Key label="Repeat count" text={`${count ?? 2}×`} caption="Times" look="tool" isOn={count !== undefined} onPress={() => setPage('count')} />
      </KeyRow>
      <KeyRow>
        {keysOf(BARLINES)}
        <Key label="Time signature" text={meterAt(chart, range.start)} caption="Time" look="tool" onPress={() => setPage('meter')} />
        <Key label="Text" text="Aa" caption="Text" look="tool" isOn={texts !== undefined} onPress={() => setIsWriting(true)} />
      </KeyRow>
      <KeyRow>{keysOf(LANDMARKS)}</KeyRow>
      <JumpRow jump={signIn(chart, range, 'jump')} send={send} />
      {isWriting && (
        <TextSheet
          measure={range.start}
          texts={texts ?? []}
          onDone={(value) => send({ type: 'sign', sign: { name: 'texts', value } })}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  );
}
