import type { Face, Ink, Run } from './drawing';
import glyphWidths from './glyph-widths.json';

export type ChordFont = 'handwritten' | 'clean';

interface Glyph {
  face: Face;
  text: string;
  scale: number;
  rise?: number;
  outline?: number;
  /** Room on each side, for music glyphs, which come with none. */
  margin?: number;
}

interface Typeface {
  face: Face;
  /** Brings capitals to `CAP_HEIGHT`. */
  scale: number;
  /** The narrowest that its letters still read well. */
  minSqueeze: number;
  /** Signs that the face lacks or draws badly. */
  substitutes: Record<string, Glyph>;
}

export const CAP_HEIGHT = 0.72;
export const FONT_FAMILIES: Record<Face, string> = { hand: 'ChordHand', clean: 'ChordClean', signs: 'ChordSigns' };

export const TYPEFACES: Record<ChordFont, Typeface> = {
  handwritten: {
    face: 'hand',
    scale: 0.94,
    minSqueeze: 0.68,
    substitutes: {
      Δ: { face: 'hand', text: '\ue18a', scale: 0.9 },
      ø: { face: 'signs', text: '\ue871', scale: 1.1, rise: 0.12, outline: 0.035, margin: 0.05 },
      '°': { face: 'signs', text: '\ue870', scale: 0.85, rise: 0.27, outline: 0.075, margin: 0.06 },
    },
  },
  clean: {
    face: 'clean',
    scale: 1.03,
    minSqueeze: 0.76,
    substitutes: {
      '♭': { face: 'signs', text: '\ue260', scale: 1.1, rise: 0.27, outline: 0.04, margin: 0.05 },
      '♯': { face: 'signs', text: '\ue262', scale: 1.08, rise: 0.43, outline: 0.035, margin: 0.05 },
      Δ: { face: 'signs', text: '\ue873', scale: 1.3, rise: 0.02, outline: 0.025, margin: 0.04 },
      ø: { face: 'signs', text: '\ue871', scale: 1.1, rise: 0.12, outline: 0.035, margin: 0.05 },
      '°': { face: 'signs', text: '\ue870', scale: 0.85, rise: 0.27, outline: 0.075, margin: 0.06 },
    },
  },
};

const WIDTHS: Record<Face, Record<string, number | undefined>> = glyphWidths;
/** The system draws what the font lacks; this leaves room for a full-width character or an emoji. */
const UNKNOWN_WIDTH = 1.2;

export function advanceOf(text: string, face: Face): number {
  let advance = 0;
  for (const character of text) advance += WIDTHS[face][character] ?? UNKNOWN_WIDTH;
  return advance;
}

export interface Pen {
  x: number;
  y: number;
  size: number;
  ink: Ink;
}

export interface Lettering {
  runs: Run[];
  /** Where the next letter would start. */
  end: number;
}

function setGlyphs(glyphs: Glyph[], { x, y, size, ink }: Pen): Lettering {
  let end = x;
  const runs = glyphs.map(({ face, text, scale, rise = 0, outline = 0, margin = 0 }) => {
    const run = { text, face, x: end + margin * size, y: y - rise * size, size: size * scale, squeeze: 1, outline, ink };
    end += (advanceOf(text, face) * scale + 2 * margin) * size;
    return run;
  });
  return { runs, end };
}

export function setText(text: string, font: ChordFont, pen: Pen): Lettering {
  const { face, scale, substitutes } = TYPEFACES[font];
  const pieces = text.split(/([♭♯Δø°])/).filter(Boolean);
  const glyphOf = (piece: string) => (piece.length === 1 && substitutes[piece]) || { face, text: piece, scale };
  return setGlyphs(pieces.map(glyphOf), pen);
}

/** Sets glyphs of the music font. */
export function setSign(text: string, pen: Pen, outline = 0): Lettering {
  return setGlyphs([{ face: 'signs', text, scale: 1, outline }], pen);
}
