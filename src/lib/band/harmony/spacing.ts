/** By interval in semitones, the lowest note on which it still sounds clear. Wider ones are clear anywhere. */
const LOW_INTERVAL_LIMITS = [0, 55, 52, 48, 47, 45, 46];

export function lowestClearKey(interval: number): number {
  return LOW_INTERVAL_LIMITS[interval] ?? 0;
}

export function meanKey(keys: readonly number[]): number {
  let sum = 0;
  for (let voice = 0; voice < keys.length; voice++) sum += keys[voice];
  return sum / keys.length;
}

/** Semitones that the voices move on average, paired from the top. `shift` is added to each of `to`. */
export function movement(from: readonly number[], to: readonly number[], shift = 0): number {
  const voices = Math.min(from.length, to.length);
  let sum = 0;
  for (let voice = 1; voice <= voices; voice++) {
    const step = to[to.length - voice] + shift - from[from.length - voice];
    sum += step < 0 ? -step : step;
  }
  return voices ? sum / voices : 0;
}
