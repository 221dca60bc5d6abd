import { METERS } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { SECTION_MARKS } from '@/lib/music/song';
import type { SectionMark } from '@/lib/music/song';

/**
 * Stands where a bar has no symbol on its first beat, since a blank there would be padding. To other programs it is a
 * slash, which sounds the same; the commas tell this reader not to show one.
 */
export const UNWRITTEN_SLASH = 'p,,';

/** A coda's start that no sign leads to. Without the commas, a lone sign before an "al Coda" is the place to leave. */
export const LONE_CODA = 'Q,,';

export function meterToken(meter: Meter): string {
  return meter === '12/8' ? 'T12' : `T${meter.replace('/', '')}`;
}

export function sectionToken(mark: SectionMark): string {
  return `*${mark[0]}`;
}

export const METERS_BY_TOKEN = new Map(METERS.map((meter) => [meterToken(meter), meter]));
export const SECTIONS_BY_TOKEN = new Map<string, SectionMark>([
  ...SECTION_MARKS.map((mark) => [sectionToken(mark), mark] as const),
  ['*V', 'verse'],
  ['*I', 'intro'],
]);
