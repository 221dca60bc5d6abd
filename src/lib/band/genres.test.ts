import { repeatsInNextChorus, share } from '@test/support/musicianship';
import { BLUES, chartOf, mean, perform, setupOf, STANDARD, strokesOf } from '@test/support/performance';
import { NECKS } from '@/lib/music/fingering/fretboards';
import { DRUMS } from './drum-keys';
import { styleOf } from './styles';

const NAMES = 'C C# D Eb E F F# G G# A Bb B'.split(' ');
const nameOf = (key) => NAMES[key % 12] + (Math.floor(key / 12) - 1);
const inKey = (keyRoot, shorthand, meter = '4/4') => chartOf(shorthand, meter, { keyRoot });
const barsOf = (id, chart, plan = {}, sounds = {}) => perform(chart, styleOf(id), plan, setupOf(styleOf(id), sounds)).bars;
const strokesIn = ({ notes }, part) => strokesOf(notes.filter((note) => note.part === part));
const keysOf = (stroke) => stroke.map(({ key }) => key).sort((a, b) => a - b);

/** A bar of one part as a musician would spell it: `A2+E3 A2+F#3`. */
const spelled = (bar, part) => strokesIn(bar, part).map((stroke) => keysOf(stroke).map(nameOf).join('+')).join(' ');
/** Beats from 1, to the nearest twelfth. */
const beatsOf = (notes) => notes.map(({ startPulse }) => Math.round(Math.round(startPulse * 12) / 0.12 + 100) / 100);
const rhythm = (bar, part) => beatsOf(strokesIn(bar, part).map(([first]) => first));
const beatsOn = ({ notes }, drum) => beatsOf(notes.filter(({ part, key }) => part === 'drums' && key === DRUMS[drum][0]));
const drumsIn = (bars) => Object.keys(DRUMS).filter((drum) => bars.some((bar) => beatsOn(bar, drum).length > 0));

describe('guitars', () => {
  test('Chicago Blues rocks between fifth and sixth, but keeps the sixth off a minor chord', () => {
    const [, seventh, , minor] = barsOf('chicago-blues', inKey('A', 'A7 | % | Am7 | % | A7'));
    expect(spelled(seventh, 'chords')).toBe('A2+E3+A3 A2+E3 A2+F#3 A2+F#3 A2+E3 A2+E3 A2+F#3 A2+F#3');
    expect(spelled(minor, 'chords')).not.toContain('F#');
  });

  test('Rock chugs on power chords and names a seventh with a double stop, where a piano plays the chord', () => {
    const chart = inKey('A', 'A7 | D');
    expect(spelled(barsOf('rock', chart)[0], 'chords')).toBe('A2+E3+A3 G3+C#4 A2+E3 A2+E3 A2+E3 G3+C#4 A2+E3');
    expect(strokesIn(barsOf('rock', chart, {}, { chords: { soundId: 'grand-piano' } })[0], 'chords')[0]).toHaveLength(4);
  });

  test('Country alternates root and fifth under the strum, and stays on a written bass', () => {
    const bassStrings = (bar) => spelled(bar, 'chords').split(' ').filter((stroke) => !stroke.includes('+')).join(' ');
    expect(barsOf('country', inKey('G', 'G | A7 | C | D/F# | G')).slice(0, 4).map(bassStrings)).toEqual(['G2 D3', 'A2 E2', 'C3 G2', 'F#2 F#2']);
  });

  test.each([['funk', 'chords'], ['disco', 'chords'], ['reggae', 'chords'], ['funky-blues', 'chords'], ['soul', 'layer']])(
    '%s holds small grips on the top strings',
    (id, part) => {
      const strokes = barsOf(id, STANDARD).flatMap((bar) => strokesIn(bar, part)).map(keysOf);
      const fitsFrom = (first, keys) => {
        const frets = keys.map((key, voice) => key - NECKS.guitar.tuning[first + voice]);
        return Math.min(...frets) >= 1 && Math.max(...frets) - Math.min(...frets) <= 3;
      };
      expect(strokes.filter((keys) => !fitsFrom(2, keys) && !fitsFrom(3, keys))).toEqual([]);
      expect(mean(strokes.flat())).toBeGreaterThan(64);
    },
  );

  test('a bossa guitarist takes the ninth and thirteenth grips', () => {
    const bars = barsOf('bossa-acoustic', chartOf('Dm7 | G7 | C6'));
    expect(spelled(bars[0], 'chords')).toContain('D3+F3+C4+E4');
    expect(spelled(bars[1], 'chords')).toContain('G2+F3+B3+E4');
  });

  test('la pompe chops two and four short and hard', () => {
    const [one, two] = strokesIn(barsOf('gypsy-jazz', STANDARD)[0], 'chords').map(([first]) => first);
    expect(two.pulses).toBeLessThan(one.pulses / 2);
    expect(two.velocity).toBeGreaterThan(one.velocity * 1.25);
  });
});

