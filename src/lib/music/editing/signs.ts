import type { Chart, Measure } from '../song';
import { patchMeasure } from './measures';
import type { MeasureRange } from './measures';

type SignName = Exclude<keyof Measure, 'chords' | 'alternates' | 'repeatBar' | 'timeSigChange'>;

/** A sign with its value. `undefined` takes it away. */
export type Sign = { [Name in SignName]: { name: Name; value: Measure[Name] } }[SignName];

export const REPEAT_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 16, 24, 32];

const OPENING_SIGNS: readonly SignName[] = ['sectionMark', 'repeatStart', 'doubleBarStart', 'ending', 'segno', 'coda', 'texts'];

/** An opening sign belongs to the first bar of a range, and a closing sign to the last one that the song has. */
function signPlace(chart: Chart, { start, end }: MeasureRange, name: SignName): number {
  return OPENING_SIGNS.includes(name) ? start : Math.max(0, Math.min(end, chart.measures.length - 1));
}

export function signIn<Name extends SignName>(chart: Chart, range: MeasureRange, name: Name): Measure[Name] | undefined {
  return chart.measures[signPlace(chart, range, name)]?.[name];
}

/** A bar has one barline on each side, and a count only beside a repeat end. */
function sideEffects({ name, value }: Sign, measure: Measure | undefined): Partial<Measure> {
  // Other programs that read a shared link take a D.C. or D.S. only at a double barline.
  if (name === 'coda') return { doubleBarStart: measure?.repeatStart ? undefined : value };
  if (value === undefined) return name === 'repeatEnd' ? { repeatCount: undefined } : {};
  switch (name) {
    case 'repeatStart':
      return { doubleBarStart: undefined };
    case 'doubleBarStart':
      return { repeatStart: undefined };
    case 'repeatEnd':
    case 'repeatCount':
      return { repeatEnd: true, endBarline: undefined };
    case 'endBarline':
      return { repeatEnd: undefined, repeatCount: undefined };
    default:
      return {};
  }
}

function putSign(chart: Chart, range: MeasureRange, sign: Sign): Chart {
  const index = signPlace(chart, range, sign.name);
  if (sign.value === undefined && index === chart.measures.length) return chart;
  return patchMeasure(chart, index, { ...sideEffects(sign, chart.measures[index]), [sign.name]: sign.value });
}

/** Either repeat sign, given several bars, stands at both of their ends. */
export function setSign(chart: Chart, range: MeasureRange, sign: Sign): Chart {
  if (range.start === range.end || (sign.name !== 'repeatStart' && sign.name !== 'repeatEnd')) {
    return putSign(chart, range, sign);
  }
  const started = putSign(chart, range, { name: 'repeatStart', value: sign.value });
  return putSign(started, range, { name: 'repeatEnd', value: sign.value });
}
