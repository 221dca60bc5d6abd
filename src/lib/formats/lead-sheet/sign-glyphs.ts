import type { Block, Ink } from './drawing';
import { setSign } from './lettering';

/** Each glyph's size beside chords of size 1, and how far it reaches above and below its baseline. */
const GLYPHS = {
  segno: { text: '\ue047', scale: 0.72, ascent: 0.87, descent: 0 },
  coda: { text: '\ue048', scale: 0.76, ascent: 0.74, descent: 0.12 },
  fermata: { text: '\ue4c0', scale: 0.95, ascent: 0.37, descent: 0 },
  simile: { text: '\ue500', scale: 1.05, ascent: 0.25, descent: 0.25 },
  doubleSimile: { text: '\ue501', scale: 1.05, ascent: 0.25, descent: 0.25 },
};
const OUTLINE = 0.02;

export type SignName = keyof typeof GLYPHS;

export function signBlock(name: SignName, chordSize: number, ink: Ink = 'sign'): Block {
  const { text, scale, ascent, descent } = GLYPHS[name];
  const size = scale * chordSize;
  const { runs, end } = setSign(text, { x: 0, y: -descent * size, size, ink }, OUTLINE);
  return { runs, boxes: [], width: end, height: (ascent + descent) * size };
}
