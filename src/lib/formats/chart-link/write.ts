import { mod12 } from '@/lib/music/pitch';
import { keyOf } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import { keyField, keyNumber } from './link-song';
import type { LinkSong } from './link-song';
import { scramble } from './scramble';
import { writeStyle } from './style-fields';
import { swapNames, writePlain, writeTitle } from './text';
import { writeMeasures } from './write-measures';

/** Other programs take several songs only as a playlist with a name. */
const UNNAMED_PLAYLIST = 'Songs';

function writeSong({ chart, storedTitle, transposition, repeats }: LinkSong): string {
  const { accompaniment, label } = writeStyle(chart);
  return [
    storedTitle,
    // With no composer there would be three `=` in a row, where other programs split songs.
    swapNames(writePlain(chart.composer)) || ' ',
    '',
    label,
    keyField(keyOf(chart)),
    transposition ? mod12(keyNumber(keyOf(chart)) + transposition) : '',
    scramble(writeMeasures(chart)),
    accompaniment,
    chart.tempo,
    repeats ?? 0,
  ].join('=');
}

/** Leaves no punctuation at which a mail or chat program would end the link. */
function percentEncode(body: string): string {
  const wellFormed = body.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (units) => (units.length === 2 ? units : '\ufffd'));
  return encodeURIComponent(wellFormed)
    .replace(/[!'()*.~_]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`)
    .replaceAll('%3D', '=');
}

/** One link for songs that keep their transposition and passes. */
export function writeLinkSongs(songs: readonly LinkSong[], playlistName = ''): string {
  const name = writePlain(playlistName) || (songs.length > 1 ? UNNAMED_PLAYLIST : '');
  return `irealb://${percentEncode([...songs.map(writeSong), ...(name ? [name] : [])].join('==='))}`;
}

export function writeChartLink(charts: readonly Chart[], playlistName?: string): string {
  const songs = charts.map((chart) => ({ chart, storedTitle: writeTitle(chart.title), transposition: 0, repeats: null }));
  return writeLinkSongs(songs, playlistName);
}
