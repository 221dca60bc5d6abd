// Writes the glyph widths that charts are laid out with. Run it after changing a chord font.
import { readFileSync, writeFileSync } from 'node:fs';
import { create } from 'fontkit';
import type { Font } from 'fontkit';

import { FONT_FILES } from './font-files';

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset));

const LATIN = [...range(0x20, 0x7e), ...range(0xa1, 0xff), ...'‘’“”–—…'];
const CHARACTERS = {
  hand: [...LATIN, ...'♭♯\ue18a'],
  clean: [...LATIN, 'Δ'],
  signs: [...range(0xe080, 0xe089), ...'\ue047\ue048\ue260\ue262\ue4c0\ue500\ue501\ue870\ue871\ue873'],
};

const lines = (Object.keys(FONT_FILES) as (keyof typeof FONT_FILES)[]).map((face) => {
  const font = create(readFileSync(`node_modules/${FONT_FILES[face]}`)) as Font;
  const widths = CHARACTERS[face]
    .filter((character) => font.hasGlyphForCodePoint(character.charCodeAt(0)))
    .map((character) => [character, font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth / font.unitsPerEm]);
  return `  "${face}": ${JSON.stringify(Object.fromEntries(widths))}`;
});

writeFileSync('src/lib/formats/lead-sheet/glyph-widths.json', `{\n${lines.join(',\n')}\n}\n`);
