import * as v from 'valibot';

import { METERS } from '@/lib/music/meter';
import { NOTE_NAMES } from '@/lib/music/pitch';
import { MAX_TEMPO, MIN_TEMPO } from '@/lib/music/song';
import type { Chart, Song } from '@/lib/music/song';

import { decodeMeasures, encodeMeasures } from './stored-song-measures';

/** What a list shows of a song, known without decoding its measures. */
export type SongSummary = Omit<Song, 'measures' | 'isExercise'>;

export interface StoredSong extends SongSummary {
  /** The measures as compact text. */
  bars: string;
}

const time = v.pipe(v.number(), v.finite());

export const storedSongSchema: v.GenericSchema<StoredSong> = v.object({
  id: v.string(),
  title: v.string(),
  composer: v.string(),
  styleId: v.string(),
  styleLabel: v.optional(v.string()),
  keyRoot: v.picklist(NOTE_NAMES),
  keyMode: v.picklist(['major', 'minor']),
  tempo: v.pipe(v.number(), v.minValue(MIN_TEMPO), v.maxValue(MAX_TEMPO)),
  timeSig: v.picklist(METERS),
  bars: v.string(),
  createdAt: time,
  updatedAt: time,
});

export function encodeSong(chart: Chart, stamp: Pick<Song, 'id' | 'createdAt' | 'updatedAt'>): StoredSong {
  const { title, composer, styleId, styleLabel, keyRoot, keyMode, tempo, timeSig, measures } = chart;
  const { id, createdAt, updatedAt } = stamp;
  const bars = encodeMeasures(measures);
  const song: StoredSong = { id, title, composer, styleId, keyRoot, keyMode, tempo, timeSig, bars, createdAt, updatedAt };
  if (styleLabel !== undefined) song.styleLabel = styleLabel;
  return song;
}

/** Throws where the measures are damaged. */
export function decodeSong({ bars, ...summary }: StoredSong): Song {
  return { ...summary, isExercise: false, measures: decodeMeasures(bars) };
}
