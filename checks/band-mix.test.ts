import { spawnSync } from 'node:child_process';

import { DENSITIES } from '@/lib/band/band-setup';
import { DRUM_GROUPS } from '@/lib/band/drum-keys';
import { type Part, PARTS, SOUNDS } from '@/lib/band/sounds';
import { STYLES } from '@/lib/band/styles';
import { pcmBytes } from '@/lib/formats/wav';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { plainPlan } from '@/lib/music/passes';
import { type Arrangement, createRenderer } from '@/lib/sampler/renderer';
import { brightnessHertz, channelOf, levelsDb, loudnessLufs } from '@test/support/audio-measures';
import { bank, withPart } from '@test/support/play-notes';

import { type LineUp, referenceArrangement } from '../scripts/reference-chart';

const BLUES = 'Bb7 | Eb7 | Bb7 | Fm7 Bb7 | Eb7 | Edim7 | Bb7 | G7 | Cm7 | F7 | Bb7 G7 | Cm7 F7';
const TRIADS = 'Bb | F/A | Gm | Eb | Bb | F | Eb | %';
const VAMP = 'Cm7 | % | % | %';
const SWAP_TEMPOS = [[40, VAMP], [130, TRIADS], [300, BLUES]] as const;
const SWAPS = process.env.ALL_STYLES
  ? STYLES.flatMap(({ id }) => SWAP_TEMPOS.map((swap) => [id, ...swap] as const))
  : ([['ballad-swing', 40, VAMP], ['pop', 130, TRIADS], ['medium-swing', 300, BLUES]] as const);
const CEILING = 31_000;
const buffer = new Int16Array(2 * 44_100 * 70);

const soundIdsFor = (part: Part): string[] => SOUNDS.filter(({ parts }) => parts.includes(part)).map(({ id }) => id);

function blues(styleId: string, lineUp: LineUp = {}, tune = BLUES, plan = {}): Arrangement {
  const arrangement = referenceArrangement(styleId, lineUp);
  return { ...arrangement, plan: plainPlan({ ...arrangement.plan.chart, keyRoot: 'Bb', measures: measuresOf(tune, '4/4') }, plan) };
}

function render(arrangement: Arrangement, seconds = 70): Int16Array {
  return buffer.subarray(0, 2 * createRenderer(bank, arrangement).render(buffer.subarray(0, 2 * 44_100 * seconds)));
}

function renderAlone(arrangement: Arrangement, part: Part, controls: object, seconds?: number): Int16Array {
  // The layer fits itself round the chords, so they must still be there.
  const silence = (other: Part) => (other === 'chords' ? { volume: 0 } : { soundId: null });
  const alone = PARTS.reduce((setup, other) => (other === part ? setup : withPart(setup, other, silence(other))), arrangement.setup);
  return render({ ...arrangement, setup: withPart(alone, part, controls) }, seconds);
}

/** How far the loudest of a part's sounds is from the softest, heard alone. */
function spreadLu(arrangement: Arrangement, part: Part, soundIds: string[], controls = {}): number {
  const loudness = soundIds.map((soundId) => loudnessLufs(renderAlone(arrangement, part, { ...controls, soundId })));
  return Math.max(...loudness) - Math.min(...loudness);
}

test('the loudness measure agrees with ffmpeg', () => {
  const pcm = render(blues('bossa-nova'));
  const options = '-nostats -f s16le -ar 44100 -ac 2 -i - -af ebur128 -f null -'.split(' ');
  const { stderr } = spawnSync('ffmpeg', options, { input: pcmBytes(pcm), encoding: 'utf8' });
  expect(Math.abs(loudnessLufs(pcm) - Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(stderr)[1]))).toBeLessThan(0.2);
});

describe.each(SWAPS)('in %s at %i BPM', (styleId, tempo, tune) => {
  test.each(PARTS)('any two sounds for %s are within 1.5 LU', (part) => {
    expect(spreadLu(blues(styleId, {}, tune, { tempo }), part, soundIdsFor(part))).toBeLessThanOrEqual(1.5);
  });
});

// A few strokes of one chord bring out the room's resonances (funk) and the overtones that keys share (disco).
test.each(['funk', 'disco'])('any two layer sounds are within 1.5 LU on one slow chord in %s', (styleId) => {
  expect(spreadLu(blues(styleId, {}, VAMP, { tempo: 40 }), 'layer', soundIdsFor('layer'))).toBeLessThanOrEqual(1.5);
});

test.each([
  ['sparse and high', { density: 'sparse', register: 'high' }, {}],
  ['busy and low', { density: 'busy', register: 'low' }, {}],
  ['over five choruses', {}, { repeats: 5, tempo: 240 }],
  ['in a loop', {}, { repeats: 3, loop: { start: 6, end: 7 } }],
])('unlike chord sounds stay within 1.5 LU %s', (_, controls, plan) => {
  const soundIds = ['tine-piano', 'drawbar-organ', 'marimba', 'steel-guitar'];
  expect(spreadLu(blues('medium-swing', {}, BLUES, plan), 'chords', soundIds, controls)).toBeLessThanOrEqual(1.5);
});

test.each(SOUNDS)('the tone control makes $id darker and brighter', ({ id, parts: [part] }) => {
  const [dark, natural, bright] = [-100, 0, 100].map((tone) => (
    brightnessHertz(channelOf(renderAlone(blues('pop'), part, { soundId: id, tone }, 2.9), 0))
  ));
  expect(dark).toBeLessThan(0.99 * natural);
  expect(bright).toBeGreaterThan(1.1 * natural);
});

test.each(PARTS)('a busier %s part is heard to strike more often', (part) => {
  // Over held chords the layer has the rhythm. One that only answers a piano thins its voicing instead.
  const chords = part === 'layer' ? 'drawbar-organ' : 'grand-piano';
  const arrangement = blues('medium-swing', { chords, layer: 'marimba', bass: 'slap-bass' });
  const [sparse, normal, busy] = DENSITIES.map((density) => {
    const levels = levelsDb(channelOf(renderAlone(arrangement, part, { density, room: 0 }), 0), 0.04);
    const isRising = levels.map((level, index) => level > -60 && level - levels[index - 2] > 3);
    return isRising.filter((rises, index) => rises && !isRising[index - 1]).length;
  });
  expect(sparse).toBeLessThan(normal);
  expect(busy).toBeGreaterThan(normal);
});

describe.each(STYLES.map((style, index) => ({ ...style, index })))('$id', ({ id, index }) => {
  test('plays at a healthy level', () => {
    const lufs = loudnessLufs(render(blues(id), 12));
    expect(lufs).toBeGreaterThan(-24);
    expect(lufs).toBeLessThan(-16);
  });

  test('does not clip with everything at 100', () => {
    // Over all the styles, every sound takes each of its parts.
    const lineUp = Object.fromEntries(
      PARTS.map((part, seat) => {
        const soundIds = soundIdsFor(part);
        return [part, soundIds[(index + 7 * seat) % soundIds.length]];
      }),
    );
    const arrangement = blues(id, lineUp);
    const { parts } = PARTS.reduce((setup, part) => withPart(setup, part, { volume: 100 }), arrangement.setup);
    const drumLevels = Object.fromEntries(DRUM_GROUPS.map((group) => [group, 100]));
    const pcm = render({ ...arrangement, setup: { parts, drumLevels } }, 8);
    let peak = 0;
    for (let i = 0; i < pcm.length; i++) peak = Math.max(peak, Math.abs(pcm[i]));
    expect(peak).toBeLessThan(CEILING);
  });
});
