export type QualityFamily = 'major' | 'minor' | 'dominant' | 'altered' | 'suspended' | 'diminished';

export interface Quality {
  /** The spelling in chart links, which songs store too. */
  id: string;
  /** As drawn after the root, with `b` and `#` still typed. */
  symbol: string;
  family: QualityFamily;
  /** Tones above the root: `b3`, `5`, `#11`. */
  degrees: readonly string[];
  /** The same tones in semitones; ninths and above lie past the octave. */
  intervals: readonly number[];
  /** Other ways that people type it. */
  aliases: readonly string[];
}

type Row = [id: string, symbol: string, degrees: string, aliases?: string];

const ROWS: Record<QualityFamily, Row[]> = {
  major: [
    ['', '', '3 5', 'maj M major'],
    ['^7', 'Δ7', '3 5 7', 'maj7 M7 ma7 Δ7 j7 7M'],
    ['6', '6', '3 5 6', 'maj6 M6 add6'],
    ['69', '6/9', '3 5 6 9', '6/9 6add9'],
    ['^', 'Δ', '3 5 7', 'Δ'],
    ['^9', 'Δ9', '3 5 7 9', 'maj9 M9'],
    ['^13', 'Δ13', '3 5 7 9 13', 'maj13 M13'],
    ['^7#11', 'Δ7#11', '3 5 7 #11', 'maj7#11 M7#11 ^#11'],
    ['^9#11', 'Δ9#11', '3 5 7 9 #11', 'maj9#11'],
    ['^7#5', 'Δ7#5', '3 #5 7', 'maj7#5 +^7 ^7+ ^#5'],
    ['add9', 'add9', '3 5 9', 'add2'],
    ['+', '+', '3 #5', 'aug #5 +5'],
    ['5', '5', '5', 'no3'],
  ],
  minor: [
    ['-', 'm', 'b3 5', 'm min mi minor'],
    ['-7', 'm7', 'b3 5 b7', 'm7 min7 mi7'],
    ['-6', 'm6', 'b3 5 6', 'm6 min6'],
    ['-9', 'm9', 'b3 5 b7 9', 'm9 min9'],
    ['-11', 'm11', 'b3 5 b7 9 11', 'm11 min11'],
    ['-69', 'm6/9', 'b3 5 6 9', 'm69 m6/9 -6/9'],
    ['-^7', 'mΔ7', 'b3 5 7', 'mmaj7 mM7 m^7 minmaj7 -maj7 -^'],
    ['-^9', 'mΔ9', 'b3 5 7 9', 'mmaj9 mM9 m^9'],
    ['-add9', 'madd9', 'b3 5 9', 'madd9 madd2 -add2'],
    ['-b6', 'mb6', 'b3 5 b6', 'mb6'],
    ['-#5', 'm#5', 'b3 #5', 'm#5 m+ -+'],
  ],
  dominant: [
    ['7', '7', '3 5 b7', 'dom7'],
    ['9', '9', '3 5 b7 9', '79'],
    ['13', '13', '3 5 b7 9 13', '713'],
    ['7#11', '7#11', '3 5 b7 #11'],
    ['9#11', '9#11', '3 5 b7 9 #11'],
    ['13#11', '13#11', '3 5 b7 9 #11 13'],
    ['7b5', '7b5', '3 b5 b7', '7-5'],
    ['9b5', '9b5', '3 b5 b7 9'],
    ['7#5', '7#5', '3 #5 b7', '7+ +7 aug7 7aug 7+5'],
    ['9#5', '9#5', '3 #5 b7 9', '9+ +9 aug9'],
  ],
  altered: [
    ['7b9', '7b9', '3 5 b7 b9', '7-9'],
    ['7#9', '7#9', '3 5 b7 #9', '7+9'],
    ['7alt', '7alt', '3 #5 b7 #9', 'alt'],
    ['7b13', '7b13', '3 b7 b13'],
    ['13b9', '13b9', '3 5 b7 b9 13'],
    ['13#9', '13#9', '3 5 b7 #9 13'],
    ['7b9b13', '7b9b13', '3 b7 b9 b13', '7b13b9'],
    ['7b9#5', '7b9#5', '3 #5 b7 b9', '7#5b9'],
    ['7b9b5', '7b9b5', '3 b5 b7 b9', '7b5b9'],
    ['7b9#11', '7b9#11', '3 5 b7 b9 #11'],
    ['7b9#9', '7b9#9', '3 5 b7 b9 #9', '7#9b9'],
    ['7#9#5', '7#9#5', '3 #5 b7 #9', '7#5#9'],
    ['7#9b5', '7#9b5', '3 b5 b7 #9', '7b5#9'],
    ['7#9#11', '7#9#11', '3 5 b7 #9 #11'],
  ],
  suspended: [
    ['sus', 'sus', '4 5', 'sus4 4'],
    ['2', '2', '2 5', 'sus2'],
    ['7sus', '7sus', '4 5 b7', '7sus4 sus7'],
    ['9sus', '9sus', '4 5 b7 9', '9sus4 sus9'],
    ['13sus', '13sus', '4 5 b7 9 13', '13sus4'],
    ['11', '11', '5 b7 9 11'],
    ['7b9sus', '7b9sus', '4 5 b7 b9', '7susb9 7sus4b9 7b9sus4'],
    ['7b13sus', '7b13sus', '4 b7 b13', '7susb13'],
    ['7susadd3', '7susadd3', '3 4 5 b7', '7sus4add3'],
  ],
  diminished: [
    ['h7', 'ø7', 'b3 b5 b7', 'ø7'],
    ['o7', '°7', 'b3 b5 bb7', 'dim7 °7'],
    ['o', '°', 'b3 b5', 'dim ° mb5 -b5'],
    ['h', 'ø', 'b3 b5 b7', 'ø'],
    ['-7b5', 'm7b5', 'b3 b5 b7', 'm7b5 min7b5 m7-5'],
    ['h9', 'ø9', 'b3 b5 b7 9', 'ø9 m9b5 -9b5'],
    ['o^7', '°Δ7', 'b3 b5 7', 'dimmaj7 dimM7 o^'],
  ],
};

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];

