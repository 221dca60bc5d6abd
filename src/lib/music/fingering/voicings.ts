import { qualityOf } from '../chord-table';
import { mod12, pitchClassOf, spellPitch, withMusicSigns } from '../pitch';
import { spellDegree } from '../scales/scales';
import type { Chord } from '../song';
import type { Grip } from './fretboards';
import { gripsFor } from './grips';
import { pianoVoicingsFor } from './piano';
import type { PianoVoicing } from './piano';

export const INSTRUMENTS = ['guitar', 'ukulele', 'piano'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

/** One way to play a chord. `noteNames` are in the order of the strings or keys, spelled for that chord. */
export type Voicing = { noteNames: string[] } & ({ grip: Grip } | { piano: PianoVoicing });

export function voicingsFor(instrument: Instrument, chord: Chord): Voicing[] {
  const { root, quality, bass } = chord;
  const harmony = { root: pitchClassOf(root), quality, bass: bass && pitchClassOf(bass) };
  const spellings = [...(bass ? [bass] : []), root, ...qualityOf(quality).degrees.map((degree) => spellDegree(root, degree))];
  const nameOf = (key: number): string => (
    withMusicSigns(spellings.find((note) => pitchClassOf(note) === mod12(key)) ?? spellPitch(key, 'flats'))
  );
  return instrument === 'piano'
    ? pianoVoicingsFor(harmony).map((piano) => ({ piano, noteNames: piano.map(({ key }) => nameOf(key)) }))
    : gripsFor(instrument, harmony).map((grip) => ({ grip, noteNames: grip.keys.map(nameOf) }));
}

/** The diagram in words. */
export function describeVoicing(voicing: Voicing): string {
  if ('grip' in voicing) {
    const { frets, fingers } = voicing.grip;
    return `frets ${frets.map((fret) => fret ?? 'x').join(' ')}, fingers ${fingers.filter(Boolean).join(' ') || 'none'}`;
  }
  return (['left', 'right'] as const).flatMap((side) => {
    const notes = voicing.piano.flatMap(({ hand, finger }, at) => (hand === side ? `${voicing.noteNames[at]} ${finger}` : []));
    return notes.length > 0 ? `${side} hand ${notes.join(', ')}` : [];
  }).join('; ');
}
