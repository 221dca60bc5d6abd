import type { Chart } from '@/lib/music/song';
import { escapeMarkup } from '../markup';

/** A page with the link to tap and a list of its songs. */
export function writeLinkPage(link: string, title: string, charts: readonly Chart[]): string {
  const items = charts.map((chart) => `<li>${escapeMarkup([chart.title, chart.composer].filter(Boolean).join(' – '))}</li>`);
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeMarkup(title)}</title>
<style>body { font: 17px/1.5 system-ui, sans-serif; max-width: 40em; margin: 2em auto; padding: 0 1em; }</style>
</head>
<body>
<h1><a href="${link}">${escapeMarkup(title)}</a></h1>
<p>Tap the title to import, or open this file from Import in Chord Chart Music.</p>
<ol>
${items.join('\n')}
</ol>
</body>
</html>
`;
}
