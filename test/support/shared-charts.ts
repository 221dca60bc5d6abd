import { readdirSync } from 'node:fs';

import { readChartLinks } from '@/lib/formats/chart-link/read';
import type { Chart } from '@/lib/music/song';

import { readShared, sharedPath } from './shared';

export function sharedLinkFiles(): string[] {
  return readdirSync(sharedPath('charts', 'links'));
}

export function sharedCharts(): Chart[] {
  return sharedLinkFiles().flatMap((file) => readChartLinks(readShared('charts', 'links', file)).songs.map(({ chart }) => chart));
}
