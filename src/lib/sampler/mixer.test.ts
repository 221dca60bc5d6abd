import { type BandSetup, plainSetup } from '@/lib/band/band-setup';
import { COUNT_IN_KEY, DRUM_GROUPS, DRUMS } from '@/lib/band/drum-keys';
import { type Part, PARTS } from '@/lib/band/sounds';
import { seededRandom } from '@/lib/music/random';
import { between, brightnessHertz, channelOf, clickRatio, levelDb, peakOf } from '@test/support/audio-measures';
import { mixerWith, playDry, renderSeconds, type TimedNote, withPart } from '@test/support/play-notes';

import type { Mixer } from './mixer';

const SETUP = plainSetup({ chords: 'grand-piano', layer: 'strings', bass: 'upright-bass', drums: 'jazz-kit' });
const NOTES: TimedNote[] = [
  ...[53, 60, 64, 69, 72].map((key, index) => ({ part: 'chords' as const, key, start: index * 0.01, seconds: 0.4 })),
  { part: 'layer', key: 76, start: 0.2, seconds: 0.2 },
  { part: 'bass', key: 41, seconds: 0.45 },
  ...[DRUMS.kick, DRUMS.snare, DRUMS.closedHat, DRUMS.sideStick].map(([key], i) => ({
    part: 'drums' as const,
    key,
    start: i / 10,
  })),
];

const play = (setup: BandSetup, notes = NOTES, seconds = 1.2) => renderSeconds(mixerWith(setup, notes), seconds);
const bytes = (pcm: Int16Array) => Buffer.from(pcm.buffer);
const left = (pcm: Int16Array) => channelOf(pcm, 0);
const note = (part: Part, key: number) => ({ part, key, velocity: 90, startPulse: 0, pulses: 1 });

describe.each(PARTS)('the controls of %s', (part) => {
  const own = NOTES.filter((played) => played.part === part);
  const withControl = (patch: object) => play(withPart(SETUP, part, patch), own);
  const isRising = (values: number[]) => values.every((value, index) => index === 0 || value > values[index - 1]);

  test('volume runs from silence upwards', () => {
    expect(peakOf(left(withControl({ volume: 0 })))).toBe(0);
    expect(isRising([20, 50, 80, 100].map((volume) => levelDb(left(withControl({ volume })))))).toBe(true);
  });

  test('pan moves it from one side to the other', () => {
    const leanings = [-100, -50, 0, 50, 100].map((pan) => {
      const pcm = withControl({ pan, room: 0 });
      return levelDb(channelOf(pcm, 1)) - levelDb(left(pcm));
    });
    expect(isRising(leanings)).toBe(true);
    expect(Math.min(-leanings[0], leanings[4])).toBeGreaterThan(60);
  });

  test('tone runs from dark to bright', () => {
    const brightness = [-100, -50, 0, 50, 100].map((tone) => brightnessHertz(left(withControl({ tone }))));
    expect(isRising(brightness)).toBe(true);
    expect(brightness[4] / brightness[0]).toBeGreaterThan(1.3);
  });

  test('room adds a tail', () => {
    const tails = [0, 30, 60, 100].map((room) => levelDb(between(left(withControl({ room })), 0.85, 1.2)));
    expect(isRising(tails)).toBe(true);
    expect(tails[3] - tails[0]).toBeGreaterThan(20);
  });

  test('none of them touches another part', () => {
    const others = NOTES.filter((played) => played.part !== part);
    const changed = withPart(SETUP, part, { volume: 30, pan: -90, tone: 80, room: 100 });
    expect(bytes(play(changed, others)).equals(bytes(play(SETUP, others)))).toBe(true);
  });
});

test.each(DRUM_GROUPS)('the %s level governs its own strokes and no others', (group) => {
  const at = (level: number) => ({ ...SETUP, drumLevels: { ...SETUP.drumLevels, [group]: level } });
  for (const [key, owner] of Object.values(DRUMS)) {
    const [off, usual, full] = [0, 80, 100].map((level) =>
      levelDb(left(play(at(level), [{ part: 'drums', key, velocity: 60 }], 0.05))),
    );
    if (owner === group) expect([off < -150, Math.round(full - usual)]).toEqual([true, 4]);
    else expect([off, full]).toEqual([usual, usual]);
  }
});

