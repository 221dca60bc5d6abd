import { harmonyFaults, mudFaults, noteFaults, share } from '@test/support/musicianship';
import { chartOf, mean, perform, POP_SONG, setupOf, STANDARD, strokesOf } from '@test/support/performance';
import { QUALITIES } from '@/lib/music/chord-table';
import { gripsFor } from '@/lib/music/fingering/grips';
import { DRUMS } from './drum-keys';
import { PARTS, SOUNDS } from './sounds';
import { STYLES, styleOf } from './styles';

const SWING = styleOf('medium-swing');
const play = (style, changes, chart = STANDARD) => perform(chart, style, {}, setupOf(style, changes));
const idsOf = (...techniques) => SOUNDS.filter(({ technique }) => techniques.includes(technique)).map(({ id }) => id);
const meanKey = (notes) => mean(notes.map(({ key }) => key));
const plain = (notes) => notes.map(({ key, velocity, start, end }) => [key, velocity, start, end]).join();
const drumsUsed = ({ notes }) => Object.entries(DRUMS).filter(([, [key]]) => notes.drums.some((note) => note.key === key));

const EVERY_QUALITY = {
  ...STANDARD,
  measures: QUALITIES.flatMap(({ id }) => ['C', 'E', 'Ab', 'B'].map((root) => (
    { chords: [{ beat: 1, root, quality: id, bass: null, noChord: false }] }
  ))),
};

test.each(['grand-piano', 'drawbar-organ', 'vibraphone', 'jazz-guitar', 'ukulele', 'banjo'])('%s voices every quality in every register', (soundId) => {
  for (const [styleId, register] of [['medium-swing', 'low'], ['medium-swing', 'high'], ['pop', 'middle']]) {
    const setup = setupOf(styleOf(styleId), { chords: { soundId, register }, layer: { soundId, register } });
    const performance = perform(EVERY_QUALITY, styleOf(styleId), {}, setup);
    const faults = ['chords', 'layer'].flatMap((part) => [...harmonyFaults(performance, part), ...mudFaults(performance, part)]);
    expect([...faults, ...noteFaults(performance, setup)]).toEqual([]);
  }
});

test('every sound plays in every style, inside its range', () => {
  const chart = chartOf('Em7 A7 | Dmaj7/F# | Eb7 | Abm');
  for (const style of STYLES) {
    for (const { id: soundId, parts } of SOUNDS) {
      const setup = setupOf(style, Object.fromEntries(parts.map((part) => [part, { soundId }])));
      const performance = perform(chart, style, {}, setup);
      const silent = parts.filter((part) => performance.notes[part].every(({ bar }) => bar.kind === 'ending'));
      if (silent.length + noteFaults(performance, setup).length > 0) expect([style.id, soundId, silent, noteFaults(performance, setup)]).toBeNull();
    }
  }
});

test('keys play four voices over more than one hand’s octave', () => {
  const strokes = strokesOf(play(SWING).notes.chords.filter(({ bar }) => bar.kind === 'form')).map((stroke) => stroke.map(({ key }) => key));
  expect(strokes.filter((keys) => keys.length !== 4 || Math.max(...keys) - Math.min(...keys) < 12)).toEqual([]);
});

test.each([['steel-guitar', 'guitar'], ['ukulele', 'ukulele'], ['banjo', 'banjo']])('%s strums a real grip string by string', (soundId, fretboard) => {
  for (const stroke of strokesOf(play(styleOf('slow-rock'), { chords: { soundId } }, POP_SONG).notes.chords)) {
    const grips = stroke[0].bar.chords.flatMap(({ harmony }) => [harmony, { ...harmony, bass: null }]).flatMap((chord) => gripsFor(fretboard, chord));
    expect(grips.some(({ keys }) => stroke.every(({ key }) => keys.includes(key)))).toBe(true);
    expect(new Set(stroke.map(({ start }) => start)).size).toBe(stroke.length);
  }
});

test.each(idsOf('sustain'))('%s holds each chord and ties common tones', (soundId) => {
  const notes = play(SWING, { chords: { soundId } }).notes.chords.filter(({ bar }) => bar.kind === 'form');
  expect(notes.reduce((sum, { pulses }) => sum + pulses, 0)).toBeCloseTo(32 * 4 * 4);
  for (const note of notes) expect(note.isTied === true).toBe(notes.some(({ key, end }) => key === note.key && end === note.start));
});

test.each(idsOf('mallets'))('%s never strikes more than four notes', (soundId) => {
  for (const style of STYLES) {
    expect(Math.max(...strokesOf(play(style, { chords: { soundId } }, POP_SONG).notes.chords).map(({ length }) => length))).toBeLessThanOrEqual(4);
  }
});

