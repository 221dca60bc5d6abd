export const CHART_PREFIX = '1r34LbKcu7';

const BLOCK_LENGTH = 50;
const SHORTEST_SCRAMBLED = 52;
/** Each of these changes places with its mirror image in the block. */
const SWAPPED_PLACES = [0, 1, 2, 3, 4, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23];
/** The arguments of one call must fit on the stack. */
const MOST_CODES_AT_ONCE = 4096;

function codesOf(text: string): number[] {
  if (/[\ud800-\udfff]/.test(text)) return Array.from(text, (character) => character.codePointAt(0) as number);
  const codes = new Array<number>(text.length);
  for (let index = 0; index < text.length; index++) codes[index] = text.charCodeAt(index);
  return codes;
}

/** Its own inverse. */
function shuffle(text: string): string {
  const codes = codesOf(text);
  for (let start = 0; codes.length - start >= SHORTEST_SCRAMBLED; start += BLOCK_LENGTH) {
    for (let index = 0; index < SWAPPED_PLACES.length; index++) {
      const left = start + SWAPPED_PLACES[index];
      const right = start + BLOCK_LENGTH - 1 - SWAPPED_PLACES[index];
      const code = codes[left];
      codes[left] = codes[right];
      codes[right] = code;
    }
  }
  const toText = codes.length === text.length ? String.fromCharCode : String.fromCodePoint;
  if (codes.length <= MOST_CODES_AT_ONCE) return toText.apply(null, codes);
  let shuffled = '';
  for (let start = 0; start < codes.length; start += MOST_CODES_AT_ONCE) {
    shuffled += toText.apply(null, codes.slice(start, start + MOST_CODES_AT_ONCE));
  }
  return shuffled;
}

/** A chart without the prefix is plain already. */
export function unscramble(field: string): string {
  if (!field.startsWith(CHART_PREFIX)) return field;
  return shuffle(field.slice(CHART_PREFIX.length)).replace(/XyQ/g, '   ').replace(/LZ/g, ' |').replace(/Kcl/g, '| x');
}

export function scramble(chart: string): string {
  return CHART_PREFIX + shuffle(chart.replaceAll('   ', 'XyQ').replaceAll(' |', 'LZ').replaceAll('| x', 'Kcl'));
}
