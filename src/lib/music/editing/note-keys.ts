import { spellingIn, transposeKey, transposeNote } from '../key';
import type { Key } from '../key';
import { mod12, spellPitch } from '../pitch';
import type { NoteName } from '../pitch';

export interface NoteKey {
  /** As written for the user's horn. */
  shown: NoteName;
  /** As the song stores it. */
  concert: NoteName;
}

/** The other name of each black key. */
const RESPELLED: Partial<Record<NoteName, NoteName>> = {
  'C#': 'Db', 'D#': 'Eb', 'F#': 'Gb', 'G#': 'Ab', 'A#': 'Bb', Db: 'C#', Eb: 'D#', Gb: 'F#', Ab: 'G#', Bb: 'A#',
};

/**
 * The keypad's twelve notes, from the shown C upwards. For a horn they are spelled as its transposed chart
 * will show them, so there `isRespelled` changes nothing.
 */
export function noteKeys(key: Key, hornSemitones: number, isRespelled: boolean): NoteKey[] {
  const shownKey = transposeKey(key, hornSemitones);
  return Array.from({ length: 12 }, (_, shownPitch) => {
    const pitch = mod12(shownPitch - hornSemitones);
    const usual = spellPitch(pitch, spellingIn(key, pitch));
    const concert = isRespelled && hornSemitones === 0 ? (RESPELLED[usual] ?? usual) : usual;
    return { shown: transposeNote(concert, hornSemitones, shownKey), concert };
  });
}
