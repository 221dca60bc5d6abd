import { escapeMarkup } from '../markup';
import { pathsByInk, roundLength } from './drawing';
import type { Drawing, Ink, Run } from './drawing';
import { FONT_FAMILIES } from './lettering';

function runMarkup({ text, face, x, y, size, squeeze, outline }: Run, color: string): string {
  const [left, baseline] = [roundLength(x), roundLength(y)];
  // A browser paints each transformed element on its own, so only squeezed text gets a transform.
  const place = squeeze === 1 ? `x="${left}" y="${baseline}"` : `transform="matrix(${squeeze.toFixed(4)} 0 0 1 ${left} ${baseline})"`;
  const stroke = outline ? ` stroke="${color}" stroke-width="${roundLength(outline * size)}"` : '';
  const font = `font-family="${FONT_FAMILIES[face]}" font-size="${roundLength(size)}"`;
  return `<text ${place} ${font} fill="${color}"${stroke}>${escapeMarkup(text)}</text>`;
}

/** The content of an `<svg>`, for the printed page and for the screen in a browser. */
export function svgMarkup({ boxes, runs }: Drawing, inks: Record<Ink, string>): string {
  const paths = pathsByInk(boxes).map(([ink, path]) => `<path d="${path}" fill="${inks[ink]}"/>`);
  return [...paths, ...runs.map((run) => runMarkup(run, inks[run.ink]))].join('');
}
