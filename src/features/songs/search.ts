import type { SongSummary } from '@/lib/formats/stored-song';

import { feelOf } from './describe';

export type SongOrder = 'title' | 'composer' | 'date';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ', '♭': 'b', '♯': '#', '–': '-',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const NOT_ASCII = /[^ -~]/;
const IGNORED = /[\u0300-\u036f'‘’"“”.,!?¡¿()]/g;
const LEADING_ARTICLE = /^(the|an?) /;
const AFTER_EVERYTHING = '\uffff';

function fold(text: string): string {
  const lower = text.toLowerCase();
  const plain = NOT_ASCII.test(lower) ? lower.normalize('NFD').replace(SPECIAL_LETTER, (sign) => PLAIN_LETTERS[sign]) : lower;
  return plain.replace(IGNORED, '');
}

/** Stored songs never change, so what is worked out from one can be kept for as long as it lives. */
function perSong(derive: (song: SongSummary) => string): (song: SongSummary) => string {
  const known = new WeakMap<SongSummary, string>();
  return (song) => {
    let text = known.get(song);
    if (text === undefined) known.set(song, (text = derive(song)));
    return text;
  };
}

const searchTextOf = perSong((song) => fold(`${song.title} ${song.composer} ${feelOf(song)}`));

/** As in a fake book, "The" and "A" do not count, and "Etude 2" comes before "Etude 10". */
const titleKeyOf = perSong(({ title }) =>
  fold(title).replace(LEADING_ARTICLE, '').replace(/\d+/g, (digits) => digits.padStart(6, '0')),
);

const composerKeyOf = perSong((song) => `${fold(song.composer) || AFTER_EVERYTHING}\n${titleKeyOf(song)}`);

/** By date, the latest change comes first. */
export function sortSongs(songs: readonly SongSummary[], order: SongOrder): SongSummary[] {
  const keyOf = order === 'composer' ? composerKeyOf : titleKeyOf;
  return songs
    .map((song) => ({ song, key: keyOf(song), age: order === 'date' ? -song.updatedAt : 0 }))
    .sort((a, b) => a.age - b.age || (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ song }) => song);
}

/** Songs whose title, composer or feel holds every word, whatever its case and accents. */
export function searchSongs(songs: readonly SongSummary[], query: string): readonly SongSummary[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return songs;
  return songs.filter((song) => {
    const text = searchTextOf(song);
    return words.every((word) => text.includes(word));
  });
}
