import guitarChords from '@tombatossals/chords-db/lib/guitar.json';
import ukuleleChords from '@tombatossals/chords-db/lib/ukulele.json';
import { SOUNDS } from '@/lib/band/sounds';
import { QUALITIES, qualityFromText, qualityOf } from '../chord-table';
import { mod12, pitchClassOf } from '../pitch';
import type { NoteName } from '../pitch';
import type { Harmony } from '../played-bar';
import { NECKS, positionOf } from './fretboards';
import type { Fretboard, Grip } from './fretboards';
import { gripsFor } from './grips';

const FRETBOARDS = Object.keys(NECKS) as Fretboard[];
const PITCHES = [...Array(12).keys()];
const PLAIN_CHORDS = QUALITIES.flatMap(({ id }) => PITCHES.map((root): Harmony => ({ root, quality: id, bass: null })));
const SLASH_CHORDS = [
  ...['', '-', '7'].flatMap((quality) => PITCHES.flatMap((root) => PITCHES.map((bass) => ({ root, quality, bass })))),
  ...QUALITIES.flatMap(({ id }, index) => PITCHES.map((bass) => ({ root: index % 12, quality: id, bass }))),
];

const tab = ({ frets }: Pick<Grip, 'frets'>) => frets.map((fret) => fret?.toString(16) ?? 'x').join('');
const lowestPitch = ({ keys }: Grip) => Math.min(...keys) % 12;

function noteFaults({ root, quality, bass }: Harmony, { keys }: Grip): string[] {
  const { degrees, intervals } = qualityOf(quality);
  const heard = keys.map((key) => mod12(key - root));
  const allowed = [0, ...intervals, (bass ?? root) - root].map(mod12);
  const mayGo = (degree: string) => (degree === '5' && degrees.length > 2) || (degree === '9' && /11|13/.test(quality));
  return [
    ...heard.filter((step) => !allowed.includes(step)).map((step) => `sounds step ${step}`),
    ...degrees.filter((degree, at) => !mayGo(degree) && !heard.includes(mod12(intervals[at]))).map((degree) => `lacks ${degree}`),
    ...(heard.includes(0) || degrees.length > (bass === null ? 3 : 2) ? [] : ['lacks its root']),
  ];
}

function handFaults(fretboard: Fretboard, grip: Grip): string[] {
  const { frets, fingers } = grip;
  const faults: string[] = [];
  frets.forEach((fret, string) => {
    if (!fret !== !fingers[string]) faults.push('a stop without a finger, or a finger without a stop');
    if (fret && fret - positionOf(frets) > NECKS[fretboard].span) faults.push('too wide');
    frets.forEach((other, otherString) => {
      if (fret && other && other > fret && fingers[otherString] <= fingers[string]) faults.push('fingers out of order');
    });
  });
  for (const finger of [1, 2, 3, 4]) {
    const barre = frets.slice(fingers.indexOf(finger), fingers.lastIndexOf(finger) + 1);
    if (barre.some((under) => (under ?? -1) < barre[0])) faults.push('barre over a free string');
  }
  return faults;
}

describe.each(FRETBOARDS)('%s', (fretboard) => {
  const ranges = SOUNDS.filter((sound) => sound.fretboard === fretboard).map(({ range }) => range);

  test('every chord has grips with the right notes, for a real hand, within the range of its sounds', () => {
    const faults = [...PLAIN_CHORDS, ...SLASH_CHORDS].flatMap((harmony) => {
      const grips = gripsFor(fretboard, harmony);
      const found = grips.flatMap((grip) => [
        ...noteFaults(harmony, grip),
        ...handFaults(fretboard, grip),
        ...(ranges.every(([low, high]) => grip.keys.every((key) => key >= low && key <= high)) ? [] : ['out of range']),
      ].map((fault) => `${tab(grip)} ${fault}`));
      if (new Set(grips.map(tab)).size < grips.length) found.push('a grip twice');
      return (grips.length > 0 ? found : ['no grip']).map((fault) => `${JSON.stringify(harmony)}: ${fault}`);
    });
    expect(faults).toEqual([]);
  });

  test('triads and sevenths can be played in several places along the neck', () => {
    for (const harmony of PLAIN_CHORDS.filter(({ quality }) => ['', '-', '7', '-7', '^7', 'h7'].includes(quality))) {
      const positions = gripsFor(fretboard, harmony).map(({ frets }) => positionOf(frets));
      expect(Math.max(...positions) - Math.min(...positions)).toBeGreaterThanOrEqual(5);
    }
  });
});

test('the guitar puts any slash bass under a triad or a seventh', () => {
  for (const harmony of SLASH_CHORDS.filter(({ quality, root, bass }) => ['', '-', '7'].includes(quality) && bass !== root)) {
    expect(new Set(gripsFor('guitar', harmony).map(lowestPitch))).toEqual(new Set([harmony.bass]));
  }
});

test.each<[Fretboard, string]>([
  ['guitar', 'C:x32010 G:320003 D:xx0232 F:133211 Bb:x13331 Am:x02210 Bm:x24432 F#m:244222 B7:x21202 Dm7:xx0211'],
  ['guitar', 'Fmaj7:xx3210 Bø7:x2323x C9:x32333 E7#9:x7678x Dsus4:xx0233 G5:355xxx D/F#:200232 G/B:x20003'],
  ['guitar', 'C7b9:x3232x G7b9:353434 A7b9:x02323 Bb7b9:686767'],
  ['ukulele', 'C7b9:0101 D7b9:2323 E7b9:1212 F7b9:2323 G7b9:1212'],
  ['ukulele', 'C:0003 G:0232 F:2010 Am:2000 Bb:3211 Em:0432 G7:0212 D7:2223 Am7:0000 C6:0000'],
])('%s shows the familiar shape first: %s', (fretboard, shapes) => {
  const found = shapes.split(' ').map((entry) => {
    const [, name, root, quality, bass] = /^(([A-G][b#]?)(.*?)(?:\/(.+))?):/.exec(entry)!;
    const harmony = {
      root: pitchClassOf(root as NoteName),
      quality: qualityFromText(quality)!.id,
      bass: bass ? pitchClassOf(bass as NoteName) : null,
    };
    return `${name}:${tab(gripsFor(fretboard, harmony)[0])}`;
  });
  expect(found.join(' ')).toBe(shapes);
});

type Dictionary = Record<string, { key: string; suffix: string; positions: { frets: number[]; baseFret: number }[] }[]>;

test.each<[Fretboard, Dictionary]>([
  ['guitar', guitarChords.chords],
  ['ukulele', ukuleleChords.chords],
])('a published %s dictionary knows the first grip of nine in ten common chords', (fretboard, dictionary) => {
  const entries = Object.values(dictionary).flat().filter(({ suffix }) => ['major', 'minor', '7', 'm7', 'maj7'].includes(suffix));
  const unknown = entries.filter(({ key, suffix, positions }) => {
    const harmony = { root: pitchClassOf(key as NoteName), quality: qualityFromText(suffix)!.id, bass: null };
    const ours = gripsFor(fretboard, harmony)[0].frets;
    // The dictionary often lets a barre sound a string that ours leaves out.
    return !positions.some(({ frets, baseFret }) => (
      frets.every((fret, string) => ours[string] === null || ours[string] === (fret > 0 ? fret + baseFret - 1 : fret))
    ));
  });
  expect(entries).toHaveLength(60);
  expect(unknown.length).toBeLessThanOrEqual(6);
});
