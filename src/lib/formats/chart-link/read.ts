import type { Key } from '@/lib/music/key';
import { isNoteName, mod12 } from '@/lib/music/pitch';
import { MAX_PLAYED_BARS, playOrder } from '@/lib/music/play-order';
import { clampTempo, MAX_TITLE_LENGTH } from '@/lib/music/song';
import type { Chart, Measure } from '@/lib/music/song';
import { splitLink } from './fields';
import type { BrokenSong, SongFields } from './fields';
import { findLinks } from './find';
import { MAX_IMPORT_BYTES, MAX_LINK_CHORDS, MAX_LINK_REPEATS, MAX_LINK_SONGS, TOO_LARGE_TO_IMPORT, TOO_MANY_SONGS } from './limits';
import { keyNumber } from './link-song';
import type { LinkSong } from './link-song';
import { createKnownBars } from './plain-bars';
import type { KnownBars } from './plain-bars';
import { readMeasures } from './read-measures';
import { unscramble } from './scramble';
import { createStyleReader } from './style-fields';
import type { StyleReader } from './style-fields';
import { readPlain, readTitle, swapNames } from './text';

export interface ReadSong extends LinkSong {
  /** The position among all songs of the text, skipped ones included, from 0. */
  index: number;
  warnings: string[];
}

export interface SkippedSong extends BrokenSong {
  index: number;
}

export interface ChartLinks {
  songs: ReadSong[];
  skipped: SkippedSong[];
  /** Empty where no link has one. */
  playlistName: string;
}

/** What one song has taught, for the rest of the same text. */
interface Memory {
  readStyle: StyleReader;
  knownBars: KnownBars;
  chordCount: number;
}

function shortened(text: string): string {
  return text.length <= MAX_TITLE_LENGTH ? text : text.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '').trim();
}

function titleOf(stored: string): string {
  return shortened(readTitle(stored)) || 'Untitled';
}

function readKey(text: string): Key | undefined {
  const root = text.replace(/[-m]$/, '');
  return isNoteName(root) ? { root, mode: root === text ? 'major' : 'minor' } : undefined;
}

/** Throws where a pass is too long. Few charts have the repeats for that, so few are played through. */
function checkPassLength(measures: Measure[], mostReturns: number): void {
  const isSurelyShort = measures.length * (mostReturns + 2) <= MAX_PLAYED_BARS;
  if (!isSurelyShort) playOrder(measures, { isFirstPass: true, isLastPass: true });
}

function readSong(fields: SongFields, index: number, memory: Memory): ReadSong {
  const plainChart = unscramble(fields.chart);
  const { timeSig, measures, warnings, mostReturns, chordCount } = readMeasures(plainChart, memory.knownBars);
  memory.chordCount += chordCount;
  if (measures.length === 0) throw new Error('It has no measures');
  checkPassLength(measures, mostReturns);
  if (fields.isOpenEnded && !/[Z\]}]$/.test(plainChart.trimEnd())) {
    warnings.push(`The chart stops in measure ${measures.length} with no final barline: the link may be cut short`);
  }
  if (`${fields.title}${fields.composer}`.includes('\ufffd')) {
    warnings.push('Some letters are unreadable: save the file as UTF-8');
  }
  const writtenKey = readKey(fields.key.trim());
  if (!writtenKey) warnings.push(`Unknown key "${shortened(fields.key)}" became C`);
  const key = writtenKey ?? { root: 'C', mode: 'major' };
  const style = memory.readStyle({ accompaniment: fields.accompaniment.trim(), label: fields.label.trim().slice(0, 2 * MAX_TITLE_LENGTH) }, timeSig);
  const tempo = parseFloat(fields.tempo);
  const targetKey = parseInt(fields.targetKey, 10);
  const repeats = parseInt(fields.repeats, 10);
  const chart: Chart = {
    title: titleOf(fields.title),
    composer: swapNames(shortened(fields.composer)),
    styleId: style.styleId,
    keyRoot: key.root,
    keyMode: key.mode,
    tempo: tempo > 0 ? clampTempo(tempo) : style.tempo,
    timeSig,
    measures,
  };
  if (style.styleLabel) chart.styleLabel = style.styleLabel;
  return {
    index,
    chart,
    storedTitle: fields.title.trim(),
    transposition: targetKey >= 0 && targetKey < 12 ? mod12(targetKey - keyNumber(key)) : 0,
    repeats: repeats > 0 ? Math.min(repeats, MAX_LINK_REPEATS) : null,
    warnings,
  };
}

function addSong({ songs, skipped }: ChartLinks, fields: SongFields | BrokenSong, memory: Memory): void {
  const index = songs.length + skipped.length;
  try {
    if ('reason' in fields) skipped.push({ index, title: titleOf(fields.title), reason: fields.reason });
    else songs.push(readSong(fields, index, memory));
  } catch (error) {
    skipped.push({ index, title: titleOf(fields.title), reason: (error as Error).message });
  }
}

/** Reads a song a step, yielding the share done, so that a screen can stay responsive meanwhile. */
export function* readChartLinksInSteps(text: string): Generator<number, ChartLinks> {
  if (text.length > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE_TO_IMPORT);
  const found: ChartLinks = { songs: [], skipped: [], playlistName: '' };
  const allFields: (SongFields | BrokenSong)[] = [];
  for (const body of findLinks(text)) {
    const { songs, playlistName } = splitLink(body);
    if (allFields.length + songs.length > MAX_LINK_SONGS) throw new Error(TOO_MANY_SONGS);
    for (const fields of songs) allFields.push(fields);
    found.playlistName ||= shortened(readPlain(playlistName).trim());
  }
  const memory: Memory = { readStyle: createStyleReader(), knownBars: createKnownBars(), chordCount: 0 };
  for (let index = 0; index < allFields.length; index++) {
    addSong(found, allFields[index], memory);
    if (memory.chordCount > MAX_LINK_CHORDS) throw new Error('This holds too many chords: the limit is 2,000,000');
    yield (index + 1) / allFields.length;
  }
  return found;
}

/** The songs of every chart link in a text or page. A bad song never stops the rest: it is listed with its reason. */
export function readChartLinks(text: string): ChartLinks {
  const steps = readChartLinksInSteps(text);
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
