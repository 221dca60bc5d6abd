import type { Key } from '../key';
import { mod12, pitchClassOf } from '../pitch';
import type { Chart } from '../song';
import { transposeChart } from '../transpose';

export type Details = Partial<Pick<Chart, 'title' | 'composer' | 'styleId' | 'tempo'>>;

/** The author's name for the feel goes with the style that it described. */
export function setDetails(chart: Chart, details: Details): Chart {
  const { styleLabel: _label, ...unlabelled } = chart;
  return { ...((details.styleId ?? chart.styleId) === chart.styleId ? chart : unlabelled), ...details };
}

export function hasPitches({ measures }: Chart): boolean {
  return measures.some(({ chords, alternates }) => alternates || chords.some(({ root, bass }) => root ?? bass));
}

export function setKey(chart: Chart, key: Key, movesChords: boolean): Chart {
  const semitones = movesChords ? mod12(pitchClassOf(key.root) - pitchClassOf(chart.keyRoot)) : 0;
  return { ...transposeChart({ ...chart, keyMode: key.mode }, semitones), keyRoot: key.root };
}
