import type { Part } from '@/lib/band/sounds';

export const PART_NAMES: Record<Part, string> = { chords: 'Chords', layer: 'Layer', bass: 'Bass', drums: 'Drums' };
