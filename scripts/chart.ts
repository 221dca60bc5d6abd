import { closeSync, openSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { extname } from 'node:path';
import { parseArgs } from 'node:util';

import { plainSetup } from '@/lib/band/band-setup';
import type { BandSetup } from '@/lib/band/band-setup';
import { PARTS, soundOf, SOUNDS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import { styleOf, STYLES } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';
import { encodeAudio } from '@/lib/formats/audio-export';
import { MAX_IMPORT_BYTES, MAX_LINK_REPEATS, TOO_LARGE_TO_IMPORT } from '@/lib/formats/chart-link/limits';
import { keyField } from '@/lib/formats/chart-link/link-song';
import { readChartLinks } from '@/lib/formats/chart-link/read';
import type { ChartLinks, ReadSong } from '@/lib/formats/chart-link/read';
import { writeLinkSongs } from '@/lib/formats/chart-link/write';
import { encodeMidi } from '@/lib/formats/midi';
import { writeMusicXml } from '@/lib/formats/musicxml/write';
import { resolveHarmony } from '@/lib/music/harmony';
import { plainPlan } from '@/lib/music/passes';
import { playOrder } from '@/lib/music/play-order';
import { keyOf, MAX_TEMPO, MIN_TEMPO } from '@/lib/music/song';
import type { Arrangement } from '@/lib/sampler/renderer';
import { messageOf } from '@/lib/state/errors';

import { nodeBank } from './node-bank';

const USAGE = `Usage:
  chart read FILE
  chart link FILE
  chart list
  chart export FILE OUT [--song INDEX] [--style ID] [--tempo BPM] [--repeats N] [--sound PART=ID]... [--solo PART]`;

const OPTIONS = {
  song: { type: 'string' },
  style: { type: 'string' },
  tempo: { type: 'string' },
  repeats: { type: 'string' },
  sound: { type: 'string', multiple: true },
  solo: { type: 'string' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

const WRITERS: Record<string, ((arrangement: Arrangement) => Iterable<{ bytes: Uint8Array | string }>) | undefined> = {
  '.wav': (arrangement) => encodeAudio(nodeBank(), arrangement, 'wav'),
  '.aac': (arrangement) => encodeAudio(nodeBank(), arrangement, 'aac'),
  '.mid': (arrangement) => encodeMidi(arrangement, arrangement.plan.chart.title),
  '.musicxml': ({ plan }) => [{ bytes: writeMusicXml(plan.chart) }],
};

function fail(message: string): never {
  throw new Error(message);
}

function readLinks(file: string): ChartLinks {
  if (statSync(file).size > MAX_IMPORT_BYTES) fail(TOO_LARGE_TO_IMPORT);
  const links = readChartLinks(readFileSync(file, 'utf8'));
  for (const { index, title, reason } of links.skipped) console.error(`Skipped song ${index}, "${title}": ${reason}`);
  return links.songs.length > 0 ? links : fail('This link is not a valid chart');
}

function describeSong({ index, storedTitle, chart, warnings }: ReadSong): object {
  return {
    index,
    title: storedTitle,
    key: keyField(keyOf(chart)),
    time: chart.timeSig,
    style: chart.styleId,
    tempo: chart.tempo,
    bars: resolveHarmony(chart.measures).map((changes) =>
      changes.map(({ chord }) => (chord ? [chord.root, chord.quality, chord.bass] : [null, '', null])),
    ),
    playOrder: playOrder(chart.measures, { isFirstPass: true, isLastPass: true }).map((measure) => measure + 1),
    warnings,
  };
}

function wholeNumber(name: string, text: string, min: number, max: number): number {
  const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return isValid ? Number(text) : fail(`--${name} must be a whole number from ${min} to ${max}, not "${text}"`);
}

function partNamed(name: string): Part {
  return PARTS.find((part) => part === name) ?? fail(`Unknown part "${name}". The parts are ${PARTS.join(', ')}.`);
}

function setupOf(style: Style, { sound: choices = [], solo }: Options): BandSetup {
  const sounds = { ...style.defaultSounds };
  for (const [name, id = ''] of choices.map((choice) => choice.split('='))) {
    const part = partNamed(name);
    sounds[part] = soundOf(id).parts.includes(part) ? id : fail(`"${id}" is not a sound for the ${part} part`);
  }
  const setup = plainSetup(sounds);
  if (solo === undefined) return setup;
  if (!sounds[partNamed(solo)]) fail(`The ${solo} part is off in this style. Give it a sound with --sound.`);
  for (const part of PARTS) if (part !== solo) setup.parts[part].volume = 0;
  return setup;
}

function arrangementOf({ songs, skipped }: ChartLinks, options: Options): Arrangement {
  const wanted = wholeNumber('song', options.song ?? '0', 0, songs.length + skipped.length - 1);
  const { chart } = songs.find(({ index }) => index === wanted) ?? fail(`Song ${wanted} cannot be read`);
  const style = styleOf(options.style ?? chart.styleId);
  if (options.style !== undefined && style.id !== options.style) fail(`Unknown style "${options.style}"`);
  const tempo = options.tempo === undefined ? chart.tempo : wholeNumber('tempo', options.tempo, MIN_TEMPO, MAX_TEMPO);
  const repeats = wholeNumber('repeats', options.repeats ?? '1', 1, MAX_LINK_REPEATS);
  const styleLabel = style.id === chart.styleId ? chart.styleLabel : undefined;
  return { plan: plainPlan({ ...chart, tempo, styleId: style.id, styleLabel }, { repeats }), style, setup: setupOf(style, options) };
}

function exportSong(file: string, out: string, options: Options): void {
  const write = WRITERS[extname(out).toLowerCase()] ?? fail(`OUT must end in ${Object.keys(WRITERS).join(', ')}`);
  const pieces = write(arrangementOf(readLinks(file), options));
  const descriptor = openSync(out, 'w');
  for (const { bytes } of pieces) writeFileSync(descriptor, bytes);
  closeSync(descriptor);
}

function main(): void {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, file, out] = positionals;
  if (command === 'read' && positionals.length === 2) {
    console.log(JSON.stringify({ songs: readLinks(file).songs.map(describeSong) }));
  } else if (command === 'link' && positionals.length === 2) {
    const { songs, playlistName } = readLinks(file);
    console.log(writeLinkSongs(songs, playlistName));
  } else if (command === 'list' && positionals.length === 1) {
    const styles = STYLES.map(({ id, name, family, packId }) => ({ id, name, family, packId }));
    const sounds = SOUNDS.map(({ id, name, parts, technique }) => ({ id, name, parts, technique }));
    console.log(JSON.stringify({ styles, sounds }));
  } else if (command === 'export' && positionals.length === 3) exportSong(file, out, values);
  else fail(USAGE);
}

try {
  // npm runs scripts in the project's root; paths are meant from where it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  main();
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
