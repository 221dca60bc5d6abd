import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'chart-'));
const SONGS = 'irealbook://Blank=A=Pop=C=n= =Word, The=Nobody Ann=Bossa Nova=G-=n={T34G-/D   |n   }=Set';

function chart(...args) {
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } } as const;
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/chart.ts', ...args], options);
}

beforeAll(() => writeFileSync(join(folder, 'songs.txt'), SONGS));
afterAll(() => rmSync(folder, { recursive: true }));

test('read describes each song, and link carries them', () => {
  const song = { title: 'Word, The', key: 'G-', time: '3/4', style: 'bossa-nova', bars: [[['G', '-', 'D']], [[null, '', null]]], playOrder: [1, 2, 1, 2] };
  expect(JSON.parse(chart('read', 'songs.txt').stdout).songs).toMatchObject([{ ...song, index: 1, warnings: [] }]);
  writeFileSync(join(folder, 'link.txt'), chart('link', 'songs.txt').stdout);
  expect(JSON.parse(chart('read', 'link.txt').stdout).songs).toMatchObject([song]);
});

test('list names the styles and sounds, which export takes', () => {
  const { styles, sounds } = JSON.parse(chart('list').stdout);
  expect(styles).toContainEqual({ id: 'medium-swing', name: 'Medium Swing', family: 'Jazz', packId: null });
  const bass = sounds.findLast(({ parts }) => parts.includes('bass')).id;
  chart('export', 'songs.txt', 'out.wav', '--song', '1', '--style', 'medium-swing', '--tempo', '180', '--sound', `bass=${bass}`, '--solo', 'bass');
  const wav = readFileSync(join(folder, 'out.wav'));
  expect(wav.toString('latin1', 0, 4)).toBe('RIFF');
  expect(wav.subarray(44).some((byte) => byte !== 0)).toBe(true);
});

test('an error goes to standard error with status 1', () => {
  expect(chart('export', 'songs.txt', 'out.mid', '--song', '1', '--style', 'polka')).toMatchObject({
    status: 1, stdout: '', stderr: expect.stringContaining('Unknown style "polka"'),
  });
});
