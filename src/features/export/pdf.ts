import { CHORD_FONT_FILES } from '@/features/measure-grid/fonts';
import { preferenceRecords } from '@/features/preferences/store';
import { feelOf } from '@/features/songs/describe';
import { assetAsBase64, printPage, sharePageAsPdf } from '@/lib/device/printing';
import { FONT_FAMILIES, TYPEFACES } from '@/lib/formats/lead-sheet/lettering';
import { writePrintedPage } from '@/lib/formats/printed-page';
import { withMusicSigns } from '@/lib/music/pitch';
import { keyOf } from '@/lib/music/song';

import { requireSong, shownChart } from './shown-chart';

async function pageOf(songId: string): Promise<string> {
  const { chordFont, globalTransposition, numberNotation } = preferenceRecords.get();
  const song = requireSong(songId);
  const shown = shownChart(songId);
  const faces = [TYPEFACES[chordFont].face, 'signs'] as const;
  const files = faces.map(async (face) => [face, await assetAsBase64(CHORD_FONT_FILES[FONT_FAMILIES[face]])]);
  // Numbers come from the written chords, whose spelling tells ♯1 from ♭2.
  return writePrintedPage(numberNotation ? { ...shown, measures: song.measures } : shown, {
    font: chordFont,
    numberKey: numberNotation ? keyOf(song) : undefined,
    feel: `${feelOf(song)} · ${song.tempo} BPM`,
    part: globalTransposition === 'C' ? '' : `${withMusicSigns(globalTransposition)} part`,
    fontFiles: Object.fromEntries(await Promise.all(files)),
  });
}

export async function exportPdf(songId: string): Promise<void> {
  await sharePageAsPdf(await pageOf(songId), requireSong(songId).title);
}

export async function printChart(songId: string): Promise<void> {
  await printPage(await pageOf(songId));
}
