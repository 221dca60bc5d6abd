import { keyLabel } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import type { Notation } from './lead-sheet/chord-figure';
import type { Face, Ink } from './lead-sheet/drawing';
import { fitSheet } from './lead-sheet/fit-sheet';
import type { Page } from './lead-sheet/fit-sheet';
import { FONT_FAMILIES, TYPEFACES } from './lead-sheet/lettering';
import { layOutRow } from './lead-sheet/row-layout';
import type { RowLayout } from './lead-sheet/row-layout';
import { planRows } from './lead-sheet/rows';
import { svgMarkup } from './lead-sheet/svg-markup';
import { escapeMarkup } from './markup';

export interface PrintOptions extends Notation {
  /** Such as "Medium Swing · 140 BPM". */
  feel: string;
  /** Such as "B♭ part"; empty at concert pitch. */
  part: string;
  /** The font files to embed, in base64. */
  fontFiles: Partial<Record<Face, string>>;
}

export const PAGE_MARGIN_POINTS = 40;

/** Rows stretch to the paper's width. This shape, with the heading, fits both Letter and A4. */
const PAGE: Page = { width: 720, height: 810, minSize: 30, maxSize: 44 };
const ROUNDING_SLACK = 1;
const INKS: Record<Ink, string> = { chord: '#000', barline: '#000', sign: '#000', remark: '#333', paper: '#fff' };

function rowMarkup(layout: RowLayout, width: number): string {
  return `<div class="row"><svg viewBox="0 0 ${width} ${layout.height}">${svgMarkup(layout, INKS)}</svg></div>`;
}

/** Pages are broken here, since iOS prints no running heads of its own. */
function splitIntoPages(layouts: RowLayout[], pageHeight: number): RowLayout[][] {
  const pages: RowLayout[][] = [];
  let room = 0;
  for (const layout of layouts) {
    if (layout.height > room + ROUNDING_SLACK) {
      pages.push([]);
      room = pageHeight;
    }
    pages[pages.length - 1].push(layout);
    room -= layout.height;
  }
  return pages;
}

function layOutPages(chart: Chart, { font, numberKey }: Notation, page: Page): RowLayout[][] {
  const rows = planRows(chart);
  const style = fitSheet(rows, page, { font, numberKey });
  return splitIntoPages(rows.map((row) => layOutRow(row, style)), page.height ?? Infinity);
}

/** Paper with the largest print that costs no extra sheet: a player has no hand free to turn one. */
function paperFor(chart: Chart, notation: Notation): Page {
  const sheetsAt = (maxSize: number): number => layOutPages(chart, notation, { ...PAGE, maxSize }).length;
  const fewest = sheetsAt(PAGE.minSize);
  let { maxSize } = PAGE;
  while (sheetsAt(maxSize) > fewest) maxSize--;
  return { ...PAGE, maxSize };
}

function styleSheet({ font, fontFiles }: PrintOptions): string {
  const fontFaces = Object.entries(fontFiles).map(
    ([face, file]) => `@font-face { font-family: ${FONT_FAMILIES[face as Face]}; src: url(data:font/otf;base64,${file}); }`,
  );
  return `${fontFaces.join('\n')}
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: #000; font: 12pt ${FONT_FAMILIES[TYPEFACES[font].face]}, sans-serif; }
header { overflow-wrap: anywhere; margin-bottom: 8pt; }
h1 { margin: 0 0 4pt; font-size: 26pt; font-weight: normal; line-height: 1.15; text-align: center; }
h1.long { font-size: 16pt; }
header p { display: flex; justify-content: space-between; gap: 24pt; margin: 0; }
header.later { break-before: page; page-break-before: always; }
header.later span + span { flex: none; }
.row { break-inside: avoid; page-break-inside: avoid; }
svg { display: block; width: 100%; overflow: visible; }`;
}

const LONG_TITLE_LENGTH = 40;

/** A page that needs nothing from outside itself, for the system to print or to turn into a PDF. */
export function writePrintedPage(chart: Chart, options: PrintOptions, page = paperFor(chart, options)): string {
  const title = escapeMarkup(chart.title);
  const details = [options.part, `Key of ${keyLabel(keyOf(chart))}`, options.feel].filter(Boolean).join(' · ');
  const pages = layOutPages(chart, options, page);
  const laterHeading = (pageNumber: number): string => {
    const place = [options.part, `Page ${pageNumber} of ${pages.length}`].filter(Boolean).join(' · ');
    return `<header class="later"><p><span>${title}</span><span>${escapeMarkup(place)}</span></p></header>`;
  };
  const body = pages.flatMap((layouts, index) => [
    ...(index === 0 ? [] : [laterHeading(index + 1)]),
    ...layouts.map((layout) => rowMarkup(layout, page.width)),
  ]);
  return `<!doctype html>
<html><head><meta charset="utf-8"><title>${title}</title><style>${styleSheet(options)}</style></head><body>
<header><h1${chart.title.length > LONG_TITLE_LENGTH ? ' class="long"' : ''}>${title}</h1>
<p><span>${escapeMarkup(details)}</span><span>${escapeMarkup(chart.composer)}</span></p></header>
${body.join('\n')}
</body></html>`;
}
