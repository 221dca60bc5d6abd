import type { NoteName } from '../pitch';
import type { Song } from '../song';
import { EXERCISE_LEVELS, PROGRESSIONS } from './progressions';
import type { ExerciseLevel } from './progressions';
import { measuresOf } from './shorthand';

export interface Exercise extends Song {
  level: ExerciseLevel;
}

/** From the easiest to the hardest. Playlists and practice settings keep the ids, which follow the titles. */
export const EXERCISES: Exercise[] = EXERCISE_LEVELS.flatMap((level) =>
  PROGRESSIONS[level].map(([title, key, styleId, tempo, bars, timeSig = '4/4']): Exercise => ({
    id: `exercise-${title.toLowerCase().replace(/[^a-z0-9]+/g, '-').replace(/-$/, '')}`,
    title,
    composer: '',
    level,
    styleId,
    keyRoot: key.replace('m', '') as NoteName,
    keyMode: key.endsWith('m') ? 'minor' : 'major',
    tempo,
    timeSig,
    measures: measuresOf(bars, timeSig),
    isExercise: true,
    createdAt: 0,
    updatedAt: 0,
  })),
);
