export const MAX_IMPORT_BYTES = 16 * 2 ** 20;
export const TOO_LARGE_TO_IMPORT = 'This is too large to import: the limit is 16 MB';
/** As many as a library holds. */
export const MAX_LINK_SONGS = 20_000;
export const TOO_MANY_SONGS = 'This holds too many songs: the limit is 20,000';
/** More than 16 MB of real charts hold, and few enough to fit in a phone's memory. */
export const MAX_LINK_CHORDS = 2_000_000;
/** As many passes as the Player offers. */
export const MAX_LINK_REPEATS = 99;
/** The most chords, alternates or texts that one measure holds. */
export const MAX_BAR_SYMBOLS = 64;
