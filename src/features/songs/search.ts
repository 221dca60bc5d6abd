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
  /** Title, composer and feel. */
  text: string;
  composer: string;
  /** As in a fake book, "The" and "A" do not count, and "Etude 2" comes before "Etude 10". */
  titleKey: string;
}

// Songs and lists of them never change, so what is worked out from one is kept for as long as it lives.
const entries = new WeakMap<SongSummary, Entry>();
const listEntries = new WeakMap<readonly SongSummary[], Entry[]>();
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
    const composer = foldName(song.composer);
    entries.set(song, (entry = { song, titleKey, composer, text: [title, composer, foldName(feelOf(song))].join(' ') }));
  }
  return entry;
}

function entriesOf(songs: readonly SongSummary[]): Entry[] {
  let listed = listEntries.get(songs);
  if (!listed) listEntries.set(songs, (listed = songs.map(entryOf)));
  return listed;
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
function grouped<Key>(sorted: Entry[], keyOf: (entry: Entry) => Key): Entry[] {
  const groups = new Map<Key, Entry[]>();
  for (const entry of sorted) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  // Several times quicker than `flatMap`.
  return ([] as Entry[]).concat(...[...groups.keys()].sort(compare).map((key) => groups.get(key) ?? []));
}

function sortedEntries(songs: readonly SongSummary[], order: SongOrder): Entry[] {
  if (order === 'composer') return grouped(byTitle(songs), ({ composer }) => composer || AFTER_EVERYTHING);
  return order === 'date' ? grouped(byTitle(songs), ({ song }) => -song.updatedAt) : byTitle(songs);
}

/** By date, the latest change comes first. Ties go by title. */
export function sortSongs(songs: readonly SongSummary[], order: SongOrder): readonly SongSummary[] {
  const listed = sortedEntries(songs, order);
  const sorted = listed.map(({ song }) => song);
  listEntries.set(sorted, listed);
  return sorted;
}

/** Songs whose title, composer or feel holds every word, whatever its case and accents. */
export function searchSongs(songs: readonly SongSummary[], query: string): readonly SongSummary[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return songs;
  return words.reduce((found, word) => found.filter(({ text }) => text.includes(word)), entriesOf(songs)).map(({ song }) => song);
}
