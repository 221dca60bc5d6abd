import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { REPEAT_COUNTS } from '@/lib/music/editing/signs';
import { METERS } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';

import { Key, KeyRow } from './key';
import { inRowsOf } from './pages';
import type { PageProps } from './pages';

const COLUMNS = 5;

interface ChoicesProps<T> extends Pick<PageProps, 'setPage'> {
  title: string;
  options: readonly T[];
  current: T | undefined;
  nameOf: (option: T) => string;
  onPick: (option: T) => void;
}

/** Fourteen choices and a way back to the signs. */
function Choices<T>({ title, options, current, nameOf, onPick, setPage }: ChoicesProps<T>): ReactElement {
  function pick(option: T): void {
    onPick(option);
    setPage('signs');
  }
  const keys = options.map((option) => (
    <Key key={nameOf(option)} label={nameOf(option)} text={nameOf(option)} isOn={option === current} onPress={() => pick(option)} />
  ));
  const back = <Key key="back" label="Back to the signs" icon="return-up-back" caption="Back" look="tool" onPress={() => setPage('signs')} />;
  return (
    <>
      <KeyRow>
        <Text role="heading" variant="row" flex={1} alignSelf="center" textAlign="center">{title}</Text>
      </KeyRow>
      {inRowsOf(COLUMNS, [...keys, back]).map((row, index) => <KeyRow key={index}>{row}</KeyRow>)}
      <KeyRow />
    </>
  );
}

export function MeterPage({ current, send, setPage }: PageProps & { current: Meter }): ReactElement {
  const onPick = (meter: Meter): void => send({ type: 'meter', meter });
  return <Choices title="Time signature" options={METERS} current={current} nameOf={String} onPick={onPick} setPage={setPage} />;
}

export function CountPage({ current, send, setPage }: PageProps & { current: number | undefined }): ReactElement {
  return (
    <Choices
      title="How many times in all?"
      options={REPEAT_COUNTS}
      current={current}
      nameOf={(count) => `${count}×`}
      onPick={(count) => send({ type: 'sign', sign: { name: 'repeatCount', value: count === current ? undefined : count } })}
      setPage={setPage}
    />
  );
}
