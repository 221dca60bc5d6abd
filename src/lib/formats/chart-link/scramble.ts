export const CHART_PREFIX = '1r34LbKcu7';

const BLOCK_LENGTH = 50;
const SHORTEST_SCRAMBLED = 52;
const IN_PLACE = Array.from({ length: BLOCK_LENGTH }, (_, place) => place);
/** Where each character of a block comes from: most change places with their mirror image. */
const MIRRORED = IN_PLACE.map((place) => {
  const mirror = BLOCK_LENGTH - 1 - place;
  const depth = Math.min(place, mirror);
  return depth < 5 || (depth >= 10 && depth < 24) ? mirror : place;
});
const SURROGATE = /[\ud800-\udfff]/;
const [X, SMALL_Y, Q, L, Z, K, SMALL_C, SMALL_L, SPACE, BARLINE, SMALL_X] = codePointsOf('XyQLZKcl |x');
/** A token has this many characters before its last, at most. */
const LOOK_BACK = 2;
/** A block's characters, after the last of the block before, with which a token may have begun. */
const codes = new Array<number>(LOOK_BACK + BLOCK_LENGTH).fill(0);

/** A typed array, since a list of a long text's characters takes many times its size in memory. */
function codePointsOf(text: string): Uint32Array {
  const points = new Uint32Array(text.length);
  let count = 0;
  for (const character of text) points[count++] = character.codePointAt(0) as number;
  return points.subarray(0, count);
}

/** Expands the token that ends at `last`, if there is one. Each is as long as what it stands for. */
function expandToken(last: number): void {
  const code = codes[last];
  if (code === Z && codes[last - 1] === L) {
    codes[last - 1] = SPACE;
    codes[last] = BARLINE;
  } else if (code === Q && codes[last - 2] === X && codes[last - 1] === SMALL_Y) {
    codes[last - 2] = codes[last - 1] = codes[last] = SPACE;
  } else if (code === SMALL_L && codes[last - 2] === K && codes[last - 1] === SMALL_C) {
    codes[last - 2] = BARLINE;
    codes[last - 1] = SPACE;
    codes[last] = SMALL_X;
  }
}

/** Its own inverse. It counts characters, of which an emoji is one. Expanding on the way saves a pass for each token. */
function shuffle(text: string, isExpanding: boolean): string {
  const points = SURROGATE.test(text) ? codePointsOf(text) : null;
  const length = points ? points.length : text.length;
  let shuffled = '';
  codes.fill(SPACE);
  for (let start = 0; start < length; start += BLOCK_LENGTH) {
    const left = length - start;
    const sources = left >= SHORTEST_SCRAMBLED ? MIRRORED : IN_PLACE;
    const size = Math.min(BLOCK_LENGTH, left);
    for (let place = 0; place < size; place++) {
      const code = (codes[LOOK_BACK + place] = points ? points[start + sources[place]] : text.charCodeAt(start + sources[place]));
      if (code >= Q && isExpanding && (code === Q || code === Z || code === SMALL_L)) expandToken(LOOK_BACK + place);
    }
    const settled = left > BLOCK_LENGTH ? BLOCK_LENGTH : LOOK_BACK + left;
    shuffled += points ? String.fromCodePoint(...codes.slice(0, settled)) : String.fromCharCode.apply(null, codes).slice(0, settled);
    for (let place = 0; place < LOOK_BACK; place++) codes[place] = codes[BLOCK_LENGTH + place];
  }
  // The first block had blanks to look back on.
  return shuffled.slice(LOOK_BACK);
}

/** A chart without the prefix is plain already. */
export function unscramble(field: string): string {
  return field.startsWith(CHART_PREFIX) ? shuffle(field.slice(CHART_PREFIX.length), true) : field;
}

export function scramble(chart: string): string {
  return CHART_PREFIX + shuffle(chart.replaceAll('   ', 'XyQ').replaceAll(' |', 'LZ').replaceAll('| x', 'Kcl'), false);
}
