import { isQualityId, qualityFromText } from '@/lib/music/chord-table';
import type { NoteName } from '@/lib/music/pitch';
import type { ChordSlot } from '@/lib/music/song';
import { readPlain, writeChartText } from './text';

export interface ChordToken {
  slot: ChordSlot;
  /** Where the text goes on after the chord. */
  end: number;
  isKnown: boolean;
}

/** Qualities that the band has no voicing of. They are shown as written and sound as their nearest relative. */
const NEAREST_QUALITIES = new Map(
  Object.entries({
    '-11': ['-13', 'm13', 'min13'],
    '-^9': ['-^11', '-^13', 'min^11', 'min^13'],
    '^9#11': ['^13#11', 'maj13#11'],
    '^7#11': ['^7b5', 'maj7b5'],
    '^7': ['^7#9', 'maj7#9'],
    '-7': ['-7b6', 'min7b6', '-7#5', 'm7#5'],
    '-9': ['-9b6', 'min9b6'],
    '13': ['7add13', '7(add13)'],
    '': ['add4', 'maj(add4)'],
    '-': ['-add4', 'madd4', 'min(add4)'],
  }).flatMap(([id, spellings]) => spellings.map((spelling) => [spelling, id] as const)),
);

const LONGEST_QUALITY = 16;
/** Root, then a custom quality between asterisks or a run of whatever qualities are made of. */
const CHORD = /([A-G][b#♭♯]?|W)(?:\*([^*|[\]{}<>]{0,40})\*|((?:6\/9|\((?:add|maj|[b#]?\d)[\w#,]{0,12}\)|[\da-z^+#MΔø°♭♯-]){0,40}))/y;
const BASS = /\/([A-G][b#♭♯]?)/y;
/** Letters that are tokens of their own, and so may follow a quality with nothing between. */
const TOKEN_LETTERS = /^[npxrfsl]*$/;

export function slashSlot(): ChordSlot {
  return { beat: 1, root: null, quality: '', bass: null, noChord: false };
}

export function noChordSlot(): ChordSlot {
  return { beat: 1, root: null, quality: '', bass: null, noChord: true };
}

function noteOf(text: string): NoteName {
  return (text.length === 1 ? text : text[0] + (text[1] === 'b' || text[1] === '♭' ? 'b' : '#')) as NoteName;
}

function applyQuality(slot: ChordSlot, spelling: string, isCustom: boolean): boolean {
  const exact = qualityFromText(spelling)?.id;
  const quality = exact ?? NEAREST_QUALITIES.get(spelling);
  if (quality === undefined) return false;
  slot.quality = quality;
  if (spelling && (isCustom || exact === undefined)) slot.writtenQuality = spelling;
  return true;
}

/** How much of the run is the quality: the longest known spelling that only other tokens follow. */
function applyLongestQuality(slot: ChordSlot, run: string): number | undefined {
  if (isQualityId(run)) {
    slot.quality = run;
    return run.length;
  }
  for (let length = Math.min(run.length, LONGEST_QUALITY); length >= 0; length--) {
    if (TOKEN_LETTERS.test(run.slice(length)) && applyQuality(slot, run.slice(0, length), false)) return length;
  }
  return undefined;
}

/** Reads the chord that starts at `start` with a letter from A to G, or with W. One that is not known is N.C. */
export function readChord(text: string, start: number): ChordToken {
  CHORD.lastIndex = start;
  const match = CHORD.exec(text) as RegExpExecArray;
  const root = match[1];
  const slot = slashSlot();
  let end = CHORD.lastIndex;
  let isKnown: boolean;
  if (match[2] === undefined) {
    const length = applyLongestQuality(slot, match[3]);
    isKnown = length !== undefined;
    if (length !== undefined) end = start + root.length + length;
  } else isKnown = applyQuality(slot, readPlain(match[2]).trim(), true);
  if (text[end] === '/') {
    BASS.lastIndex = end;
    const bass = BASS.exec(text);
    if (bass) [slot.bass, end] = [noteOf(bass[1]), BASS.lastIndex];
  }
  if (root === 'W') return { slot: { ...slashSlot(), bass: slot.bass }, end, isKnown: true };
  slot.root = noteOf(root);
  return { slot: isKnown ? slot : noChordSlot(), end, isKnown };
}

export function writeChord({ root, quality, bass, noChord, writtenQuality }: ChordSlot): string {
  if (noChord) return 'n';
  if (!root) return bass ? `W/${bass}` : 'p';
  return root + (writtenQuality ? `*${writeChartText(writtenQuality)}*` : quality) + (bass ? `/${bass}` : '');
}
