import { chordText } from '@/lib/music/chord-symbol';
import type { Chord } from '@/lib/music/song';

export function chordName(chord: Chord): string {
  return chordText({ ...chord, noChord: false });
}
