import { chartOf, perform, setupOf, STANDARD } from '@test/support/performance';
import { styleOf } from '@/lib/band/styles';
import { plainPlan } from '@/lib/music/passes';
import { encodeMidi } from './midi';

const style = styleOf('medium-swing');
const eventsOf = (track, kind) => track.filter((event) => event.kind === kind).map(({ data }) => data);

/** Each track's events, by status byte or meta type. Every event here is shorter than 128 bytes. */
function read(plan, setup = setupOf(style)) {
  const file = Buffer.concat([...encodeMidi({ plan, style, setup }, 'Title')].map(({ bytes }) => bytes));
  let at = 14;
  return Array.from({ length: file.readUInt16BE(10) }, () => {
    const end = at + 8 + file.readUInt32BE(at + 4);
    const events = [];
    for (at += 8; at < end; ) {
      while (file[at++] & 0x80);
      const status = file[at++];
      const [kind, length] = status === 0xff ? [file[at++], file[at++]] : [status, status >> 4 === 0xc ? 1 : 2];
      events.push({ kind, data: [...file.subarray(at, (at += length))] });
    }
    return events;
  });
}

test('each part has a named track with its bank, program, volume and pan', () => {
  const tracks = read(plainPlan(STANDARD), setupOf(style, { layer: { soundId: 'ukulele', volume: 50, pan: -100 } }));
  expect(tracks.slice(1).map((track) => String.fromCharCode(...eventsOf(track, 0x03)[0]))).toEqual(['chords', 'layer', 'bass', 'drums']);
  expect(eventsOf(tracks[2], 0xc1)).toEqual([[24]]);
  expect(eventsOf(tracks[2], 0xb1).slice(0, 3)).toEqual([[0, 8], [7, 64], [10, 0]]);
  expect(eventsOf(tracks[4], 0xc9)).toEqual([[32]]);
});

test('6/8 is kept, and stepped tempos count its dotted quarters', () => {
  const plan = plainPlan(chartOf('C | G', '6/8'), { tempo: 80, repeats: 2, tempoStep: 20, tempoEvery: 1, tempoMax: 300 });
  const [conductor] = read(plan);
  expect(eventsOf(conductor, 0x58)).toEqual([[6, 3, 36, 8]]);
  expect(eventsOf(conductor, 0x51).map(([high, middle, low]) => 60e6 / ((high << 16) + (middle << 8) + low))).toEqual([120, 150]);
});

test('a tie lengthens its note, and every note is let go', () => {
  const setup = setupOf(style, { chords: { soundId: 'strings' } });
  const notes = perform(STANDARD, style, { tempo: STANDARD.tempo }, setup).notes.chords;
  const struck = notes.filter(({ isTied }) => !isTied);
  const chords = read(plainPlan(STANDARD), setup)[1];
  expect(struck.length).toBeLessThan(notes.length);
  expect([eventsOf(chords, 0x90).length, eventsOf(chords, 0x80).length]).toEqual([struck.length, struck.length]);
});