describe('Cuba', () => {
  const SON = chartOf('Am | % | % | % | E7', '4/4', { keyRoot: 'A', keyMode: 'minor' });

  test('the tres picks a guajeo: all offbeats on the three side, the downbeat on the two side', () => {
    const [, twoSide, threeSide] = barsOf('son-montuno-3-2', SON);
    expect([rhythm(twoSide, 'chords'), rhythm(threeSide, 'chords')]).toEqual([[1, 2, 2.5, 3.5, 4.5], [1.5, 2.5, 3.5, 4.5]]);
    expect(spelled(threeSide, 'chords')).toBe('A4 E4+E5 C5 A4');
  });

  test('the piano montuno rocks between octaves and the notes inside them', () => {
    expect(spelled(barsOf('son-montuno-2-3', SON)[1], 'chords')).toBe('C5+E5 A3+A4+A5 C5+E5 A3+A4+A5');
  });

  test('the montuno pushes a new chord in its own register, with the octaves filled in', () => {
    const [bar] = barsOf('son-montuno-2-3', inKey('A', 'Am | E7 | Am'));
    expect(spelled(bar, 'chords').split(' ').at(-1)).toBe('G#3+G#4+B4+D5+E5+G#5');
  });

  test('a tumbao takes the fifth below, rather than fall more than an octave to the next root', () => {
    expect(barsOf('son-montuno-2-3', inKey('A', 'Am | E7 | Am | %')).slice(0, 2).map((bar) => spelled(bar, 'bass'))).toEqual(['A1 E2 E2', 'B1 A1']);
  });

  test('in 12/8 the band turns to the bembé bell', () => {
    expect(beatsOn(barsOf('son-montuno-2-3', chartOf('Am | E7', '12/8'))[0], 'cowbell')).toEqual([1, 1.67, 2.33, 2.67, 3.33, 4, 4.67]);
  });
});

describe('Afro 12/8', () => {
  test('in 3/4 the bell runs over two bars of even eighths, and in 6/4 over one', () => {
    expect(barsOf('afro-12-8', chartOf('Fm7 | % | % | %', '3/4')).slice(0, 2).map((bar) => beatsOn(bar, 'rideBell')))
      .toEqual([[1, 2, 3, 3.5], [1.5, 2.5, 3.5]]);
    expect(beatsOn(barsOf('afro-12-8', chartOf('Fm7 | %', '6/4'))[0], 'rideBell')).toEqual([1, 2, 3, 3.5, 4.5, 5.5, 6.5]);
  });

  test('in 9/8 it stays in triplets', () => {
    expect(beatsOn(barsOf('afro-12-8', chartOf('Fm7 | %', '9/8'))[0], 'rideBell').slice(0, 4)).toEqual([1, 1.67, 2.33, 2.67]);
  });
});

