export const METERS = [
  '4/4', '3/4', '2/4', '5/4', '6/4', '7/4', '2/2', '3/2', '3/8', '5/8', '6/8', '7/8', '9/8', '12/8',
] as const;

export type Meter = (typeof METERS)[number];

/** The meter's upper number: the unit in which a chord's `beat` is counted. */
export function beatsInBar(meter: Meter): number {
  return parseInt(meter, 10);
}

export function beatUnit(meter: Meter): number {
  return Number(meter[meter.length - 1]);
}

export function isCompound(meter: Meter): boolean {
  return meter === '6/8' || meter === '9/8' || meter === '12/8';
}

/** How many quarter notes one count of the tempo lasts: a dotted quarter in compound meters. */
export function quartersPerPulse(meter: Meter): number {
  return isCompound(meter) ? 1.5 : 1;
}

/** The bar's length in counts of the tempo: 4 in 4/4, 2/2 and 12/8, and 3.5 in 7/8. */
export function pulsesInBar(meter: Meter): number {
  return (beatsInBar(meter) * 4) / beatUnit(meter) / quartersPerPulse(meter);
}