test.each(['medium-swing', 'bossa-nova', 'soul', 'tango'])('in %s the layer keeps out of the chords’ rhythm and register', (id) => {
  const { chords, layer } = play(styleOf(id), { layer: { soundId: 'vibraphone' } }).notes;
  expect(meanKey(layer) - meanKey(chords)).toBeGreaterThan(7);
  expect(share(layer.map(({ start }) => chords.some((note) => Math.abs(note.start - start) < 0.1)))).toBeLessThan(0.25);
});

test.each(['son-montuno-2-3', 'son-montuno-3-2'])('in %s the layer lies under a piano’s montuno', (id) => {
  const { chords, layer } = play(styleOf(id), { chords: { soundId: 'grand-piano' }, layer: { soundId: 'tine-piano' } }).notes;
  expect(meanKey(chords) - meanKey(layer)).toBeGreaterThan(7);
});

test('a layer with no figure of its own joins the first downbeat', () => {
  const isLate = (style) => Math.min(...play(style, { layer: { soundId: 'vibraphone' } }).notes.layer.map(({ start }) => start)) > 0.1;
  expect(STYLES.filter((style) => !style.groove.layer && isLate(style)).map(({ id }) => id)).toEqual([]);
});

test.each(['medium-swing', 'pop'])('in %s a guitar’s low register lies a tone or more under its middle', (id) => {
  const [low, middle] = ['low', 'middle'].map((register) => (
    meanKey(play(styleOf(id), { chords: { soundId: 'jazz-guitar', register } }).notes.chords)
  ));
  expect(middle - low).toBeGreaterThan(2);
});

test('each bass has its own note length', () => {
  const lengths = ['tuba', 'slap-bass', 'pick-bass', 'upright-bass'].map((soundId) => (
    mean(play(SWING, { bass: { soundId } }).notes.bass.map(({ pulses }) => pulses))
  ));
  expect(new Set(lengths).size).toBe(4);
  expect(lengths).toEqual([...lengths].sort());
});

test('brushes stir and tap where sticks ride, and hands touch no kit', () => {
  const count = (soundId, drum) => play(SWING, { drums: { soundId } }).notes.drums.filter(({ key }) => key === DRUMS[drum][0]).length;
  expect(count('jazz-kit', 'stir')).toBe(0);
  expect(count('brush-kit', 'stir')).toBe(64);
  expect(count('brush-kit', 'ride')).toBeLessThan(5);
  expect(count('brush-kit', 'snare')).toBeGreaterThan(count('jazz-kit', 'ride'));
  for (const style of STYLES) {
    const groups = drumsUsed(play(style, { drums: { soundId: 'hand-percussion' } }, POP_SONG)).map(([, [, group]]) => group);
    expect(new Set(groups)).toEqual(new Set(['percussion']));
  }
});

test('a sparse walking bass plays in two', () => {
  const onBeats = play(SWING, { bass: { density: 'sparse' } }).notes.bass.map(({ startPulse }) => Math.round(startPulse * 2) / 2);
  expect(share(onBeats.map((pulse) => pulse === 0 || pulse === 2))).toBeGreaterThan(0.7);
});

describe.each(STYLES.map((style) => [style.name, style]))('controls in %s', (_, style) => {
  const withLayer = { layer: { soundId: style.defaultSounds.layer ?? 'tine-piano' } };
  const usual = play(style, withLayer).notes;
  function changed(part, change) {
    const { notes } = play(style, { ...withLayer, [part]: { ...withLayer[part], ...change } });
    expect(PARTS.filter((other) => plain(notes[other]) !== plain(usual[other]))).toEqual([part]);
    return notes[part];
  }

  test.each(PARTS)('density of the %s', (part) => {
    // A bass that already plays one note a chord can only shorten it.
    const amountOf = (notes) => (style.id === 'long-notes' && part === 'bass' ? notes.length + mean(notes.map(({ pulses }) => pulses)) : notes.length);
    expect(amountOf(changed(part, { density: 'sparse' }))).toBeLessThan(amountOf(usual[part]));
    expect(amountOf(changed(part, { density: 'busy' }))).toBeGreaterThan(amountOf(usual[part]));
  });

  test.each(['sparse', 'busy'])('a %s band plays true chords and whole notes', (density) => {
    const setup = setupOf(style, { chords: { density }, layer: { ...withLayer.layer, density }, bass: { density }, drums: { density } });
    const performance = perform(POP_SONG, style, {}, setup);
    expect([...noteFaults(performance, setup), ...harmonyFaults(performance, 'chords'), ...harmonyFaults(performance, 'layer')]).toEqual([]);
  });

  test.each(['chords', 'layer'])('register of the %s', (part) => {
    expect(meanKey(changed(part, { register: 'low' }))).toBeLessThan(meanKey(usual[part]));
    expect(meanKey(changed(part, { register: 'high' }))).toBeGreaterThan(meanKey(usual[part]));
  });
});