test('the count-in sounds the same with the drums turned off', () => {
  const count: TimedNote[] = [{ part: 'drums', key: COUNT_IN_KEY }];
  const off = {
    ...withPart(SETUP, 'drums', { volume: 0 }),
    drumLevels: { kick: 0, snare: 0, hiHat: 0, cymbals: 0, percussion: 0 },
  };
  expect(peakOf(left(play(off, count)))).toBeGreaterThan(0.1);
  expect(bytes(play(off, count)).equals(bytes(play(SETUP, count)))).toBe(true);
});

test.each([['closedHat'], ['pedalHat']] as const)('a %s chokes the open hi-hat', (drum) => {
  const open = { key: DRUMS.openHat[0] };
  expect(levelDb(between(playDry('studio-kit', [open], 0.7), 0.5, 0.7))).toBeGreaterThan(-55);
  expect(peakOf(between(playDry('studio-kit', [open, { key: DRUMS[drum][0], start: 0.2 }], 0.7), 0.5, 0.7))).toBe(0);
});

test('a stir lasts as long as its note, and other strokes ring out', () => {
  const stir = playDry('brush-kit', [{ key: DRUMS.stir[0], seconds: 4 }], 4.5);
  expect(levelDb(between(stir, 3.7, 4)) - levelDb(between(stir, 0.7, 1))).toBeCloseTo(0, -0.6);
  expect(peakOf(between(stir, 4.2, 4.5))).toBe(0);
  const [brief, long] = [0.05, 4].map((seconds) => playDry('jazz-kit', [{ key: DRUMS.ride[0], seconds }], 1));
  expect(peakOf(between(brief, 0.8, 1))).toBeGreaterThan(0.001);
  expect(bytes(brief).equals(bytes(long))).toBe(true);
});

describe('ties', () => {
  test('lengthen the held note exactly', () => {
    const tied = playDry(
      'drawbar-organ',
      [
        { key: 60, seconds: 0.5 },
        { key: 60, start: 0.5, seconds: 0.5, isTied: true },
      ],
      1.2,
    );
    expect(bytes(tied).equals(bytes(playDry('drawbar-organ', [{ key: 60 }], 1.2)))).toBe(true);
  });

  test('strike anew when nothing is held', () => {
    expect(peakOf(playDry('drawbar-organ', [{ key: 60, isTied: true }], 0.2))).toBeGreaterThan(0.01);
  });
});

