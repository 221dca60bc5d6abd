import type { Random } from '@/lib/music/random';
import type { Scene } from '../scene';

const VELOCITY_SPREAD = 0.1;

export function pulsesOf(seconds: number, { tempo }: Scene): number {
  return (seconds * tempo) / 60;
}

/** A stroke's velocity, louder as the choruses build and never twice quite the same. */
export function velocityOf(level: number, { energy }: Scene, random: Random): number {
  const velocity = level * (0.86 + 0.28 * energy) * (1 + (random() - 0.5) * VELOCITY_SPREAD);
  return Math.max(1, Math.min(127, Math.round(velocity)));
}

/** How late a stroke comes, in pulses. Each is measured from the grid, so the time never drifts. */
export function looseness(lagSeconds: number, spreadSeconds: number, scene: Scene, random: Random): number {
  return pulsesOf(lagSeconds + (random() - random()) * spreadSeconds, scene);
}
