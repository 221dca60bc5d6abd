/** An invisible character that keeps typed text from being read as anything else. */
const WORD_JOINER = '\u2060';

const SORTED_TITLE = /^(.+), (The|A)$/s;
const TWO_WORDS = /^(\S+)(\s+)(\S+)$/;

export function readPlain(stored: string): string {
  return stored.includes(WORD_JOINER) ? stored.replaceAll(WORD_JOINER, '') : stored;
}

/** No field can carry `=`. */
export function writePlain(text: string): string {
  return text.replaceAll('=', '').trim();
}

/** `Quiet Road, The` is "The Quiet Road". */
export function readTitle(stored: string): string {
  const sorted = SORTED_TITLE.exec(stored.trim());
  return readPlain(sorted ? `${sorted[2]} ${sorted[1]}` : stored.trim());
}

export function writeTitle(title: string): string {
  const plain = writePlain(title);
  const sorted = plain.replace(/^The (\S.*)$/s, '$1, The');
  return readTitle(sorted) === plain ? sorted : plain + WORD_JOINER;
}

/** Two words are stored surname first. Swapping again restores them, so this both reads and writes. */
export function swapNames(composer: string): string {
  const words = TWO_WORDS.exec(composer.trim());
  return words ? words[3] + words[2] + words[1] : composer.trim();
}

/** Text inside a chart, clear of the three compression tokens. */
export function writeChartText(text: string): string {
  return writePlain(text).replace(/X(?=yQ)|L(?=Z)|K(?=cl)/g, `$&${WORD_JOINER}`);
}

/** Marks a comment as display only, so that it is taken neither for a height nor for an instruction. */
export function verbatim(comment: string): string {
  return WORD_JOINER + comment;
}
