import { qualityFromText } from '../chord-table';
import { beatsInBar } from '../meter';
import type { Meter } from '../meter';
import type { NoteName } from '../pitch';
import type { ChordSlot, Measure, SectionMark } from '../song';

const CHORD = /^([A-G][b#]?)(.*?)(?:\/([A-G][b#]?))?$/;

function slotOf(text: string, beat: number): ChordSlot {
  const [, root, spelling, bass] = CHORD.exec(text) ?? [];
  const quality = root && qualityFromText(spelling);
  if (!quality) throw new Error(`"${text}" is not a chord`);
  return { beat, root: root as NoteName, quality: quality.id, bass: (bass as NoteName) ?? null, noChord: false };
}

/** Reads `[A] Dm7 G7 | C | %`. The chords of a bar share it evenly, and `%` repeats the bar before. */
export function measuresOf(shorthand: string, meter: Meter): Measure[] {
  const measures = shorthand.split('|').map((bar): Measure => {
    const words = bar.trim().split(/\s+/);
    const mark = words[0].startsWith('[') && { sectionMark: words.shift()?.slice(1, -1) as SectionMark };
    if (words[0] === '%') return { chords: [], repeatBar: 1, ...mark };
    const chords = words.map((word, index) => slotOf(word, 1 + Math.ceil((index * beatsInBar(meter)) / words.length)));
    return { chords, ...mark };
  });
  measures[measures.length - 1].endBarline = 'final';
  return measures;
}
