import { mapParts } from '@/features/style-prefs/style-pref';
import type { BandSetup } from '@/lib/band/band-setup';
import { PARTS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';

export interface LineUp {
  name: string;
  sounds: Record<Part, string | null>;
}

export const LINE_UPS: readonly LineUp[] = [
  { name: 'Piano trio', sounds: { chords: 'grand-piano', layer: null, bass: 'upright-bass', drums: 'jazz-kit' } },
  { name: 'Organ combo', sounds: { chords: 'drawbar-organ', layer: 'jazz-guitar', bass: 'organ-bass', drums: 'jazz-kit' } },
  { name: 'Guitar trio', sounds: { chords: 'jazz-guitar', layer: null, bass: 'upright-bass', drums: 'brush-kit' } },
  { name: 'Vibes quartet', sounds: { chords: 'grand-piano', layer: 'vibraphone', bass: 'upright-bass', drums: 'brush-kit' } },
  { name: 'Unplugged', sounds: { chords: 'steel-guitar', layer: null, bass: 'upright-bass', drums: 'hand-percussion' } },
  { name: 'Electric band', sounds: { chords: 'tine-piano', layer: 'clean-guitar', bass: 'finger-bass', drums: 'studio-kit' } },
];

/** Changes who plays and keeps the levels and fine-tuning. */
export function withLineUp(setup: BandSetup, { sounds }: LineUp): BandSetup {
  return { ...setup, parts: mapParts((part) => ({ ...setup.parts[part], soundId: sounds[part] })) };
}

export function isLineUp(setup: BandSetup, { sounds }: Pick<LineUp, 'sounds'>): boolean {
  return PARTS.every((part) => setup.parts[part].soundId === sounds[part]);
}
