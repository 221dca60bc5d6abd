/**
 * The beat, from 1, that each symbol of a bar starts on. `cells` are the symbols' places among the bar's
 * `cellCount` cells, the first being 0.
 */
export function beatsOfCells(cells: readonly number[], cellCount: number, beatCount: number): number[] {
  const count = cells.length;
  const splitsInHalf = beatCount === 3 && count === 2 && cells[1] * 2 === cellCount;
  const beats: number[] = [];
  for (let index = 0, previous = 0; index < count; index++) {
    const exact = 1 + (cells[index] * beatCount) / cellCount;
    const latest = beatCount - (count - 1 - index);
    previous = splitsInHalf || count > beatCount ? exact : Math.min(latest, Math.max(previous + 1, Math.ceil(exact)));
    beats.push(previous);
  }
  return beats;
}

export interface BarGrid {
  cells: readonly number[];
  beats: readonly number[];
  cellCount: number;
  beatCount: number;
  alternateCount: number;
}

/** An alternate chord starts with the symbol under it, or else where its cell falls. */
export function beatOfAlternate(cell: number, { cells, beats, cellCount, beatCount, alternateCount }: BarGrid): number {
  const under = cells.indexOf(cell);
  if (under >= 0) return beats[under];
  const offset = (cell * beatCount) / cellCount;
  return Math.max(cells.length, alternateCount) > beatCount ? 1 + offset : Math.min(beatCount, 1 + Math.ceil(offset));
}
