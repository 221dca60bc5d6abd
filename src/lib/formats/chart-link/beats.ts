/**
 * The beat, from 1, that each symbol of a bar starts on. `cells` are the symbols' places among the bar's
 * `cellCount` cells, the first being 0.
 */
export function beatsOfCells(cells: readonly number[], cellCount: number, beatCount: number): number[] {
  const splitsInHalf = beatCount === 3 && cells.length === 2 && cells[1] * 2 === cellCount;
  if (splitsInHalf || cells.length > beatCount) return cells.map((cell) => 1 + (cell * beatCount) / cellCount);
  let previous = 0;
  return cells.map((cell, index) => {
    const latest = beatCount - (cells.length - 1 - index);
    return (previous = Math.min(latest, Math.max(previous + 1, 1 + Math.ceil((cell * beatCount) / cellCount))));
  });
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
