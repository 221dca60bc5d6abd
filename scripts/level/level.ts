// Measures every baked sound as the band plays it in every style, and stores the trims that level them in its file.
import type { Note } from '@/lib/band/note';
import { type Part, PARTS, SOUNDS } from '@/lib/band/sounds';
import { STYLES } from '@/lib/band/styles';
import { type SoundIndex, writeBankFile } from '@/lib/sampler/bank-file';
import { TRIM_TEMPOS, valueAtTempo } from '@/lib/sampler/levels';

import { clamp } from '../bake/signal';
import { writeWhole } from '../bake/write-whole';
import { bankFilePath, nodeBank } from '../node-bank';
import { referenceArrangement, TUNE_WITH_BRIDGE, TUNE_WITHOUT_SECTIONS } from '../reference-chart';
import { energyCurves } from './note-energy';
import { heardNotes, partLoudness } from './part-loudness';

/** The default mix, in LUFS. Together the parts come to about -19. */
const PART_LUFS: Record<Part, number> = { chords: -22.5, layer: -27.5, bass: -22.5, drums: -26 };
/** A style whose drummer plays softer or harder than most keeps some of that difference. */
const DRUM_CHARACTER = { share: 0.6, limitDb: 3 };
/** Few notes must each be louder to reach the same loudness, so slow tempos aim lower and keep their headroom. */
const TEMPO_LIFTS_DB = [-3.5, -1.2, 0, 0.5];
const MAX_TRIM_DB = 14;
const TUNES = [TUNE_WITH_BRIDGE, TUNE_WITHOUT_SECTIONS];

const bank = nodeBank();
const curveOf = energyCurves(bank);
const soundIdsOf = (part: Part): string[] => SOUNDS.filter(({ parts }) => parts.includes(part)).map(({ id }) => id);
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;

/** The loudness at each of `TRIM_TEMPOS`, averaged over the performances in which the part plays. */
function measurePart(performances: Note[][], part: Part, soundId: string): number[] | undefined {
  const { releaseSeconds } = bank.sound(soundId);
  const played = performances
    .map((notes) => notes.filter((note) => note.part === part))
    .filter((notes) => notes.length > 0)
    .map((notes) => ({ notes, curves: notes.map(({ key, velocity }) => curveOf(soundId, key, velocity)) }));
  if (!played.length) return undefined;
  return TRIM_TEMPOS.map((tempo) =>
    mean(played.map(({ notes, curves }) => partLoudness(notes, curves, releaseSeconds, tempo))),
  );
}

/** By part and then by sound. */
function measureStyle(styleId: string): Record<Part, Map<string, number[]>> {
  const measured = { chords: new Map(), layer: new Map(), bass: new Map(), drums: new Map() };
  // The layer listens to the chords, so it is measured under the style's own; the others can share a performance.
  for (const parts of [['chords', 'bass', 'drums'], ['layer']] as Part[][]) {
    soundIdsOf(parts[0]).forEach((_, turn) => {
      const choices = parts.map((part) => [part, soundIdsOf(part)[turn]] as const).filter(([, soundId]) => soundId);
      const lineUp = { layer: null, ...Object.fromEntries(choices) };
      const performances = TUNES.map((tune) => heardNotes(referenceArrangement(styleId, lineUp, 1, tune)));
      for (const [part, soundId] of choices) {
        const loudness = measurePart(performances, part, soundId);
        if (loudness) measured[part].set(soundId, loudness);
      }
    });
  }
  return measured;
}

function level(): void {
  const styles = STYLES.map((style) => {
    const measured = measureStyle(style.id);
    const drumsLufs = mean([...measured.drums.values()].map((loudness) => valueAtTempo(loudness, style.tempo)));
    return { style, measured, drumsLufs };
  });
  const usualDrumsLufs = mean(styles.map(({ drumsLufs }) => drumsLufs));

  for (const { id } of SOUNDS) {
    const trims: SoundIndex['trims'] = {};
    for (const { style, measured, drumsLufs } of styles) {
      const { share, limitDb } = DRUM_CHARACTER;
      const characterDb = clamp(share * (drumsLufs - usualDrumsLufs), -limitDb, limitDb);
      trims[style.id] = {};
      for (const part of PARTS) {
        const target = PART_LUFS[part] + (part === 'drums' ? characterDb : 0);
        trims[style.id][part] = measured[part].get(id)?.map((lufs, index) => {
          const trimDb = clamp(target + TEMPO_LIFTS_DB[index] - lufs, -MAX_TRIM_DB, MAX_TRIM_DB);
          return Math.round(trimDb * 10) / 10;
        });
      }
    }
    writeWhole(bankFilePath(id), writeBankFile({ ...bank.sound(id), trims }));
  }
}

level();
