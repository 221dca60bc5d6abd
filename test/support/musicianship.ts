import type { BandSetup } from '@/lib/band/band-setup';
import { PARTS, soundOf } from '@/lib/band/sounds';
import { qualityOf } from '@/lib/music/chord-table';
import { chordTones } from '@/lib/music/fingering/chord-tones';
import { pulsesInBar } from '@/lib/music/meter';
import { mod12 } from '@/lib/music/pitch';
import type { Harmony } from '@/lib/music/played-bar';
import { mean, strokesOf } from './performance';
import type { HeardNote, Performance, Stretch } from './performance';

/** Swing moves a change between the beats by up to this many pulses. */
const SWING_SLACK = 0.24;
/** By interval, the lowest note on which arrangers' tables allow it. */
const LOW_INTERVAL_LIMITS = [0, 52, 51, 48, 46, 45, 46, 34];

function placeOf({ bar }: Stretch | HeardNote): string {
  return `pass ${bar.pass + 1}, measure ${bar.measureIndex + 1}`;
}

/** The written tones, and a natural ninth or thirteenth on a seventh or sixth chord that does not alter it. */
function fits(key: number, { root, quality, bass }: Harmony): boolean {
  const { intervals, degrees, family } = qualityOf(quality);
  const tone = mod12(key - root);
  if (tone === 0 || mod12(key) === bass || intervals.some((interval) => mod12(interval) === tone)) return true;
  if (degrees.length < 3 || family === 'diminished' || family === 'altered') return false;
  if (tone === 2) return !degrees.includes('b9');
  return tone === 9 && degrees.includes('b7') && !degrees.some((degree) => ['b3', '#5', 'b13'].includes(degree));
}

/** The notes of a part that begin during each chord, and those that begin in the pulse before it. */
function byStretch(notes: HeardNote[], stretches: Stretch[]) {
  let index = 0;
  return stretches.map((stretch) => {
    while (index < notes.length && notes[index].start < stretch.start - 1.001) index++;
    const early: HeardNote[] = [];
    const own: HeardNote[] = [];
    for (let at = index; at < notes.length && notes[at].start < stretch.end - 0.001; at++) {
      (notes[at].start < stretch.start - 0.001 ? early : own).push(notes[at]);
    }
    return { stretch, early, own };
  });
}

/** For each change, whether the bass sounds its root (or written bass) on it. */
export function bassOnChanges({ notes, stretches }: Performance): { isSlash: boolean; isStated: boolean }[] {
  return byStretch(notes.bass, stretches).flatMap(({ stretch: { harmony, start }, early, own }) => {
    if (!harmony) return [];
    const onChange = [...early.filter(({ end }) => end > start), ...own.filter((note) => note.start < start + SWING_SLACK + 0.06)];
    return [{ isSlash: harmony.bass !== null, isStated: onChange.some(({ key }) => mod12(key) === (harmony.bass ?? harmony.root)) }];
  });
}

/** Chords that lack a defining tone, notes that contradict their chord or ring into the next, and notes on N.C. */
export function harmonyFaults({ notes, stretches }: Performance, part: 'chords' | 'layer'): string[] {
  let held: HeardNote[] = [];
  return byStretch(notes[part], stretches).flatMap(({ stretch, early, own }, index) => {
    const sounded = [...held, ...early, ...own];
    held = [...held, ...own].filter((note) => note.end > stretch.end);
    const { harmony, end } = stretch;
    const next = stretches[index + 1];
    const place = `${placeOf(stretch)}, ${part} on ${JSON.stringify(harmony)}`;
    const isLate = (note: HeardNote) => note.start < stretch.start + SWING_SLACK && stretch.start % 1 !== 0;
    if (!harmony) return own.some((note) => !isLate(note)) ? [`${place}: plays on N.C.`] : [];

    const faults = strokesOf(own).flatMap((stroke) => {
      const fitsAll = (chord?: Harmony | null) => !!chord && stroke.every(({ key }) => fits(key, chord));
      const isAnticipation = end - stroke[0].start < 0.8 && fitsAll(next?.harmony);
      if (isAnticipation || (isLate(stroke[0]) && fitsAll(stretches[index - 1]?.harmony))) return [];
      if (!fitsAll(harmony)) return [`${place}: wrong note in ${stroke.map(({ key }) => key)}`];
      const ringsOn = next && stroke.some((note) => note.end > end + SWING_SLACK && !(next.harmony && fits(note.key, next.harmony)));
      return ringsOn ? [`${place}: rings into the next chord`] : [];
    });
    const heard = new Set(sounded.map(({ key }) => mod12(key - harmony.root)));
    const missing = chordTones(harmony.quality).defining.filter((tone) => !heard.has(mod12(tone)));
    return missing.length > 0 ? [...faults, `${place}: lacks ${missing}`] : faults;
  });
}

export function mudFaults({ notes }: Performance, part: 'chords' | 'layer'): string[] {
  return strokesOf(notes[part]).flatMap((stroke) => {
    const keys = [...new Set(stroke.map(({ key }) => key))].sort((a, b) => a - b);
    const isMuddy = keys.some((key, voice) => key < (LOW_INTERVAL_LIMITS[keys[voice + 1] - key] ?? 0));
    return isMuddy ? [`${placeOf(stroke[0])}: ${keys} is muddy`] : [];
  });
}

/** Notes that no instrument, mixer or MIDI file could take. */
export function noteFaults({ notes }: Performance, setup: BandSetup): string[] {
  return PARTS.flatMap((part) => {
    const { soundId } = setup.parts[part];
    const [lowest, highest] = soundId ? soundOf(soundId).range : [1, 0];
    const isSound = ({ key, velocity, startPulse, pulses, bar }: HeardNote) => Number.isInteger(key + velocity)
      && key >= lowest && key <= highest && velocity >= 1 && velocity <= 127
      && startPulse >= 0 && startPulse < pulsesInBar(bar.meter) && pulses > 0 && pulses < 16;
    return notes[part].filter((note) => !isSound(note)).map((note) => (
      `${placeOf(note)}: ${part} ${note.key} at ${note.startPulse} for ${note.pulses}`
    ));
  });
}

/** Semitones that each voice moves at each change, from the last full chord of one to the first of the next. */
export function voiceMovements({ notes }: Performance): number[] {
  const voicings = strokesOf(notes.chords)
    .filter((stroke) => stroke.length === 4)
    .map((stroke) => stroke.map(({ key }) => key).sort((a, b) => a - b));
  return voicings.slice(1)
    .map((keys, before) => mean(keys.map((key, voice) => Math.abs(key - voicings[before][voice]))))
    .filter((moved) => moved > 0);
}

/** For each bar after the first chorus, whether the part plays what it did in that bar one chorus before. */
export function repeatsInNextChorus({ bars }: Performance, part: 'bass' | 'chords'): boolean[] {
  const seen = new Map<string, string>();
  return bars.flatMap(({ bar, notes }) => {
    const played = notes.filter((note) => note.part === part && note.velocity > (part === 'bass' ? 70 : 0));
    const line = played.map(({ key, startPulse }) => `${Math.round(startPulse * 3)}:${key}`).sort().join();
    const before = seen.get(`${bar.pass - 1} ${bar.barInPass}`);
    seen.set(`${bar.pass} ${bar.barInPass}`, line);
    return bar.kind === 'form' && before ? [before === line] : [];
  });
}

export function share(flags: boolean[]): number {
  return flags.filter(Boolean).length / flags.length;
}
