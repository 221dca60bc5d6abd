import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeMusicXml } from '@/lib/formats/musicxml/write';
import { seededRandom } from '@/lib/music/random';
import { randomChart } from '@test/support/random-chart';
import { sharedPath } from '@test/support/shared';
import { sharedCharts } from '@test/support/shared-charts';

test('the MusicXML of all 2,620 songs, and of what the Editor makes, is valid', () => {
  const charts = [...sharedCharts(), ...Array.from({ length: 100 }, (_, seed) => randomChart(seededRandom(seed)))];
  const folder = mkdtempSync(join(tmpdir(), 'musicxml-'));
  const names = charts.map((_, index) => `${index}.xml`);
  charts.forEach((chart, index) => writeFileSync(join(folder, names[index]), writeMusicXml(chart, index % 2 ? 'C' : 'Bb')));
  const { error, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', sharedPath('musicxml-schema', 'musicxml.xsd'), ...names], {
    cwd: folder,
    encoding: 'utf8',
    env: { ...process.env, XML_CATALOG_FILES: sharedPath('musicxml-schema', 'catalog.xml') },
  });
  rmSync(folder, { recursive: true });
  expect(error).toBeUndefined();
  expect(stderr.trim().split('\n')).toEqual(names.map((name) => `${name} validates`));
  expect(names).toHaveLength(2720);
});
