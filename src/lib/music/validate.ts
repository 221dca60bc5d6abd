import { playOrder } from './play-order';
import { MAX_TEMPO, MAX_TITLE_LENGTH, MIN_TEMPO } from './song';
import type { Chart, Measure } from './song';

export interface Problem {
  /** A field, or a measure from 0. */
  place: 'title' | 'tempo' | 'measures' | number;
  message: string;
}

function fieldProblems({ title, tempo, measures }: Chart): Problem[] {
  const rules: [isBroken: boolean, place: Problem['place'], message: string][] = [
    [title.trim() === '', 'title', 'Give the song a title.'],
    [title.trim().length > MAX_TITLE_LENGTH, 'title', `A title has up to ${MAX_TITLE_LENGTH} characters.`],
    [!(Number.isInteger(tempo) && tempo >= MIN_TEMPO && tempo <= MAX_TEMPO), 'tempo', `Choose a tempo from ${MIN_TEMPO} to ${MAX_TEMPO}.`],
    [measures.length === 0, 'measures', 'A song needs at least one bar.'],
  ];
  return rules.filter(([isBroken]) => isBroken).map(([, place, message]) => ({ place, message }));
}

/** The band could not play such a chart, nor a link carry it. */
function lengthProblems(measures: readonly Measure[]): Problem[] {
  try {
    playOrder(measures, { isFirstPass: true, isLastPass: true });
    return [];
  } catch (error) {
    return [{ place: 'measures', message: `${(error as Error).message}.` }];
  }
}

const NO_REPEAT_START = 'This repeat end needs a repeat start before it.';
const NO_FIRST_ENDING = 'Ending 2 needs an ending 1 before it.';

function repeatProblems(measures: readonly Measure[]): Problem[] {
  const problems: Problem[] = [];
  let isOpen = false;
  let hasStart = false;
  let hasFirstEnding = false;
  measures.forEach(({ repeatStart, repeatEnd, ending, repeatBar }, place) => {
    if (repeatStart) hasStart = true;
    // A later ending may close the same repeat again.
    if (repeatStart || (ending && hasStart)) isOpen = true;
    if (repeatEnd && !isOpen) {
      problems.push({ place, message: hasStart ? 'This repeat end needs a repeat start of its own.' : NO_REPEAT_START });
    }
    if (repeatEnd) isOpen = false;
    if (ending === 2 && !hasFirstEnding) problems.push({ place, message: NO_FIRST_ENDING });
    if (ending === 1 || ending === 2) hasFirstEnding = ending === 1;
    if (repeatBar && place < repeatBar) problems.push({ place, message: 'This sign has no earlier bars to repeat.' });
  });
  return problems;
}

/** Chart links have one sign for both ends of the leap and tell them apart by order, so the order must be sound. */
function codaProblems(measures: readonly Measure[]): Problem[] {
  const coda = measures.findIndex((measure) => measure.coda);
  const exit = measures.findIndex((measure) => measure.toCoda);
  const hasJumpFrom = (start: number): boolean => measures.slice(start).some(({ jump }) => jump?.to === 'coda');
  const messageAt = (measure: Measure, index: number): string | undefined => {
    if (measure.coda && index > coda) return 'A song has one Coda. Mark the bar that leads to it with To Coda.';
    if (measure.coda && exit < 0 && hasJumpFrom(index)) return 'The Coda belongs after the jump. Did you mean To Coda?';
    const leadsOn = coda >= 0 ? index <= coda : index === exit && hasJumpFrom(index);
    return measure.toCoda && !leadsOn ? 'To Coda needs a Coda after it.' : undefined;
  };
  return measures.flatMap((measure, place) => {
    const message = messageAt(measure, place);
    return message ? [{ place, message }] : [];
  });
}

function measureProblems(measures: readonly Measure[]): Problem[] {
  return [...repeatProblems(measures), ...codaProblems(measures)].sort((a, b) => Number(a.place) - Number(b.place));
}

/**
 * What keeps a chart from being saved: the fields first, then the measures in order. Forum charts bend the finer
 * rules and still play, so a song is not held to one that it broke when it was `opened`.
 */
export function validateChart(chart: Chart, opened?: Chart): Problem[] {
  const inherited = new Set(measureProblems(opened?.measures ?? []).map(({ message }) => message));
  const counts = ({ message }: Problem): boolean =>
    message === NO_REPEAT_START || message === NO_FIRST_ENDING || !inherited.has(message);
  return [...fieldProblems(chart), ...lengthProblems(chart.measures), ...measureProblems(chart.measures).filter(counts)];
}
