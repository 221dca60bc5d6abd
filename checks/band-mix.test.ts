import { spawnSync } from 'node:child_process';

import { DRUM_GROUPS } from '@/lib/band/drum-keys';
import { type Part, PARTS, SOUNDS } from '@/lib/band/sounds';
import { STYLES } from '@/lib/band/styles';
import { pcmBytes } from '@/lib/formats/wav';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { plainPlan } from '@/lib/music/passes';
import { type Arrangement, createRenderer } from '@/lib/sampler/renderer';
import { loudnessLufs } from '@test/support/audio-measures';
import { bank, withPart } from '@test/support/play-notes';

import { type LineUp, referenceArrangement } from '../scripts/reference-chart';

/** Not the tune on which the sounds were levelled. */
const MEASURES = measuresOf('Bb7 | Eb7 | Bb7 | Fm7 Bb7 | Eb7 | Edim7 | Bb7 | G7 | Cm7 | F7 | Bb7 G7 | Cm7 F7', '4/4');
const SWAP_STYLE_IDS = process.env.ALL_STYLES ? STYLES.map(({ id }) => id) : ['medium-swing', 'samba'];
const CEILING = 31_000;
const buffer = new Int16Array(2 * 44_100 * 70);

function blues(styleId: string, lineUp: LineUp = {}): Arrangement {
  const arrangement = referenceArrangement(styleId, lineUp);
  return { ...arrangement, plan: plainPlan({ ...arrangement.plan.chart, keyRoot: 'Bb', measures: MEASURES }) };
}

function render(arrangement: Arrangement, seconds = 70): Int16Array {
  return buffer.subarray(0, 2 * createRenderer(bank, arrangement).render(buffer.subarray(0, 2 * 44_100 * seconds)));
}

function soloLoudness(styleId: string, part: Part, soundId: string): number {
  const arrangement = blues(styleId, { [part]: soundId });
  const setup = PARTS.reduce(
    (muted, other) => (other === part ? muted : withPart(muted, other, { volume: 0 })),
    arrangement.setup,
  );
  return loudnessLufs(render({ ...arrangement, setup }));
}

test('the loudness measure agrees with ffmpeg', () => {
  const pcm = render(blues('bossa-nova'));
  const options = '-nostats -f s16le -ar 44100 -ac 2 -i - -af ebur128 -f null -'.split(' ');
  const { stderr } = spawnSync('ffmpeg', options, { input: pcmBytes(pcm), encoding: 'utf8' });
  expect(Math.abs(loudnessLufs(pcm) - Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(stderr)[1]))).toBeLessThan(0.2);
});

describe.each(SWAP_STYLE_IDS)('in %s', (styleId) => {
  test.each(PARTS)('any two sounds for %s are within 1.5 LU', (part) => {
    const loudness = SOUNDS.filter(({ parts }) => parts.includes(part)).map(({ id }) =>
      soloLoudness(styleId, part, id),
    );
    expect(Math.max(...loudness) - Math.min(...loudness)).toBeLessThanOrEqual(1.5);
  });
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
        const sounds = SOUNDS.filter(({ parts }) => parts.includes(part));
        return [part, sounds[(index + 7 * seat) % sounds.length].id];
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
