import { closesPassage, endingsOf, repeatsOf } from '@/lib/music/play-order-signs';
import type { Measure } from '@/lib/music/song';

/** A last ending has no closing sign, so its bracket fades out after this many bars at most. */
const OPEN_BRACKET_BARS = 2;

function barlineXml(location: 'left' | 'right', style: string, ending: string, repeat: string): string {
  if (!style && !ending) return '';
  return `      <barline location="${location}">${style && `<bar-style>${style}</bar-style>`}${ending}${repeat}</barline>\n`;
}

/** The element that ends each bracket, by its last measure. */
function bracketEnds(measures: readonly Measure[]): Map<number, string> {
  const ends = new Map<number, string>();
  for (const [start, { number, close }] of endingsOf(measures)) {
    let last = close ?? start;
    const goesOn = (): boolean => last + 1 < measures.length && !closesPassage(measures, last) && measures[last + 1].ending === undefined;
    while (close === undefined && last < start + OPEN_BRACKET_BARS - 1 && goesOn()) last++;
    ends.set(last, `<ending number="${number}" type="${close === undefined ? 'discontinue' : 'stop'}"/>`);
  }
  return ends;
}

function closingStyle(measure: Measure, next: Measure | undefined): string {
  if (measure.repeatEnd || measure.endBarline === 'final' || !next) return 'light-heavy';
  return measure.endBarline ?? next.doubleBarStart ? 'light-light' : '';
}

/** The barlines that open and close each measure, with their repeats and ending brackets. */
export function barlinesXml(measures: readonly Measure[]): { left: string; right: string }[] {
  const repeats = repeatsOf(measures);
  const ends = bracketEnds(measures);
  return measures.map((measure, index) => {
    const { repeatStart, ending } = measure;
    const times = repeats.get(index)?.times;
    const bracket = ending === undefined ? '' : `<ending number="${ending}" type="start">${ending}.</ending>`;
    const backward = times === undefined ? '' : `<repeat direction="backward"${times === 2 ? '' : ` times="${times}"`}/>`;
    return {
      left: barlineXml('left', repeatStart ? 'heavy-light' : '', bracket, repeatStart ? '<repeat direction="forward"/>' : ''),
      right: barlineXml('right', closingStyle(measure, measures[index + 1]), ends.get(index) ?? '', backward),
    };
  });
}
