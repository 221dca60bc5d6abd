import { MAX_LINK_SONGS, TOO_MANY_SONGS } from './limits';
import { CHART_PREFIX } from './scramble';

/** One song's fields, as stored. */
export interface SongFields {
  title: string;
  composer: string;
  label: string;
  key: string;
  targetKey: string;
  chart: string;
  accompaniment: string;
  tempo: string;
  repeats: string;
  /** Nothing shows that the chart is whole: the older format has no field after it. */
  isOpenEnded: boolean;
}

export interface BrokenSong {
  title: string;
  reason: string;
}

export interface LinkFields {
  songs: (SongFields | BrokenSong)[];
  playlistName: string;
}

const CUT_SHORT = 'The link is cut short in this song';
const DAMAGED = 'Its part of the link is damaged';

const KEY = /^\s*[A-G][b#]?[-m]?\s*$/;
const NUMBER = /^[\s\d.]*$/;
const NO_TAIL = { accompaniment: '', tempo: '', repeats: '' };
const CHART_FIELD = 6;
const OLD_FIELD_COUNT = 6;
/** A song is twelve pieces. Splitting stops far beyond that, before the pieces can fill a phone's memory. */
const MAX_PIECES = 50 * MAX_LINK_SONGS;

function isKey(piece: string | undefined): boolean {
  return !!piece && KEY.test(piece);
}

function firstFrom(from: number, to: number, isWanted: (index: number) => boolean): number {
  let index = from;
  while (index < to && !isWanted(index)) index++;
  return index;
}

/** A field is one piece, unless a stray `=` has split it. */
function joined(pieces: string[], from: number, to: number, separator: string): string {
  return to === from + 1 ? pieces[from] ?? '' : pieces.slice(from, to).join(separator);
}

/** What follows the last whole song is the playlist's name, or else the start of a song that was cut off. */
function withLeftover(songs: LinkFields['songs'], leftover: string[]): LinkFields {
  const pieces = leftover.filter((piece) => piece.trim());
  const isName = pieces.length <= 1 && (leftover.length <= 1 || pieces[0] !== leftover[0]);
  if (isName) return { songs, playlistName: pieces[0] ?? '' };
  return { songs: [...songs, { title: pieces[0], reason: CUT_SHORT }], playlistName: '' };
}

/** Title to transposition. A stray `=` or a missing field is made up for by finding the key. */
function headerOf(pieces: string[]): Pick<SongFields, 'title' | 'composer' | 'label' | 'key' | 'targetKey'> {
  const keyAt = pieces.length < CHART_FIELD && isKey(pieces[pieces.length - 1]) ? pieces.length - 1 : pieces.length - 2;
  const composerAt = Math.max(1, keyAt - 3);
  const field = (index: number): string => (index >= composerAt && pieces[index]) || '';
  return {
    title: joined(pieces, 0, composerAt, ' '),
    composer: field(composerAt),
    label: field(keyAt - 1),
    key: field(keyAt),
    targetKey: field(keyAt + 1),
  };
}

/** Fields go by position, anchored on each chart so that one damaged song does not shift the rest. */
function splitSongs(pieces: string[]): LinkFields {
  const songs: LinkFields['songs'] = [];
  const count = pieces.length;
  const isChart = (index: number): boolean =>
    pieces[index]?.startsWith(CHART_PREFIX) ||
    (pieces[index - 4] === '' && isKey(pieces[index - 2]) && NUMBER.test(pieces[index - 1]));
  const isTail = (index: number): boolean =>
    index + 2 < count && NUMBER.test(pieces[index + 1]) &&
    (index + 3 === count || (NUMBER.test(pieces[index + 2]) && (!pieces[index + 3] || isChart(index + 3 + CHART_FIELD))));
  let start = 0;
  let chartAt = firstFrom(0, count, isChart);
  while (chartAt < count) {
    const separatorAt = chartAt - CHART_FIELD > start ? pieces.slice(start, chartAt - CHART_FIELD).lastIndexOf('') : -1;
    if (separatorAt >= 0) {
      const stray = pieces.slice(start, start + separatorAt).find((piece) => piece.trim());
      if (stray) songs.push({ title: stray, reason: DAMAGED });
      start += separatorAt + 1;
    }
    const { title, composer, label, key, targetKey } = headerOf(pieces.slice(start, chartAt));
    const nextChartAt = firstFrom(chartAt + 1, count, isChart);
    const tailLimit = nextChartAt < count ? nextChartAt - CHART_FIELD : count;
    const tailAt = firstFrom(chartAt + 1, tailLimit, isTail);
    if (tailAt < tailLimit) {
      songs.push({
        title, composer, label, key, targetKey, chart: joined(pieces, chartAt, tailAt, '='),
        accompaniment: pieces[tailAt], tempo: pieces[tailAt + 1], repeats: pieces[tailAt + 2], isOpenEnded: false,
      });
      start = tailAt + 3;
    } else if (pieces[chartAt + 1] === '' && pieces[chartAt + 2] === '') {
      songs.push({ title, composer, label, key, targetKey, chart: pieces[chartAt], ...NO_TAIL, isOpenEnded: false });
      start = chartAt + 1;
    } else {
      songs.push({ title, reason: nextChartAt < count ? DAMAGED : CUT_SHORT });
      start = Math.max(chartAt + 1, tailLimit);
    }
    start = firstFrom(start, Math.min(start + 2, count), (index) => pieces[index] !== '');
    chartAt = nextChartAt;
  }
  return withLeftover(songs, pieces.slice(start));
}

/** The older format: six fields a song, with the key and the letter `n` in either order. */
function splitOldSongs(pieces: string[]): LinkFields {
  const songs: LinkFields['songs'] = [];
  const lastStart = pieces.length - OLD_FIELD_COUNT;
  const isSong = (start: number): boolean =>
    pieces[start + 4] === 'n' || (pieces[start + 3] === 'n' && isKey(pieces[start + 4])) ||
    (isKey(pieces[start + 3]) && pieces[start + 4] === '');
  let start = 0;
  while (start <= lastStart) {
    const songAt = firstFrom(start, lastStart + 1, isSong);
    const stray = pieces.slice(start, songAt).find((piece) => piece.trim());
    if (songAt > lastStart) break;
    if (stray) songs.push({ title: stray, reason: DAMAGED });
    const [title, composer, label, fourth, fifth, chart] = pieces.slice(songAt, songAt + OLD_FIELD_COUNT);
    const key = fourth === 'n' ? fifth : fourth;
    songs.push({ title, composer, label, key, targetKey: '', chart, ...NO_TAIL, isOpenEnded: songAt === lastStart });
    start = songAt + OLD_FIELD_COUNT;
  }
  return withLeftover(songs, pieces.slice(start));
}

/** Splits a decoded link. Its content tells the format, since people mix up the two schemes. */
export function splitLink(body: string): LinkFields {
  const pieces = body.split('=', MAX_PIECES + 1);
  if (pieces.length > MAX_PIECES) throw new Error(TOO_MANY_SONGS);
  const isOld = !body.includes(`=${CHART_PREFIX}`) && !(isKey(pieces[4]) && pieces[2] === '' && pieces[3] !== 'n');
  return isOld ? splitOldSongs(pieces) : splitSongs(pieces);
}
