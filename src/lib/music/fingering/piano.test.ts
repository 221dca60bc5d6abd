import { QUALITIES } from '../chord-table';
import { mod12, spellPitch } from '../pitch';
import { chordTones } from './chord-tones';
import { pianoVoicingsFor } from './piano';
import type { PianoVoicing } from './piano';

const spell = (voicing: PianoVoicing) => (
  voicing.map(({ key, hand, finger }) => `${hand === 'left' ? 'L' : ''}${finger}${spellPitch(key, 'flats')}`).join(' ')
);

test('triads and sevenths take the fingers that teachers give them, root position first', () => {
  expect(pianoVoicingsFor({ root: 0, quality: '', bass: null }).map(spell)).toEqual(['1C 3E 5G', '1E 2G 5C', '1G 3C 5E']);
  expect(pianoVoicingsFor({ root: 7, quality: '7', bass: null }).map(spell)).toEqual(
    ['1G 2B 3D 5F', '1B 2D 4F 5G', '1D 2F 3G 5B', '1F 2G 3B 5D'],
  );
});

test('the left hand takes a slash bass and the root of a large chord', () => {
  expect(spell(pianoVoicingsFor({ root: 0, quality: '', bass: 10 })[0])).toBe('L5Bb 1C 3E 5G');
  expect(spell(pianoVoicingsFor({ root: 2, quality: '-9', bass: null })[0])).toBe('L5D 1F 2A 3C 5E');
});

test('every chord has its defining tones and no others, each hand within an octave', () => {
  const faults = QUALITIES.flatMap(({ id, intervals }) => [...Array(36).keys()].flatMap((turn) => {
    const root = turn % 12;
    const bass = turn < 12 ? null : mod12(turn * 5 + 1);
    return pianoVoicingsFor({ root, quality: id, bass }).filter((voicing) => {
      const heard = voicing.map(({ key }) => mod12(key - root));
      const allowed = [0, ...intervals, (bass ?? root) - root].map(mod12);
      const isPlayable = (['left', 'right'] as const).every((side) => {
        const hand = voicing.filter((note) => note.hand === side);
        return hand.slice(1).every(({ key, finger }, at) => (
          key - hand[0].key < 12 && (side === 'right' ? finger > hand[at].finger : finger < hand[at].finger)
        ));
      });
      return !(isPlayable
        && voicing.every(({ key }, at) => at === 0 || key > voicing[at - 1].key)
        && [0, ...chordTones(id).defining].every((interval) => heard.includes(mod12(interval)))
        && heard.every((step) => allowed.includes(step))
        && (bass === null || bass === root || voicing[0].key % 12 === bass));
    }).map((voicing) => `${id}: ${spell(voicing)}`);
  }));
  expect(faults).toEqual([]);
});
