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

/** What sorting and searching read of a song, folded. */
interface Entry {
  song: SongSummary;
  title: string;
  composer: string;
  feel: string;
  /** As in a fake book, "The" and "A" do not count, and "Etude 2" comes before "Etude 10". */
  titleKey: string;
}

// Songs and lists of them never change, so what is worked out from one is kept for as long as it lives.
const entries = new WeakMap<SongSummary, Entry>();
const titleOrders = new WeakMap<readonly SongSummary[], Entry[]>();
/** Composers and feels, which many songs share. */
const foldedNames = new Map<string, string>();

function foldName(name: string): string {
  let folded = foldedNames.get(name);
  if (folded === undefined) foldedNames.set(name, (folded = fold(name)));
  return folded;
}

const padNumber = (digits: string): string => digits.padStart(6, '0');

function entryOf(song: SongSummary): Entry {
  let entry = entries.get(song);
  if (!entry) {
    const title = fold(song.title);
    const titleKey = title.replace(LEADING_ARTICLE, '').replace(/\d+/g, padNumber);
    entries.set(song, (entry = { song, title, titleKey, composer: foldName(song.composer), feel: foldName(feelOf(song)) }));
  }
  return entry;
}

function compare<Key>(one: Key, other: Key): number {
  return one < other ? -1 : one > other ? 1 : 0;
}

function byTitle(songs: readonly SongSummary[]): Entry[] {
  let sorted = titleOrders.get(songs);
  if (!sorted) titleOrders.set(songs, (sorted = songs.map(entryOf).sort((a, b) => compare(a.titleKey, b.titleKey))));
  return sorted;
}

/** Sorts only the keys, of which there are far fewer than songs. Songs with the same key keep their order. */
function grouped<Key>(sorted: Entry[], keyOf: (entry: Entry) => Key): SongSummary[] {
  const groups = new Map<Key, SongSummary[]>();
  for (const entry of sorted) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry.song);
    else groups.set(key, [entry.song]);
  }
  return [...groups.keys()].sort(compare).flatMap((key) => groups.get(key) ?? []);
}

/** By date, the latest change comes first. Ties go by title. */
export function sortSongs(songs: readonly SongSummary[], order: SongOrder): SongSummary[] {
  if (order === 'composer') return grouped(byTitle(songs), ({ composer }) => composer || AFTER_EVERYTHING);
  if (order === 'date') return grouped(byTitle(songs), ({ song }) => -song.updatedAt);
  return byTitle(songs).map(({ song }) => song);
}

/** Songs whose title, composer or feel holds every word, whatever its case and accents. */
export function searchSongs(songs: readonly SongSummary[], query: string): readonly SongSummary[] {
  return fold(query).split(/\s+/).filter(Boolean).reduce(
    (found, word) => found.filter((song) => {
      const { title, composer, feel } = entryOf(song);
      return title.includes(word) || composer.includes(word) || feel.includes(word);
    }),
    songs,
  );
}
