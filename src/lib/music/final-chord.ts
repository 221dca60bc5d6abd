import { qualityOf } from './chord-table';
import type { LaidOutBar } from './pass-layout';
import { mod12, pitchClassOf } from './pitch';
import type { Chart, Chord } from './song';

const isAtRest = ({ quality }: Chord): boolean => ['major', 'minor'].includes(qualityOf(quality).family);
const isDominant = ({ quality }: Chord): boolean => ['dominant', 'altered', 'suspended'].includes(qualityOf(quality).family);
const isFifthOf = (chord: Chord, root: Chord['root']): boolean => mod12(pitchClassOf(chord.root) - pitchClassOf(root)) === 7;
const chordsOf = (bar: LaidOutBar): Chord[] => bar.changes.flatMap(({ chord }) => chord ?? []);

/**
 * The chord that the band holds after the last pass: the last one written where the chart has come to rest,
 * and the tonic where it ends on a turnaround. Null where the chart has no chords.
 */
export function finalChord(chart: Chart, lastPass: LaidOutBar[]): Chord | null {
  const chords = lastPass.flatMap(chordsOf);
  if (chords.length === 0) return null;
  const last = chords[chords.length - 1];
  const lastBar = lastPass[lastPass.length - 1];
  const { end, fine } = chart.measures[lastBar.measureIndex];
  const home = tonicChord(chart, chords);

  const isWrittenEnding = fine || chart.measures.slice(0, lastBar.measureIndex + 1).some((measure) => measure.coda);
  const leadsHome = isDominant(last) && isFifthOf(last, chart.keyRoot);
  // END is mostly put on the bar where the tune arrives home, whose other chords turn round for the next chorus.
  if (end) return chordsOf(lastBar).filter((chord) => isOnTonic(chart, chord)).pop() ?? last;
  if (isWrittenEnding && !leadsHome) return last;
  if (isAtRest(last) && (isOnTonic(chart, last) || closesCadence(chords, lastBar))) return last;
  return home;
}

function isOnTonic(chart: Chart, chord: Chord): boolean {
  return pitchClassOf(chord.root) === pitchClassOf(chart.keyRoot);
}

/** A whole bar of one chord after its own dominant: the tune has ended in another key. */
function closesCadence(chords: Chord[], lastBar: LaidOutBar): boolean {
  const last = chords[chords.length - 1];
  const approach = chords.filter(({ root }) => root !== last.root).pop();
  const fillsBar = chordsOf(lastBar).every(({ root }) => root === last.root);
  return fillsBar && approach !== undefined && isDominant(approach) && isFifthOf(approach, last.root);
}

/** The tonic as this chart mostly voices it, so that a blues ends on its seventh and a folk song on a triad. */
function tonicChord(chart: Chart, chords: Chord[]): Chord {
  const counts = new Map<string, number>();
  for (const chord of chords) {
    const { family } = qualityOf(chord.quality);
    const suitsMode = chart.keyMode === 'minor' ? family === 'minor' : family === 'major' || family === 'dominant';
    if (suitsMode && isOnTonic(chart, chord)) counts.set(chord.quality, (counts.get(chord.quality) ?? 0) + 1);
  }
  const [commonest] = [...counts].sort((a, b) => b[1] - a[1]);
  if (commonest) return { root: chart.keyRoot, quality: commonest[0], bass: null };
  // The named key is never heard, so trust the chords: a turnaround leads back to the top.
  return isAtRest(chords[0]) ? chords[0] : { root: chart.keyRoot, quality: chart.keyMode === 'minor' ? '-' : '', bass: null };
}
