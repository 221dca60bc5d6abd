export const LOUDNESS_HOP_SECONDS = 0.1;

/** -70 LUFS. */
const SILENT_POWER = 1.17e-7;

/**
 * Integrated loudness in LUFS by ITU-R BS.1770, from the K-weighted power of all channels in each hop.
 * Where the powers are estimates, a block near the gate counts in part: a `doubt` of 0.1 spans about ±1 dB.
 */
export function gatedLoudness(hopPowers: number[], doubt = 0): number {
  const meanAbove = (gate: number): number => {
    let sum = 0;
    let count = 0;
    for (let hop = 3; hop < hopPowers.length; hop++) {
      const power = (hopPowers[hop - 3] + hopPowers[hop - 2] + hopPowers[hop - 1] + hopPowers[hop]) / 4;
      const margin = (power - gate) / (power + gate);
      if (margin <= -doubt) continue;
      const weight = margin >= doubt ? 1 : 0.5 + margin / (2 * doubt);
      sum += weight * power;
      count += weight;
    }
    return count && sum / count;
  };
  return -0.691 + 10 * Math.log10(meanAbove(Math.max(SILENT_POWER, meanAbove(SILENT_POWER) / 10)));
}