/** Splits `b13` into its number and its shift in semitones. */
export function parseDegree(degree: string): { step: number; shift: number } {
  const signs = degree.replace(/\d/g, '');
  return { step: Number(degree.slice(signs.length)), shift: signs.startsWith('b') ? -signs.length : signs.length };
}

export function degreeSemitones(degree: string): number {
  const { step, shift } = parseDegree(degree);
  return MAJOR_SCALE[(step - 1) % 7] + (step > 7 ? 12 : 0) + shift;
}

export const QUALITY_FAMILIES = Object.keys(ROWS) as QualityFamily[];

export const QUALITIES: readonly Quality[] = QUALITY_FAMILIES.flatMap((family) =>
  ROWS[family].map(([id, symbol, tones, aliases]) => {
    const degrees = tones.split(' ');
    return { id, symbol, family, degrees, intervals: degrees.map(degreeSemitones), aliases: aliases?.split(' ') ?? [] };
  }),
);

const BY_ID = new Map(QUALITIES.map((quality) => [quality.id, quality]));
const BY_SPELLING = new Map(
  QUALITIES.flatMap((quality) => [quality.id, ...quality.aliases].map((spelling) => [spelling, quality] as const)),
);

export function isQualityId(id: string): boolean {
  return BY_ID.has(id);
}

export function qualityOf(id: string): Quality {
  const quality = BY_ID.get(id);
  if (!quality) throw new Error(`Unknown chord quality "${id}"`);
  return quality;
}

/** The quality that freely typed text plainly means, such as `m7` or `7(b9)`. */
export function qualityFromText(text: string): Quality | undefined {
  const bare = text.replace(/[\s(),]/g, '').replace(/♭/g, 'b').replace(/♯/g, '#');
  return BY_SPELLING.get(bare) ?? BY_SPELLING.get(bare.replace(/[A-Za-z]{3,}/g, (word) => word.toLowerCase()));
}
