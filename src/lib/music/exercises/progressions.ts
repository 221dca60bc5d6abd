import type { Meter } from '../meter';

export const EXERCISE_LEVELS = ['Beginner', 'Intermediate', 'Advanced'] as const;
export type ExerciseLevel = (typeof EXERCISE_LEVELS)[number];

/** A key ending in `m` is minor. The bars are in the shorthand that `measuresOf` reads. */
export type Progression = [title: string, key: string, styleId: string, tempo: number, bars: string, meter?: Meter];

export const PROGRESSIONS: Record<ExerciseLevel, Progression[]> = {
  Beginner: [
    ['Two Chords: I–V', 'D', 'country', 100, 'D | % | % | A7 | A7 | % | % | D'],
    ['Three Chords: I–IV–V', 'G', 'folk', 92, 'G | % | C | G | G | C | D | G'],
    ['Pop Loop: I–V–vi–IV', 'C', 'pop', 96, 'C | G | Am | F | C | G | F | C'],
    ['Doo-Wop: I–vi–IV–V', 'G', 'rock-12-8', 64, 'G | Em | C | D7 | G | Em | C D7 | G'],
    ['Country Waltz', 'A', 'country', 108,
      'A | % | D | A | A | % | B7 | E7 | A | A7 | D | % | A | E7 | A | %', '3/4'],
    ['Minor Cadence: i–iv–V', 'Am', 'bolero', 88, 'Am | % | Dm | Am | Dm | Am | E7 | Am'],
    ['Natural Minor: i–♭VI–♭III–♭VII', 'Em', 'slow-rock', 76, 'Em | C | G | D | Em | C | D | Em'],
    ['Rock Cadence: I–♭VII–IV', 'E', 'rock', 108, 'E | D | A | E | E | D A | E | %'],
    ['Twelve-Bar Blues', 'A', 'shuffle', 100, 'A7 | % | % | % | D7 | % | A7 | % | E7 | D7 | A7 | E7'],
    ['Eight-Bar Blues', 'E', 'slow-blues', 58, 'E7 | B7 | A7 | % | E7 | B7 | E7 A7 | E7 B7'],
    ['Suspensions', 'D', 'folk', 88, 'Dsus4 | D | Asus4 | A | Esus4 | Em | Asus2 A | D'],
    ['Falling Bass Line', 'C', 'pop-ballad', 72, 'C | G/B | Am | C/G | F | C/E | Dm7 G7 | C'],
    ['Andalusian Cadence', 'Am', 'tango', 108, 'Am | G | F | E7 | Am G | F | E7 | Am'],
    ['Canon Sequence', 'D', 'ballad-even', 68, 'D | A | Bm | F#m | G | D | G | A'],
    ['Dorian Vamp: i–IV', 'Dm', 'funk', 92, 'Dm7 | G7 | Dm7 | G7 | Dm7 | G7 | Dm7 G7 | Dm7'],
    ['Six-Eight Ballad', 'G', 'rock-12-8', 56, 'G | Bm | C | G | Em | Am | D7 | G', '6/8'],
    ['Major ii–V–I', 'C', 'medium-swing', 100, 'Dm7 | G7 | Cmaj7 | % | Dm7 | G7 | C6 | %'],
  ],
  Intermediate: [
    ['Minor ii–V–i', 'Cm', 'medium-swing', 110, 'Dø7 | G7b9 | Cm6 | % | Dø7 | G7alt | Cm69 | %'],
    ['Diatonic Sevenths', 'F', 'bossa-nova', 116, 'Fmaj7 | Gm7 | Am7 | Bbmaj7 | C7 | Dm7 | Eø7 | Fmaj7'],
    ['Turnarounds', 'Bb', 'medium-swing', 120,
      'Bbmaj7 | Gm7 | Cm7 | F7 | Dm7 | G7 | Cm7 | F7 | Bb6 G7 | C7 F7 | Dm7 Db7 | Cm7 F7'],
    ['Circle of Fifths in Minor', 'Gm', 'bossa-acoustic', 120, 'Gm7 | Cm7 | F7 | Bbmaj7 | Ebmaj7 | Aø7 | D7b9 | Gm7'],
    ['Quick-Change Blues with Ninths', 'G', 'chicago-blues', 104,
      'G9 | C9 | G9 | % | C9 | C#o7 | G9 | % | D9 | C9 | G9 C9 | G9 D7#9'],
    ['Jazz Blues', 'F', 'medium-swing', 126,
      'F7 | Bb7 | F7 | Cm7 F7 | Bb7 | Bo7 | F7 | Aø7 D7b9 | Gm7 | C7 | F7 D7 | Gm7 C7'],
    ['Minor Blues', 'Cm', 'hard-bop', 132, 'Cm7 | Fm7 | Cm7 | C7b9 | Fm7 | % | Cm7 | % | Ab7 | G7b13 | Cm7 | G7alt'],
    ['Ragtime: III–VI–II–V', 'C', 'trad-jazz', 150,
      'C | E7 | A7 | % | D7 | G7 | C | G7 | C | C7 | F | F#o7 | C/G A7 | D7 G7 | C | %'],
    ['Secondary Dominants', 'G', 'gypsy-jazz', 150,
      'G6 | E7 | Am7 | F#7 | Bm7 | G7 | Cmaj7 | A7 | D7 | B7 | Em7 | A7 | Am7 | D7 | G6 | %'],
    ['The Minor iv', 'Eb', 'ballad-swing', 66, 'Ebmaj7 | Eb7 | Abmaj7 | Abm6 | Gm7 | C7b9 | Fm7 Bb7 | Eb6'],
    ['Backdoor Cadence', 'F', 'smooth', 92, 'Fmaj7 | % | Bbm7 | Eb9 | Fmaj7 | Gm7 | Bbm7 Eb9 | Fmaj7'],
    ['Minor Line Cliché', 'Dm', 'bossa-nova', 112, 'Dm | DmM7 | Dm7 | Dm6 | Gm7 | Eø7 A7b9 | Dm6 | %'],
    ['Passing Diminished Chords', 'C', 'swing-two-four', 128,
      'Cmaj7 | C#o7 | Dm7 | D#o7 | Em7 | Ebo7 | Dm7 G7 | C6'],
    ['Gospel Walk-Up', 'Ab', 'gospel', 76,
      'Ab Bbm7 | Ab/C Ab7 | Db | Do7 | Ab/Eb C7/E | Fm7 Bb7 | Eb9sus Eb7 | Db/Ab Ab'],
    ['Minor Montuno', 'Gm', 'son-montuno-2-3', 160, 'Gm Cm | D7 Cm | Gm Cm | D7 | Gm F | Eb7 | D7 | %'],
    ['Jazz Waltz to the IV', 'Eb', 'jazz-waltz', 138,
      'Ebmaj7 | Cm7 | Bbm7 | Eb7 | Abmaj7 | Db9 | Gm7 | C7 | F9 | % | Fm7 | Bb7 | Eb6 | Cm7 | Fm7 | Bb7', '3/4'],
    ['Soul Ninths', 'Db', 'rnb', 78, 'Gbmaj9 | Fm7 | Ebm9 | Ab13sus | Gbmaj9 | F7#9 Bbm9 | Ebm9 Ab13sus | Dbmaj9'],
  ],
  Advanced: [
    ['Rhythm Changes', 'Bb', 'medium-up-swing', 168, `
      [A] Bb6 G7 | Cm7 F7 | Dm7 G7 | Cm7 F7 | Fm7 Bb7 | Eb7 Ab7 | Dm7 G7 | Cm7 F7 |
      [A] Bb6 G7 | Cm7 F7 | Dm7 G7 | Cm7 F7 | Fm7 Bb7 | Eb7 Ab7 | Cm7 F7 | Bb6 |
      [B] D7 | % | G7 | % | C7 | % | F7 | % |
      [A] Bb6 G7 | Cm7 F7 | Dm7 G7 | Cm7 F7 | Fm7 Bb7 | Eb7 Ab7 | Cm7 F7 | Bb6`],
    ['Bebop Blues', 'Bb', 'medium-up-swing', 160,
      'Bbmaj7 | Aø7 D7b9 | Gm7 C7 | Fm7 Bb7 | Eb7 | Ebm7 Ab7 | Dm7 G7 | Dbm7 Gb7 | Cm7 | F7 | Bb6 G7b9 | Cm7 F7'],
    ['Tritone Substitutions', 'C', 'medium-swing', 132,
      'Dm7 | Db7#11 | Cmaj7 | Eb9 | Dm7 | Abm7 Db7 | Cmaj7 | Gb7#11 | Fmaj7 | Bb13 | Em7 Eb7 | Dm7 Db7'],
    ['Altered Dominants', 'F', 'slow-swing', 92,
      'Gm9 | C7b9 | Fmaj9 | D7#9 | Gm9 | C7alt | Fmaj9 | F7#5 | Bbmaj9 | Eb13#11 | Am9 | D7b9b13 | G13 | C13b9 | F69 | %'],
    ['Dominants Round the Cycle', 'C', 'medium-swing', 120,
      'C7 | F7 | Bb7 | Eb7 | Ab7 | Db7 | F#7 | B7 | E7 | A7 | D7 | G7'],
    ['ii–V–I Falling by Tones', 'C', 'bossa-nova', 132, `
      Dm7 | G7 | Cmaj7 | % | Cm7 | F7 | Bbmaj7 | % | Bbm7 | Eb7 | Abmaj7 | % |
      Abm7 | Db7 | Gbmaj7 | % | F#m7 | B7 | Emaj7 | % | Em7 | A7 | Dmaj7 | %`],
    ['Chromatic ii–Vs', 'Eb', 'hard-bop', 144, 'Am7 | D7 | Abm7 | Db7 | Gm7 C7 | F#m7 B7 | Fm7 Bb7 | Ebmaj7'],
    ['Major-Third Cycle', 'C', 'medium-swing', 120, `
      Dm7 Eb7 | Abmaj7 B7 | Emaj7 G7 | Cmaj7 | Gm7 Ab7 | Dbmaj7 E7 | Amaj7 C7 | Fmaj7`],
    ['Minor-Third Cycle', 'C', 'latin-jazz', 160, 'Cmaj7 | Fm7 Bb7 | Ebmaj7 | G#m7 C#7 | F#maj7 | Bm7 E7 | Amaj7 | Dm7 G7'],
    ['Half-Diminished Chain', 'Fm', 'ballad-swing', 66, 'Bø7 | E7alt | Aø7 | D7alt | Gø9 | C7b9b13 | FmM9 | Fm69'],
    ['Shifting Dorian Modes', 'Em', 'up-tempo-swing', 208, `
      [A] Em11 | % | % | % | Gm11 | % | % | % | [B] Bbm11 | % | Am11 | % | Fm11 | % | Em11 | %`],
    ['Lydian Colours', 'D', 'even-8ths', 126,
      'Dmaj7#11 | % | Fmaj7#11 | % | Ebmaj7#11 | Gmaj7#5 | Bbmaj9#11 | A7b9sus'],
    ['Dominant Pedal', 'C', 'afro-12-8', 104,
      'G13sus | Cmaj7/G | Ab/G | G7b9sus | A/G | Fm6/G | G13sus G13b9 | C69'],
    ['Five-Four Minor', 'Am', 'even-8ths', 144,
      'Am9 D9 | Am9 D9 | Fmaj7 G6 | Am9 | Dm9 G13 | Cmaj7 Fmaj7 | Bø7 E7#9 | Am9', '5/4'],
    ['Seven-Four Groove', 'Em', 'funk', 108, 'Em9 A13 | Em9 A13 | Cmaj9 D9sus | Em9 | Am9 D13 | Gmaj9 C13 | B7alt | Em9', '7/4'],
    ['Latin and Swing Form', 'Fm', 'latin-swing', 168, `
      [A] Fm69 | Gb7#11 | Fm69 | Gb7#11 | Bbm9 | Db9 C7alt | Fm69 | % |
      [B] Ebm7 | Ab7 | Dbmaj7 | Gb13 | Bbm7 | Eb7 | Abmaj7 | Gø7 C7b9 |
      [A] Fm69 | Gb7#11 | Fm69 | Gb7#11 | Bbm9 | Db9 C7alt | Fm69 | %`],
  ],
};
