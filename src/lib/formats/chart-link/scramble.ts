export const CHART_PREFIX = '1r34LbKcu7';

const BLOCK_LENGTH = 50;
const SHORTEST_SCRAMBLED = 52;
/** Where each character of a block comes from: most change places with their mirror image. */
const SOURCES = Array.from({ length: BLOCK_LENGTH }, (_, place) => {
  const mirror = BLOCK_LENGTH - 1 - place;
  const depth = Math.min(place, mirror);
  return depth < 5 || (depth >= 10 && depth < 24) ? mirror : place;
});
const SURROGATE = /[\ud800-\udfff]/;
const block = SOURCES.slice();

/** Its own inverse. It counts characters, of which an emoji is one. */
function shuffle(text: string): string {
  const characters = SURROGATE.test(text) ? Array.from(text) : null;
  const { length } = characters ?? text;
  let shuffled = '';
  let start = 0;
  for (; length - start >= SHORTEST_SCRAMBLED; start += BLOCK_LENGTH) {
    shuffled += characters ? shuffleCharacters(characters, start) : shuffleCodes(text, start);
  }
  return shuffled + (characters ? characters.slice(start).join('') : text.slice(start));
}

function shuffleCharacters(characters: string[], start: number): string {
  return SOURCES.map((source) => characters[start + source]).join('');
}

function shuffleCodes(text: string, start: number): string {
  for (let place = 0; place < BLOCK_LENGTH; place++) block[place] = text.charCodeAt(start + SOURCES[place]);
  return String.fromCharCode.apply(null, block);
}

/** A chart without the prefix is plain already. */
export function unscramble(field: string): string {
  if (!field.startsWith(CHART_PREFIX)) return field;
  return shuffle(field.slice(CHART_PREFIX.length)).replaceAll('XyQ', '   ').replaceAll('LZ', ' |').replaceAll('Kcl', '| x');
}

export function scramble(chart: string): string {
  return CHART_PREFIX + shuffle(chart.replaceAll('   ', 'XyQ').replaceAll(' |', 'LZ').replaceAll('| x', 'Kcl'));
}
