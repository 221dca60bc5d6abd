import { isDeepStrictEqual } from 'node:util';

import { readChartLinks } from '@/lib/formats/chart-link/read';
import { writeChartLink } from '@/lib/formats/chart-link/write';
import { resolveHarmony } from '@/lib/music/harmony';
import { playOrder } from '@/lib/music/play-order';
import { readShared } from '@test/support/shared';
import { sharedCharts, sharedLinkFiles } from '@test/support/shared-charts';

function readingOf({ index, storedTitle, chart: { measures } }, hasBars) {
  const bars = resolveHarmony(measures).map((changes) =>
    changes.map(({ chord }) => (chord ? [chord.root, chord.quality, chord.bass] : [null, '', null])),
  );
  const order = playOrder(measures, { isFirstPass: true, isLastPass: true }).map((measure) => measure + 1);
  return JSON.stringify([index, storedTitle, hasBars ? bars : null, order]);
}

test.each(sharedLinkFiles())('%s gives the expected titles, bars and play order', (file) => {
  const expected = JSON.parse(readShared('charts', 'expected', file.replace(/\.\w+$/, '.json')));
  const { songs, skipped } = readChartLinks(readShared('charts', 'links', file));
  expect(skipped).toEqual([]);
  expect(songs.map((song) => readingOf(song, expected[song.index].bars !== null))).toEqual(
    expected.map(({ index, title, bars, playOrder: order }) => JSON.stringify([index, title, bars, order])),
  );
});

test('all 2,620 songs survive a link unchanged', () => {
  const charts = sharedCharts();
  const { songs } = readChartLinks(writeChartLink(charts));
  expect([charts.length, songs.length]).toEqual([2620, 2620]);
  expect(charts.filter((chart, index) => !isDeepStrictEqual(chart, songs[index].chart))).toEqual([]);
});
