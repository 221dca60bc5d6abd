import type { Page } from '@playwright/test';

import { readChartLinks } from '../../src/lib/formats/chart-link/read';
import { encodeSong } from '../../src/lib/formats/stored-song';
import type { Chart } from '../../src/lib/music/song';
import { readShared } from '../../test/support/shared';

export function sharedCharts(file: string): Chart[] {
  return readChartLinks(readShared('charts', 'links', file)).songs.map(({ chart }) => chart);
}

/** Stores the charts before the app starts, and returns their addresses. Ids that end in 0000 share the first shelf. */
export async function seedSongs(page: Page, charts: Chart[]): Promise<string[]> {
  const records = charts.map((chart, index) => encodeSong(chart, { id: `seed-${index}-0000`, createdAt: 1, updatedAt: 1 }));
  await page.addInitScript((shelf) => {
    if (localStorage.getItem('songs/0') === null) localStorage.setItem('songs/0', shelf);
  }, JSON.stringify({ version: 1, records }));
  return records.map(({ id }) => `/song/${id}`);
}
