import { styleOf } from '@/lib/band/styles';
import { resolveHarmony } from '../harmony';
import { mod12, pitchClassOf } from '../pitch';
import { clampTempo } from '../song';
import { EXERCISES } from './exercises';
import { measuresOf } from './shorthand';

test('there are fifty, each with its own id, from beginner to advanced', () => {
  expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(50);
  expect([...new Set(EXERCISES.map(({ level }) => level))]).toEqual(['Beginner', 'Intermediate', 'Advanced']);
});

test('no exercise is another in a different key', () => {
  const progressions = EXERCISES.map(({ measures }) => {
    const chords = resolveHarmony(measures).flat().flatMap(({ chord }) => chord ?? []);
    const steps = chords.map(({ root, quality }) => `${mod12(pitchClassOf(root) - pitchClassOf(chords[0].root))}:${quality}`);
    return steps.filter((step, index) => step !== steps[index - 1]).join(' ');
  });
  expect(new Set(progressions).size).toBe(50);
});

test('each plays in an included style at a tempo that the player offers', () => {
  for (const { styleId, tempo } of EXERCISES) {
    expect(styleOf(styleId)).toMatchObject({ id: styleId, packId: null });
    expect(clampTempo(tempo)).toBe(tempo);
  }
});

test('the shorthand shares a bar between its chords, the longer one first', () => {
  const [first, second] = measuresOf('[A] Am9 D7b9/F# | %', '5/4');
  expect(first).toEqual({
    sectionMark: 'A',
    chords: [
      { beat: 1, root: 'A', quality: '-9', bass: null, noChord: false },
      { beat: 4, root: 'D', quality: '7b9', bass: 'F#', noChord: false },
    ],
  });
  expect(second).toEqual({ chords: [], repeatBar: 1, endBarline: 'final' });
  expect(() => measuresOf('Cxyz', '4/4')).toThrow('"Cxyz" is not a chord');
});
