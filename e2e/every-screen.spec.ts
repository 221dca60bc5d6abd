import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { EXERCISES } from '../src/lib/music/exercises/exercises';
import { test } from './support/app';

const { id } = EXERCISES[0];
const SCREENS = [
  '/', '/playlists', '/exercises', '/import', '/edit', `/song/${id}`, `/styles?songId=${id}`,
  '/sounds?styleId=medium-swing', '/lookup', '/recordings', '/settings', '/credits',
];

test('no screen has a serious accessibility fault or asks for anything but the app’s own assets', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const faults = [];
  for (const address of SCREENS) {
    await page.goto(address);
    await page.getByRole('heading').filter({ visible: true }).first().waitFor();
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    faults.push(...serious.map((fault) => `${address} ${fault.id}: ${fault.nodes[0].html.slice(0, 160)}`));
  }
  expect([...origins]).toEqual([baseURL]);
  expect(faults).toEqual([]);
});
