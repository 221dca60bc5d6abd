import { useState } from 'react';
import type { ReactElement } from 'react';

import { ChordSymbol, SignSymbol } from '@/features/measure-grid/chord-symbol';
import { noteKeys } from '@/lib/music/editing/note-keys';
import type { KeyMode } from '@/lib/music/key';
import { withMusicSigns } from '@/lib/music/pitch';
import type { NoteName } from '@/lib/music/pitch';
import { HORN_SEMITONES } from '@/lib/music/transpose';
import type { Horn } from '@/lib/music/transpose';

import type { Send } from '../use-editor';
import { KEY_SYMBOL_SIZE, Key, KeyGap, KeyRow } from './key';
import type { PageProps } from './pages';
import { QualityKey } from './quality-key';

const WHITE_KEYS = [0, 2, 4, 5, 7, 9, 11];
/** These are nine chords in ten of the forums' charts. */
const COMMON_QUALITIES = [['', '-', '7', '-7', '^7', '6', 'h7'], ['o7', '-6', '9', '7b9', '7sus', 'sus']];
const QUALITY_WIDTH = 42;

interface NoteKeyProps {
  shown: NoteName;
  concert: NoteName;
  isOn: boolean;
  send: Send;
}

function NoteKey({ shown, concert, isOn, send }: NoteKeyProps): ReactElement {
  const slot = { root: shown, quality: '', bass: null, noChord: false };
  return (
    <Key
      label={withMusicSigns(shown)}
      look="note"
      isOn={isOn}
      picture={(color) => <ChordSymbol slot={slot} size={KEY_SYMBOL_SIZE} color={color} />}
      onPress={() => send({ type: 'note', note: concert })}
    />
  );
}

interface NoteRowsProps {
  keyRoot: NoteName;
  keyMode: KeyMode;
  horn: Horn;
  /** Of the chord at the cursor. */
  root: NoteName | null;
  send: Send;
}

/** An octave of a piano, so that each note is always in the same place. */
export function NoteRows({ keyRoot, keyMode, horn, root, send }: NoteRowsProps): ReactElement {
  const [isRespelled, setIsRespelled] = useState(false);
  const notes = noteKeys({ root: keyRoot, mode: keyMode }, HORN_SEMITONES[horn], isRespelled);
  const keyAt = (pitch: number): ReactElement => (
    <NoteKey key={pitch} {...notes[pitch]} isOn={notes[pitch].concert === root} send={send} />
  );
  return (
    <>
      <KeyRow>
        <KeyGap span={0.5} />
        {[1, 3].map(keyAt)}
        {horn === 'C' ? (
          <Key label="Swap sharps and flats" text="♯/♭" look="tool" isOn={isRespelled} onPress={() => setIsRespelled(!isRespelled)} />
        ) : (
          <KeyGap span={1} />
        )}
        {[6, 8, 10].map(keyAt)}
        <KeyGap span={0.5} />
      </KeyRow>
      <KeyRow>{WHITE_KEYS.map(keyAt)}</KeyRow>
    </>
  );
}

interface ChordRowsProps extends PageProps {
  isBass: boolean;
  isAlternate: boolean;
}

export function ChordRows({ isBass, isAlternate, send, setPage }: ChordRowsProps): ReactElement {
  const [first, second] = COMMON_QUALITIES.map((row) =>
    row.map((quality) => (
      <QualityKey key={quality} quality={quality} maxWidth={QUALITY_WIDTH} onPress={() => send({ type: 'quality', quality })} />
    )),
  );
  return (
    <>
      <KeyRow>{first}</KeyRow>
      <KeyRow>
        {second}
        <Key label="More qualities" icon="ellipsis-horizontal" caption="More" look="tool" onPress={() => setPage('qualities')} />
      </KeyRow>
      <KeyRow>
        <Key label="Bass note" text="/" caption="Bass" look="tool" isOn={isBass} onPress={() => send({ type: 'bass' })} />
        <Key label="Alternate chords" text="( )" caption="Above" look="tool" isOn={isAlternate} onPress={() => send({ type: 'alternates' })} />
        <Key label="No chord" text="N.C." onPress={() => send({ type: 'no-chord' })} />
        <Key
          label="Repeat the previous bar"
          picture={(color) => <SignSymbol name="simile" size={KEY_SYMBOL_SIZE} color={color} />}
          onPress={() => send({ type: 'repeat-bar', bars: 1 })}
        />
        <Key label="Same bar" icon="add" caption="Same bar" look="tool" span={1.5} onPress={() => send({ type: 'same-bar' })} />
        <Key label="Next bar" icon="arrow-forward" caption="Next bar" look="tool" span={1.5} onPress={() => send({ type: 'next-bar' })} />
      </KeyRow>
    </>
  );
}
