import type { Jump, Measure, SectionMark } from '@/lib/music/song';

const JUMP_TARGETS = { coda: 'Coda', fine: 'Fine', 1: '1st ending', 2: '2nd ending', 3: '3rd ending' };

export function sectionName(mark: SectionMark): string {
  return mark[0].toUpperCase() + mark.slice(1);
}

function jumpText({ from, to }: Jump): string {
  return `${from} al ${JUMP_TARGETS[to]}`;
}

/** The words that steer the form, written under the end of a measure. */
export function directionsOf({ fine, end, jump }: Measure): string[] {
  return [fine && 'Fine', end && 'END', jump && jumpText(jump)].filter((text) => text !== undefined);
}

/** Every sign of a measure in words, for a screen reader. */
export function describeSigns(measure: Measure): string {
  return [
    measure.sectionMark && `Section ${sectionName(measure.sectionMark)}`,
    measure.timeSigChange && `${measure.timeSigChange} time`,
    measure.segno && 'Segno',
    measure.coda && 'Coda',
    measure.repeatStart && 'Repeat starts',
    measure.ending && `Ending ${measure.ending}`,
    measure.fermata && 'Fermata',
    measure.repeatEnd && 'Repeat ends',
    measure.repeatCount && `${measure.repeatCount} times`,
    measure.toCoda && 'To coda',
    ...directionsOf(measure),
    ...(measure.texts ?? []),
  ]
    .filter(Boolean)
    .join(', ');
}
