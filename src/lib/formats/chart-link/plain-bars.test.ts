import { pick, seededRandom } from '@/lib/music/random';

import { createKnownBars } from './plain-bars';
import { readMeasures } from './read-measures';

const CELLS = ['C^7,', 'D-7 ', 'G7sus,', 'sAb7alt,', 'lF#h7/C ', 'E', 'C7b9b11,', ' ', ' ', ','];
const BARLINES = ['|', '|', '|', '|', '| x  |', '][', '}', '|T34', '|T54', 'Z'];

test('bars that are remembered read as they do token by token', () => {
  const knownBars = createKnownBars();
  for (let seed = 0; seed < 500; seed++) {
    const random = seededRandom(seed);
    const bar = () => Array.from({ length: 1 + Math.floor(random() * 5) }, () => pick(random, CELLS)).join('');
    const bars = Array.from({ length: 24 }, () => [bar(), pick(random, BARLINES)]);
    // A line break means nothing in a chart, but a bar with one is not plain.
    const [plain, broken] = ['', '\n'].map((gap) => bars.map((parts) => parts.join(gap)).join(''));
    expect(readMeasures(plain, knownBars)).toEqual(readMeasures(broken));
  }
});
