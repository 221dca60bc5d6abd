import type { Meter } from '../meter';
import { MAX_MEASURES, metersOf } from '../song';
import type { Chart, Measure } from '../song';
import { rescaleBeats } from './beats';
import { Refusal } from './refusal';

/** Both ends are included. */
export interface MeasureRange {
  start: number;
  end: number;
}

/** A measure away from its chart, with the meter that its beats are counted in. */
export interface LooseMeasure {
  measure: Measure;
  meter: Meter;
}

/** Applies a patch in which `undefined` takes a sign away. An idle patch gives the very same measure. */
function patched(measure: Measure, patch: Partial<Measure>): Measure {
  const entries = Object.entries({ ...measure, ...patch }).filter(([, value]) => value !== undefined);
  const result = Object.fromEntries(entries) as unknown as Measure;
  return JSON.stringify(result) === JSON.stringify(measure) ? measure : result;
}

function isBlank(measure: Measure): boolean {
  return measure.chords.length === 0 && !measure.repeatBar;
}

/** The meter in force in a measure, or in the one that would follow the last. */
export function meterAt(chart: Chart, index: number): Meter {
  return metersOf(chart)[Math.min(index, chart.measures.length - 1)] ?? chart.timeSig;
}

/** A two-bar repeat sign lasts only while its second bar is there and blank. */
function withMeasures(chart: Chart, measures: Measure[]): Chart {
  const isBroken = (measure: Measure, next?: Measure): boolean => measure.repeatBar === 2 && !(next && isBlank(next));
  return {
    ...chart,
    measures: measures.map((measure, index) =>
      isBroken(measure, measures[index + 1]) ? patched(measure, { repeatBar: undefined }) : measure,
    ),
  };
}

export function takeMeasures(chart: Chart, { start, end }: MeasureRange): LooseMeasure[] {
  const meters = metersOf(chart);
  return chart.measures.slice(start, end + 1).map((measure, offset) => ({ measure, meter: meters[start + offset] }));
}

/** Puts measures in the place of others. Every measure keeps its meter, so time signatures are redrawn at the seams. */
function spliceMeasures(chart: Chart, start: number, removed: number, added: readonly LooseMeasure[]): Chart {
  if (chart.measures.length - removed + added.length > MAX_MEASURES) {
    throw new Refusal(`A song holds up to ${MAX_MEASURES} bars.`);
  }
  const all = takeMeasures(chart, { start: 0, end: chart.measures.length - 1 });
  all.splice(start, removed, ...added);
  const measures = all.map(({ measure, meter }, index) => {
    if (index < start || index > start + added.length) return measure;
    return patched(measure, { timeSigChange: index > 0 && meter !== all[index - 1].meter ? meter : undefined });
  });
  return withMeasures({ ...chart, timeSig: all[0]?.meter ?? chart.timeSig }, measures);
}

/** Changes the measures of a range that exist. An idle change gives the very same chart. */
export function patchRange(chart: Chart, { start, end }: MeasureRange, patchOf: (index: number) => Partial<Measure>): Chart {
  const measures = chart.measures.map((measure, index) =>
    index >= start && index <= end ? patched(measure, patchOf(index)) : measure,
  );
  return measures.every((measure, index) => measure === chart.measures[index]) ? chart : withMeasures(chart, measures);
}

function patchAt(chart: Chart, index: number, patch: Partial<Measure>): Chart {
  return patchRange(chart, { start: index, end: index }, () => patch);
}

function closed(chart: Chart): Chart {
  const last = chart.measures.length - 1;
  return last < 0 || chart.measures[last].repeatEnd ? chart : patchAt(chart, last, { endBarline: 'final' });
}

/** The final barline stays at the end of the song when bars are added after it. */
export function insertMeasures(chart: Chart, index: number, added: readonly LooseMeasure[]): Chart {
  const opened = added.map(({ measure, meter }) => ({
    measure: measure.endBarline === 'final' ? patched(measure, { endBarline: undefined }) : measure,
    meter,
  }));
  const grown = spliceMeasures(chart, index, 0, opened);
  const movesFinalBarline = index === chart.measures.length && chart.measures[index - 1]?.endBarline === 'final';
  return movesFinalBarline ? closed(patchAt(grown, index - 1, { endBarline: undefined })) : grown;
}

export function insertBlank(chart: Chart, index: number, meter: Meter): Chart {
  return insertMeasures(chart, index, [{ measure: { chords: [] }, meter }]);
}

export function deleteMeasures(chart: Chart, { start, end }: MeasureRange): Chart {
  const last = chart.measures.length - 1;
  if (start > last) return chart;
  const shortened = spliceMeasures(chart, start, end - start + 1, []);
  return end >= last && chart.measures[last].endBarline === 'final' ? closed(shortened) : shortened;
}

/** Lengthens the song until it has this measure. */
export function reaching(chart: Chart, index: number): Chart {
  const { length } = chart.measures;
  return index < length ? chart : reaching(insertBlank(chart, length, meterAt(chart, length)), index);
}

export function patchMeasure(chart: Chart, index: number, patch: Partial<Measure>): Chart {
  return patchAt(reaching(chart, index), index, patch);
}

/** Sets the meter of a range, moving its chords to the same share of the bar. */
export function setMeter(chart: Chart, range: MeasureRange, meter: Meter): Chart {
  const taken = takeMeasures(chart, range);
  if (taken.length === 0) return range.start === 0 ? { ...chart, timeSig: meter } : insertBlank(chart, range.start, meter);
  if (taken.every((loose) => loose.meter === meter)) return chart;
  const moved = taken.map(({ measure, meter: from }) => ({
    measure: from === meter ? measure : patched(measure, {
      chords: rescaleBeats(measure.chords, from, meter),
      alternates: measure.alternates && rescaleBeats(measure.alternates, from, meter),
    }),
    meter,
  }));
  return spliceMeasures(chart, range.start, taken.length, moved);
}

/** From a measure up to the next change of meter. */
export function meterRun(chart: Chart, start: number): MeasureRange {
  const meters = metersOf(chart);
  const change = meters.findIndex((meter, index) => index > start && meter !== meters[start]);
  return { start, end: (change < 0 ? meters.length : change) - 1 };
}

/** Fills blank bars, which keep their own signs; anywhere else the bars are put in, signs and all. */
export function pasteMeasures(chart: Chart, index: number, copied: readonly LooseMeasure[]): Chart {
  if (copied.length === 0) return chart;
  const targets = takeMeasures(chart, { start: index, end: index + copied.length - 1 });
  const isFree = ({ measure }: LooseMeasure): boolean => isBlank(measure) && !measure.alternates;
  if (!targets.every(isFree)) return insertMeasures(chart, index, copied);
  const overhang = copied.slice(targets.length);
  const grown = overhang.length > 0 ? insertMeasures(chart, chart.measures.length, overhang) : chart;
  const filled = copied.slice(0, targets.length).map(({ measure: { chords, alternates, repeatBar }, meter }, offset) => ({
    measure: patched(grown.measures[index + offset], { chords, alternates, repeatBar }),
    meter,
  }));
  return spliceMeasures(grown, index, filled.length, filled);
}
