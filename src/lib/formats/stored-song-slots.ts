import { isQualityId } from '@/lib/music/chord-table';
import type { NoteName } from '@/lib/music/pitch';
import type { ChordSlot } from '@/lib/music/song';

/** `[!]root quality [/bass] [@beat] [~as written]`, where `!` is N.C. and `_` stands for no root. */
const SLOT = /^(!?)([A-G][b#]?|_)([^/@~]*)(?:\/([A-G][b#]?))?(?:@(\d\d?(?:\.\d+)?))?(?:~(.*))?$/s;

/** A leading `b` or `#` would join the root before it. */
const RESERVED = /[$ |/@~]|^[b#]/g;

export function escapeWord(text: string): string {
  return text.replace(RESERVED, (sign) => `$${sign.charCodeAt(0).toString(16)}`);
}

export function unescapeWord(word: string): string {
  return word.replace(/\$([0-9a-f]{2})/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Most chords fall on beats 1 and 3, so those beats are not written. */
function usualBeat(previous: ChordSlot | undefined): number {
  return previous ? previous.beat + 2 : 1;
}

export function encodeSlot(slot: ChordSlot, previous: ChordSlot | undefined): string {
  const { beat, root, quality, bass, noChord, writtenQuality } = slot;
  return (
    (noChord ? '!' : '') +
    (root ?? '_') +
    escapeWord(quality) +
    (bass ? `/${bass}` : '') +
    (beat === usualBeat(previous) ? '' : `@${beat}`) +
    (writtenQuality === undefined ? '' : `~${escapeWord(writtenQuality)}`)
  );
}

/** Undefined where the word is not a chord. */
export function decodeSlot(word: string, previous: ChordSlot | undefined): ChordSlot | undefined {
  const match = SLOT.exec(word);
  if (!match) return undefined;
  const [, noChord, root, quality, bass, beat, written] = match as (string | undefined)[];
  const slot: ChordSlot = {
    beat: beat === undefined ? usualBeat(previous) : Number(beat),
    root: root === '_' ? null : (root as NoteName),
    quality: quality ? unescapeWord(quality) : '',
    bass: (bass as NoteName | undefined) ?? null,
    noChord: noChord === '!',
  };
  if (written !== undefined) slot.writtenQuality = unescapeWord(written);
  return slot.beat >= 1 && isQualityId(slot.quality) ? slot : undefined;
}
