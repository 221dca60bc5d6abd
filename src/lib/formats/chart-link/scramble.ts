export const CHART_PREFIX = '1r34LbKcu7';

const BLOCK_LENGTH = 50;
const SHORTEST_SCRAMBLED = 52;

/** For each place in a block, the place that its character comes from. */
const SOURCES = Array.from({ length: BLOCK_LENGTH }, (_, place) => {
  const fromEdge = Math.min(place, BLOCK_LENGTH - 1 - place);
  return fromEdge < 5 || (fromEdge >= 10 && fromEdge < 24) ? BLOCK_LENGTH - 1 - place : place;
});

/** Its own inverse. */
function shuffle(text: string): string {
  const characters = /[\ud800-\udfff]/.test(text) ? Array.from(text) : text.split('');
  const shuffled = characters.slice();
  for (let start = 0; characters.length - start >= SHORTEST_SCRAMBLED; start += BLOCK_LENGTH) {
    for (let place = 0; place < BLOCK_LENGTH; place++) shuffled[start + place] = characters[start + SOURCES[place]];
  }
  return shuffled.join('');
}

/** A chart without the prefix is plain already. */
export function unscramble(field: string): string {
  if (!field.startsWith(CHART_PREFIX)) return field;
  return shuffle(field.slice(CHART_PREFIX.length)).replaceAll('XyQ', '   ').replaceAll('LZ', ' |').replaceAll('Kcl', '| x');
}

export function scramble(chart: string): string {
  return CHART_PREFIX + shuffle(chart.replaceAll('   ', 'XyQ').replaceAll(' |', 'LZ').replaceAll('| x', 'Kcl'));
}
