import { parseDegree, QUALITIES } from '@/lib/music/chord-table';
import type { Quality } from '@/lib/music/chord-table';
import { accidentalShift, letterOf } from '@/lib/music/pitch';
import type { NoteName } from '@/lib/music/pitch';
import type { Chord } from '@/lib/music/song';

/** MusicXML's kinds with the tones that they imply, by the quality ids that they suit. The first match wins. */
const KINDS: [ids: RegExp, kind: string, tones: string][] = [
  [/sus/, 'suspended-fourth', '4 5'],
  [/^2/, 'suspended-second', '2 5'],
  [/^5/, 'power', '5'],
  [/^\+/, 'augmented', '3 #5'],
  [/^o7/, 'diminished-seventh', 'b3 b5 bb7'],
  [/^o/, 'diminished', 'b3 b5'],
  [/^h|^-7b5/, 'half-diminished', 'b3 b5 b7'],
  [/^-\^/, 'major-minor', 'b3 5 7'],
  [/^-11/, 'minor-11th', 'b3 5 b7 9 11'],
  [/^-9/, 'minor-ninth', 'b3 5 b7 9'],
  [/^-7/, 'minor-seventh', 'b3 5 b7'],
  [/^-6/, 'minor-sixth', 'b3 5 6'],
  [/^-/, 'minor', 'b3 5'],
  [/^\^13/, 'major-13th', '3 5 7 9 11 13'],
  [/^\^9/, 'major-ninth', '3 5 7 9'],
  [/^\^/, 'major-seventh', '3 5 7'],
  [/^13/, 'dominant-13th', '3 5 b7 9 11 13'],
  [/^11/, 'dominant-11th', '3 5 b7 9 11'],
  [/^9/, 'dominant-ninth', '3 5 b7 9'],
  [/^7/, 'dominant', '3 5 b7'],
  [/^6/, 'major-sixth', '3 5 6'],
  [/^/, 'major', '3 5'],
];

const NO_CHORD = '<root><root-step text="">C</root-step></root><kind text="N.C.">none</kind>';

/** An altered tone counts from the kind's own; an added one from a dominant chord's, whose seventh is flat. */
function degreeXml(degree: string, implied: string[]): string {
  const { step, shift } = parseDegree(degree);
  const replaced = implied.map(parseDegree).find((tone) => tone.step === step);
  const alter = shift - (replaced?.shift ?? (step === 7 ? -1 : 0));
  return (
    `<degree print-object="no"><degree-value>${step}</degree-value><degree-alter>${alter}</degree-alter>` +
    `<degree-type>${replaced ? 'alter' : 'add'}</degree-type></degree>`
  );
}

function qualityXml({ id, symbol, degrees }: Quality): { kind: string; degrees: string } {
  const [, kind, tones] = KINDS.find(([ids]) => ids.test(id)) ?? KINDS[KINDS.length - 1];
  const implied = tones.split(' ');
  const extra = degrees.filter((degree) => !implied.includes(degree));
  const text = symbol.replace(/^Δ$/, 'Δ7').replace('Δ', 'maj');
  return { kind: `<kind text="${text}">${kind}</kind>`, degrees: extra.map((degree) => degreeXml(degree, implied)).join('') };
}

const QUALITY_XML = Object.fromEntries(QUALITIES.map((quality) => [quality.id, qualityXml(quality)]));

function pitchXml(role: 'root' | 'bass', note: NoteName): string {
  const alter = accidentalShift(note);
  return `<${role}><${role}-step>${letterOf(note)}</${role}-step>${alter ? `<${role}-alter>${alter}</${role}-alter>` : ''}</${role}>`;
}

/** A chord symbol, `offset` divisions after the note that follows it. Null is N.C. */
export function harmonyXml(chord: Chord | null, offset: number, isAlternate: boolean): string {
  const quality = chord && QUALITY_XML[chord.quality];
  const bass = chord?.bass ? pitchXml('bass', chord.bass) : '';
  const symbol = quality ? pitchXml('root', chord.root) + quality.kind + bass + quality.degrees : NO_CHORD;
  const attributes = isAlternate ? ' type="alternate" font-size="small" relative-y="25"' : '';
  return `      <harmony${attributes}>${symbol}${offset ? `<offset sound="yes">${offset}</offset>` : ''}</harmony>\n`;
}
