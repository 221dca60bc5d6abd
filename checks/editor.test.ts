import { isDeepStrictEqual } from 'node:util';

import { decodeSong, encodeSong } from '@/lib/formats/stored-song';
import { openDesk } from '@/lib/music/editing/desk';
import { startHistory, stepHistory } from '@/lib/music/editing/history';
import { validateChart } from '@/lib/music/validate';
import { sharedCharts } from '@test/support/shared-charts';

const STAMP = { id: 'song', createdAt: 0, updatedAt: 0 };
const LOOKING_ROUND = [{ type: 'step', direction: 1 }, { type: 'next-bar' }, { type: 'select-all' }, { type: 'copy' }, { type: 'dismiss' }];

const charts = sharedCharts();

test('every real chart opens and saves unchanged', () => {
  expect(charts.length).toBeGreaterThan(2500);
  const changed = charts.filter((chart) => {
    const { desk } = LOOKING_ROUND.reduce(stepHistory, startHistory(openDesk(chart)));
    const saved = { ...desk.chart, title: desk.chart.title.trim(), composer: desk.chart.composer.trim() };
    return !isDeepStrictEqual(decodeSong(encodeSong(saved, STAMP)), { ...chart, ...STAMP, isExercise: false });
  });
  expect(changed.map(({ title }) => title)).toEqual([]);
});

test('only the ending rule keeps a real chart from being saved', () => {
  const refusals = charts.flatMap((chart) => validateChart(chart, chart).slice(0, 1).map(({ message }) => ({ title: chart.title, message })));
  expect(refusals.filter(({ message }) => message !== 'Ending 2 needs an ending 1 before it.')).toEqual([]);
  expect(refusals.length).toBeLessThan(charts.length / 100);
});
