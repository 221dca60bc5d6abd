import type { Style, StyleEntry, StyleFamily } from './style';
import { BLUES, ROADHOUSE_BLUES } from './style-book/blues';
import { BRAZILIAN, BRAZILIAN_ROOTS } from './style-book/brazilian';
import { HISPANIC } from './style-book/hispanic';
import { JAZZ_STRAIGHT } from './style-book/jazz-straight';
import { JAZZ_SWING } from './style-book/jazz-swing';
import { POP_ROCK } from './style-book/pop-rock';
import { SOUL_DANCE } from './style-book/soul-dance';

export type { Style };

export const STYLE_FAMILIES: readonly StyleFamily[] = ['Jazz', 'Latin', 'Pop', 'Blues'];

export const STYLE_PACKS = [{ id: 'brazil', name: 'Brazilian Roots' }, { id: 'blues', name: 'Roadhouse Blues' }];

export const DEFAULT_STYLE_ID = 'medium-swing';

/** Lower case, without accents or punctuation. */
export function plainWords(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').toLowerCase().replace(/[^a-z0-9]+/g, ' ').trim();
}

function shelve(family: StyleFamily, packId: string | null, entries: StyleEntry[]): Style[] {
  return entries.map(({ sounds: [chords, bass, drums, layer = null], ...entry }) => (
    { ...entry, id: plainWords(entry.name).replace(/ /g, '-'), family, packId, defaultSounds: { chords, layer, bass, drums } }
  ));
}

export const STYLES: readonly Style[] = [
  ...shelve('Jazz', null, [...JAZZ_SWING, ...JAZZ_STRAIGHT]),
  ...shelve('Latin', null, [...BRAZILIAN, ...HISPANIC]),
  ...shelve('Pop', null, [...POP_ROCK, ...SOUL_DANCE]),
  ...shelve('Blues', null, BLUES),
  ...shelve('Latin', 'brazil', BRAZILIAN_ROOTS),
  ...shelve('Blues', 'blues', ROADHOUSE_BLUES),
];

const BY_ID = new Map(STYLES.map((style) => [style.id, style]));

/** An unknown id gives the default style. */
export function styleOf(id: string): Style {
  return BY_ID.get(id) ?? (BY_ID.get(DEFAULT_STYLE_ID) as Style);
}

/** What plays in place of a style whose pack is not owned. */
export function includedStyleFor(style: Style): Style {
  return style.standInId ? styleOf(style.standInId) : style;
}