describe('basses', () => {
  test('Samba in three keeps its surdo stroke, on the last beat', () => {
    for (const bar of barsOf('samba', chartOf('Dm7 | G7 | C6 | %', '3/4'), {}, { drums: { soundId: 'hand-percussion' } }).slice(0, 3)) {
      expect(rhythm(bar, 'bass')).toEqual(expect.arrayContaining([1, 3]));
      expect(beatsOn(bar, 'openSurdo')).toEqual([3]);
    }
  });

  test('a figure that is on the fifth already turns back to the root by the third', () => {
    expect(spelled(barsOf('soul', chartOf('C | % | %'))[0], 'bass')).toBe('C2 G2 C3 G2 A2 G2 E2');
  });

  test('Samba damps the root and leans on the low fifth, like a surdo', () => {
    const [root, fifth] = barsOf('samba', chartOf('C | % | %'))[0].notes.filter(({ part }) => part === 'bass');
    expect([root, fifth].map(({ key }) => nameOf(key))).toEqual(['C2', 'G1']);
    expect(fifth.pulses).toBeGreaterThan(root.pulses * 2);
    expect(fifth.velocity).toBeGreaterThan(root.velocity);
  });

  test('Gospel runs into the next chord in triplets', () => {
    const [, bar] = barsOf('gospel', chartOf('C | G | C'));
    expect(spelled(bar, 'bass')).toBe('G1 B1 D2 G1 A1 B1');
    expect(rhythm(bar, 'bass').slice(-3)).toEqual([4, 4.33, 4.67]);
  });

  test('a slow ballad holds no note from outside the key', () => {
    const line = barsOf('ballad-swing', chartOf('Dm7 | G7 | Cmaj7 | Am7'), { repeats: 8 }).flatMap(({ notes }) => notes);
    const long = line.filter(({ part, pulses }) => part === 'bass' && pulses > 0.9);
    expect(long.map(({ key }) => nameOf(key)).filter((name) => /[#b]/.test(name))).toEqual([]);
  });

  test.each(['C', 'E', 'Ab'])('a walking line in %s leads into its last note', (key) => {
    for (let repeats = 1; repeats <= 4; repeats++) {
      const { bass } = perform(inKey(key, `${key}6 | % | % | %`), styleOf('medium-swing'), { repeats }).notes;
      expect([1, 2, 5, 7]).toContain(Math.abs(bass.at(-1).key - bass.at(-2).key));
    }
  });

  test.each(['medium-swing', 'ballad-swing', 'swing-two-four', 'jazz-waltz'])('%s holds a pedal point', (id) => {
    const bars = barsOf(id, chartOf('F/G | C/G | Dm7/G | Em/G | G7 | C'), { repeats: 4 });
    const pedal = bars.filter(({ bar }) => bar.measureIndex < 4).flatMap((bar) => spelled(bar, 'bass').split(' '));
    expect(new Set(pedal)).toEqual(new Set(['G1', 'G2']));
  });

  test('a line in two keeps its half notes on a slash bass', () => {
    const bars = barsOf('ballad-swing', chartOf('C | G/B | Am | C/G | F'), { repeats: 4 });
    const halfNotes = (measure) => bars.filter(({ bar }) => bar.measureIndex === measure)
      .flatMap(({ notes }) => notes.filter(({ part, pulses }) => part === 'bass' && pulses > 1.2).map(({ key }) => NAMES[key % 12]));
    expect([new Set(halfNotes(1)), new Set(halfNotes(3))]).toEqual([new Set(['B']), new Set(['G'])]);
  });

  test('a walk on one minor chord never plays its major third, and hardly ever leaps a tritone, sixth or seventh', () => {
    const line = barsOf('medium-swing', chartOf('Dm7 | % | % | % | % | % | % | %'), { repeats: 16 })
      .flatMap(({ notes }) => notes.filter(({ part }) => part === 'bass').map(({ key }) => key));
    expect(line.map(nameOf).filter((name) => name.startsWith('F#'))).toEqual([]);
    const leaps = line.slice(1).filter((key, before) => [6, 8, 9, 10, 11].includes(Math.abs(key - line[before])));
    expect(leaps.length / line.length).toBeLessThan(0.015);
  });

  test('two chords a bar are walked another way each chorus', () => {
    const rhythmChanges = inKey('Bb', 'Bb6 G7 | Cm7 F7 | Dm7 G7 | Cm7 F7 | Fm7 Bb7 | Eb6 Ebm6 | Dm7 G7 | Cm7 F7');
    expect(share(repeatsInNextChorus(perform(rhythmChanges, styleOf('medium-up-swing'), { repeats: 24 }), 'bass'))).toBeLessThanOrEqual(0.1);
  });

  test('a boogie line comes down on a chord that lasts, and starts afresh on a quick change', () => {
    const lines = barsOf('shuffle', inKey('A', 'A7 | D7 | A7 | % | D7')).slice(0, 4).map((bar) => spelled(bar, 'bass'));
    expect(lines).toEqual(['A1 C#2 E2 F#2', 'D2 F#2 A2 E2', 'A1 C#2 E2 F#2', 'G2 F#2 E2 C#2']);
  });
});

describe('keys', () => {
  test('a ballad’s chord rings on under its arpeggio', () => {
    const [[lowest]] = strokesIn(barsOf('pop-ballad', chartOf('C | F'))[0], 'chords');
    expect(lowest.pulses).toBeGreaterThan(3.8);
  });

  test('a pop pianist plays triads as a close handful over a low note', () => {
    const bars = barsOf('rock-12-8', inKey('G', 'G | D/F# | Em | C | G'));
    expect(bars.slice(0, 4).map((bar) => spelled(bar, 'chords').split(' ')[0]))
      .toEqual(['G3+B3+D4+G4', 'F#3+A3+D4+A4', 'G3+B3+E4+B4', 'G3+C4+E4+G4']);
  });

  test('two tunes are comped to different rhythms, and one tune to the same in any key', () => {
    const comping = (shorthand, plan) => barsOf('medium-swing', chartOf(shorthand), plan).slice(0, 8).map((bar) => String(rhythm(bar, 'chords')));
    const tune = 'Dm7 | G7 | Cmaj7 | Fmaj7 | Bm7b5 | E7 | Am7 | A7';
    const other = comping('Cmaj7 | Am7 | Dm7 | G7 | Em7 | A7 | Dm7 | G7');
    expect(comping(tune).filter((beats, bar) => beats === other[bar]).length).toBeLessThan(3);
    expect(comping(tune, { transposition: 3 })).toEqual(comping(tune));
  });

  test.each(['C7', 'Dm7', 'Eb6', 'F7', 'G7', 'Am7'])('a tune that opens on %s has that chord on its first downbeat', (chord) => {
    expect(rhythm(barsOf('medium-swing', chartOf(`${chord} | C`))[0], 'chords')[0]).toBe(1);
  });

  test('the low register takes a blues down by a third or more', () => {
    const [low, middle] = ['low', 'middle'].map((register) => (
      mean(barsOf('medium-swing', BLUES, { repeats: 3 }, { chords: { register } }).flatMap((bar) => strokesIn(bar, 'chords').flatMap(keysOf)))
    ));
    expect(middle - low).toBeGreaterThan(3);
  });

  test.each(['new-orleans-swing', 'ballad-even'])('%s lifts its ringing notes when it pushes the next chord', (id) => {
    const { notes } = perform(chartOf('Cmaj7 | Dbmaj7 Dmaj7 | Ebmaj7 | Emaj7 Fmaj7'), styleOf(id), { repeats: 16 });
    const pushes = strokesOf(notes.chords).filter((stroke) => stroke.length > 2 && stroke[0].startPulse % 2 > 1.4 && stroke[0].pulses > 0.8);
    const blurred = pushes.filter(([{ start, startPulse, bar }]) => (startPulse > 3 || bar.chords.length > 1)
      && notes.chords.some((note) => note.start < start - 0.1 && note.end > start + 0.1));
    expect(pushes.length).toBeGreaterThan(0);
    expect(blurred).toHaveLength(0);
  });

  test.each(['soul', 'rnb', 'smooth'])('%s holds a pushed chord up to its next stroke', (id) => {
    const [, before, bar] = barsOf(id, chartOf('Cmaj7 | Am7 | Dm7 | G7 | C6'));
    const [push] = strokesIn(before, 'chords').at(-1);
    const [[next]] = strokesIn(bar, 'chords');
    expect(next.start - push.end).toBeLessThan(0.1);
  });

  test('a reggae organ bubbles on the old chord until the change', () => {
    const [bar] = barsOf('reggae', chartOf('C G | F'));
    expect(strokesIn(bar, 'layer').map((stroke) => keysOf(stroke).some((key) => NAMES[key % 12] === 'C'))).toEqual([true, true, false, false]);
  });

  test('stride puts root and fifth under the chords', () => {
    const [one, two, three] = spelled(barsOf('new-orleans-swing', chartOf('C6 | F7'))[0], 'chords').split(' ');
    expect([one, two.split('+').length, three]).toEqual(['C3', 4, 'G2']);
    expect(spelled(barsOf('new-orleans-swing', chartOf('Fmaj7 | C6'))[0], 'chords')).toMatch(/^F2 /);
  });

  test('a ballad spreads its last chord upwards from the root', () => {
    const ending = barsOf('ballad-swing', STANDARD).at(-1);
    const keys = strokesIn(ending, 'chords').map(([{ key }]) => key);
    expect(keys.length).toBeGreaterThanOrEqual(4);
    expect(keys).toEqual([...keys].sort((a, b) => a - b));
  });

  test('in double time, an anticipation is not struck again on the beat', () => {
    for (const bar of barsOf('ballad-double-time', BLUES)) {
      const beats = rhythm(bar, 'chords');
      expect(beats.includes(3) && beats.some((beat) => beat > 2.7 && beat < 3)).toBe(false);
    }
  });
});

describe('drums', () => {
  test('Bluegrass has no drum kit, even when one is chosen', () => {
    expect(drumsIn(barsOf('bluegrass', STANDARD, { repeats: 3 }))).toEqual(['cabasa', 'shaker']);
    expect(drumsIn(barsOf('bluegrass', STANDARD, { repeats: 3 }, { drums: { soundId: 'studio-kit' } }))).toEqual(['closedHat', 'openHat']);
  });

  test('a swing drummer comps more in the last chorus than in the first', () => {
    const bars = barsOf('medium-swing', BLUES, { repeats: 3 });
    const comps = (pass) => bars.filter(({ bar }) => bar.pass === pass).flatMap((bar) => beatsOn(bar, 'snare')).length;
    expect(comps(2)).toBeGreaterThan(comps(0) * 2);
  });

  test('Medium Up Swing feathers the bass drum in four and pushes with the snare more than Medium Swing', () => {
    const barsWith = (id, drum, beat) => share(barsOf(id, BLUES, { tempo: 60, repeats: 8 }).slice(0, 48).map((bar) => beatsOn(bar, drum).includes(beat)));
    expect(barsWith('medium-up-swing', 'kick', 4)).toBeGreaterThan(0.5);
    expect(barsWith('medium-swing', 'kick', 4)).toBeLessThan(0.2);
    expect(barsWith('medium-up-swing', 'snare', 4.67)).toBeGreaterThan(barsWith('medium-swing', 'snare', 4.67) * 1.5);
  });

  test('a swinging ride leans on two and four', () => {
    const ride = barsOf('medium-swing', BLUES).flatMap(({ notes }) => notes).filter(({ part, key }) => part === 'drums' && key === DRUMS.ride[0]);
    const weight = (...beats) => mean(ride.filter((note) => beats.includes(beatsOf([note])[0])).map(({ velocity }) => velocity));
    expect(weight(2, 4) / weight(1, 3)).toBeGreaterThan(1.1);
  });

  test('Gypsy Jazz keeps to brushes and hi-hat through its fills and ending', () => {
    expect(drumsIn(barsOf('gypsy-jazz', STANDARD, { repeats: 3 }))).toEqual(['snare', 'stir', 'pedalHat', 'openHat']);
  });

  test.each([['3/4', [3]], ['5/4', [3, 5]]])('a backbeat in %s falls on %j', (meter, beats) => {
    expect(beatsOn(barsOf('disco', chartOf('C | F', meter))[0], 'snare')).toEqual(beats);
  });

  test.each(['pop', 'pop-ballad', 'rock', 'slow-rock', 'soul'])('%s runs in threes in 6/8, and does not shuffle', (id) => {
    expect(beatsOn(barsOf(id, chartOf('C | F', '6/8'))[0], 'closedHat')).toEqual([1, 1.33, 1.67, 2, 2.33, 2.67]);
  });
});

test.each(['medium-swing', 'country', 'pop-ballad'])('%s hits a pushed chord together', (id) => {
  const chart = chartOf('C A7 | Dm');
  chart.measures[0].chords[1].beat = 2.5;
  const [bar] = barsOf(id, chart);
  for (const part of ['bass', 'chords']) expect(rhythm(bar, part).some((beat) => beat >= 2.5 && beat < 2.9)).toBe(true);
  expect(rhythm(bar, 'bass')).not.toContain(3);
});

describe('charts written at half the tempo', () => {
  test.each(['bossa-nova', 'samba', 'baiao', 'tango'])('%s in 2/4 plays a whole figure in each bar', (id) => {
    const [inFour] = barsOf(id, chartOf('C | % | %'));
    const [inTwo] = barsOf(id, chartOf('C | % | %', '2/4'), { tempo: styleOf(id).tempo / 2 });
    const eighths = (bar, speed) => strokesIn(bar, 'bass').map(([{ startPulse }]) => Math.round(startPulse * speed * 2));
    expect(eighths(inTwo, 2)).toEqual(eighths(inFour, 1));
  });

  test('a lone bar of 2/4 keeps the pace of the bars round it', () => {
    const chart = chartOf('C | F | G | C');
    chart.measures[1].timeSigChange = '2/4';
    chart.measures[2].timeSigChange = '4/4';
    expect(beatsOn(barsOf('bossa-nova', chart, { tempo: 90 })[1], 'closedHat')).toEqual([1, 1.5, 2, 2.5]);
  });

  test.each([[144, [2, 4]], [72, [1.5, 2.5, 3.5, 4.5]]])('Reggae at %i skanks on %j', (tempo, beats) => {
    expect(rhythm(barsOf('reggae', chartOf('C | F'), { tempo })[0], 'chords')).toEqual(beats);
  });
});