describe('the stream', () => {
  const LOUD = PARTS.reduce((setup, part) => withPart(setup, part, { volume: 100, tone: 60, pan: 40 }), SETUP);
  const pile = [...NOTES, ...NOTES.map((played) => ({ ...played, key: played.key + 2, velocity: 127 }))];
  const notes = [
    ...pile,
    { part: 'drums' as const, key: COUNT_IN_KEY, start: 0.3 },
    { part: 'bass' as const, key: 50, seconds: 4 },
  ];

  function renderCut(mixer: Mixer, frames: number, nextLength: () => number) {
    const pcm = new Int16Array(2 * frames);
    for (let at = 0; at < frames;) mixer.render(pcm.subarray(2 * at, 2 * (at = Math.min(frames, at + nextLength()))));
    return bytes(pcm);
  }

  function perform(nextLength: () => number) {
    const mixer = mixerWith(SETUP, notes);
    const opening = renderCut(mixer, 5001, nextLength);
    mixer.setSetup(LOUD);
    return Buffer.concat([opening, renderCut(mixer, 150_000, nextLength)]);
  }

  test.each([1, 2, 3])('is the same however it is cut (seed %i)', (seed) => {
    const random = seededRandom(seed);
    expect(perform(() => 1 + Math.floor(random() ** 3 * 3000)).equals(perform(() => Infinity))).toBe(true);
  });

  test('goes on exactly from a snapshot, as often as it is restored', () => {
    const mixer = mixerWith(SETUP, notes);
    renderSeconds(mixer, 0.25);
    mixer.setSetup(LOUD);
    renderSeconds(mixer, 0.005);
    const snapshot = mixer.snapshot();
    const expected = bytes(renderSeconds(mixer, 0.6));
    for (let turn = 0; turn < 2; turn++) {
      mixer.setSetup(SETUP);
      mixer.releaseAll();
      mixer.restore(snapshot);
      expect(bytes(renderSeconds(mixer, 0.6)).equals(expected)).toBe(true);
    }
  });

  test('stays under full scale however much is played', () => {
    const wall = Array.from({ length: 40 }, (_, i) => ({ part: PARTS[i % 4], key: 36 + i, velocity: 127 }));
    const pcm = play(
      PARTS.reduce((setup, part) => withPart(setup, part, { pan: -100 }), LOUD),
      wall,
    );
    expect(peakOf(left(pcm))).toBeGreaterThan(0.85);
    expect(peakOf(left(pcm))).toBeLessThan(0.95);
  });

  test('is silent only once the room has died away', () => {
    const mixer = mixerWith(withPart(SETUP, 'chords', { room: 100 }), NOTES);
    renderSeconds(mixer, 1);
    expect(mixer.isSilent()).toBe(false);
    renderSeconds(mixer, 1.1);
    expect(mixer.isSilent()).toBe(true);
    expect(peakOf(left(renderSeconds(mixer, 0.2)))).toBeLessThan(2 / 32_768);
  });
});

describe('changes while playing', () => {
  const DRY = withPart(withPart(SETUP, 'bass', { soundId: 'tuba', room: 0 }), 'chords', { room: 0 });
  const held: TimedNote[] = [{ part: 'bass', key: 40, seconds: 9 }];

  function around(change: (mixer: Mixer) => void, notes = held) {
    const mixer = mixerWith(DRY, notes);
    const pcm = new Int16Array(2 * 44_100);
    mixer.render(pcm.subarray(0, 44_100));
    change(mixer);
    mixer.render(pcm.subarray(44_100));
    return left(pcm);
  }

  test.each([{ volume: 0 }, { volume: 100 }, { pan: 100 }, { tone: 100 }, { tone: -100 }])(
    '%j does not click',
    (patch) => {
      expect(clickRatio(around((mixer) => mixer.setSetup(withPart(DRY, 'bass', patch))))).toBeLessThan(1.5);
    },
  );

  test('a ringing note keeps its sound, and the next takes the new one', () => {
    const swap = (mixer: Mixer) => mixer.setSetup(withPart(DRY, 'bass', { soundId: 'slap-bass' }));
    expect(bytes(around(swap)).equals(bytes(around(() => {})))).toBe(true);
    const next = around((mixer) => (swap(mixer), mixer.schedule(note('bass', 40), mixer.frame, 44_100)), []);
    const difference = playDry('slap-bass', [{ key: 40 }], 0.1).map((sample, i) => sample - between(next, 0.5, 0.6)[i]);
    // The room's guard against denormal numbers can tip the last bit.
    expect(peakOf(difference)).toBeLessThanOrEqual(1 / 32_768);
  });

  test('releasing a part leaves the others ringing', () => {
    expect(
      peakOf(
        between(
          around((mixer) => mixer.releaseAll('bass')),
          0.6,
          1,
        ),
      ),
    ).toBe(0);
    expect(
      peakOf(
        between(
          around((mixer) => mixer.releaseAll('chords')),
          0.6,
          1,
        ),
      ),
    ).toBeGreaterThan(0.05);
  });

  test('unscheduling forgets only what has not begun', () => {
    const later = [...held, { part: 'chords' as const, key: 60, start: 0.7 }];
    expect(bytes(around((mixer) => mixer.unschedule(), later)).equals(bytes(around(() => {})))).toBe(true);
  });
});
