import { strToU8 } from 'fflate';

import { arrangeBar, OPENING_STATE } from '@/lib/band/arrange';
import { DEFAULT_VOLUME } from '@/lib/band/band-setup';
import type { BandSetup } from '@/lib/band/band-setup';
import { DRUMS } from '@/lib/band/drum-keys';
import type { Note } from '@/lib/band/note';
import { PARTS, soundOf } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import { keySignature } from '@/lib/music/key';
import { beatsInBar, beatUnit, pulsesInBar, quartersPerPulse } from '@/lib/music/meter';
import { barSeconds, firstBar, nextBar } from '@/lib/music/passes';
import type { PlayedBar } from '@/lib/music/played-bar';
import type { Arrangement } from '@/lib/sampler/renderer';

const TICKS_PER_QUARTER = 960;
const MIDI_CLOCKS_PER_QUARTER = 24;
const CHANNELS: Record<Part, number> = { chords: 0, layer: 1, bass: 2, drums: 9 };
const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0, program: 0xc0 };
const CONTROLS = { bank: 0, volume: 7, pan: 10, brightness: 74, reverb: 91 };
const META = { name: 0x03, endOfTrack: 0x2f, tempo: 0x51, meter: 0x58, key: 0x59 };
const DRUM_GROUPS_BY_KEY = new Map(Object.values(DRUMS).map(([key, group]) => [key as number, group]));

interface MidiPiece {
  bytes: Uint8Array;
  /** How much of the performance has been worked out. */
  secondsDone: number;
}

interface MidiEvent {
  tick: number;
  bytes: number[];
}

interface TimedNote {
  key: number;
  velocity: number;
  startTick: number;
  endTick: number;
}

interface Track {
  body: number[];
  /** Of its latest event. */
  tick: number;
}

interface PartTrack extends Track {
  /** Those that have not been let go in `body` yet. */
  notes: TimedNote[];
  latestByKey: Map<number, TimedNote>;
}

function bigEndian(value: number, length: number): number[] {
  return Array.from({ length }, (_, index) => (value >>> (8 * (length - 1 - index))) & 0xff);
}

function variableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function meta(type: number, data: Iterable<number>): number[] {
  const bytes = [...data];
  return [0xff, type, ...variableLength(bytes.length), ...bytes];
}

function chunk(type: string, body: number[]): Uint8Array {
  const bytes = new Uint8Array(8 + body.length);
  bytes.set([...strToU8(type), ...bigEndian(body.length, 4)]);
  bytes.set(body, 8);
  return bytes;
}

function append(track: Track, { tick, bytes }: MidiEvent): void {
  track.body.push(...variableLength(tick - track.tick), ...bytes);
  track.tick = tick;
}

function openTrack(name: string, opening: number[][] = []): Track {
  return { body: [meta(META.name, strToU8(name)), ...opening].flatMap((bytes) => [0, ...bytes]), tick: 0 };
}

function closeTrack(track: Track, endTick: number): Uint8Array {
  append(track, { tick: Math.max(track.tick, endTick), bytes: meta(META.endOfTrack, []) });
  return chunk('MTrk', track.body);
}

/** The meter, key and tempo of a bar. MIDI's tempo counts quarters, also where the band counts dotted ones. */
function signaturesOf({ meter, key, tempo }: PlayedBar): number[][] {
  const quarters = quartersPerPulse(meter);
  const sharps = keySignature(key);
  const writtenSharps = Math.abs(sharps) > 7 ? sharps - 12 * Math.sign(sharps) : sharps;
  return [
    meta(META.meter, [beatsInBar(meter), Math.log2(beatUnit(meter)), MIDI_CLOCKS_PER_QUARTER * quarters, 8]),
    meta(META.key, [writtenSharps & 0xff, key.mode === 'minor' ? 1 : 0]),
    meta(META.tempo, bigEndian(Math.round(60_000_000 / (tempo * quarters)), 3)),
  ];
}

function toDataByte(share: number): number {
  return Math.min(127, Math.round(share * 127));
}

function openPartTrack(part: Part, soundId: string, { parts }: BandSetup): PartTrack {
  const channel = CHANNELS[part];
  const { bank, program } = soundOf(soundId);
  const { volume, pan, tone, room } = parts[part];
  const control = (number: number, value: number): number[] => [STATUS.control | channel, number, value];
  const opening = [
    // Channel 10 selects the kits by itself.
    control(CONTROLS.bank, part === 'drums' ? 0 : bank),
    [STATUS.program | channel, program],
    control(CONTROLS.volume, toDataByte(volume / 100)),
    control(CONTROLS.pan, toDataByte((pan + 100) / 200)),
    control(CONTROLS.brightness, toDataByte((tone + 100) / 200)),
    control(CONTROLS.reverb, toDataByte(room / 100)),
  ];
  return { ...openTrack(part, opening), notes: [], latestByKey: new Map() };
}

/** Writes the events from `fromTick` up to `toTick`, which no later note may still change. */
function writeNotes(part: Part, track: PartTrack, fromTick: number, toTick: number): void {
  const channel = CHANNELS[part];
  const offs: MidiEvent[] = [];
  const ons: MidiEvent[] = [];
  for (const { key, velocity, startTick, endTick } of track.notes) {
    if (endTick <= startTick) continue;
    if (endTick < toTick) offs.push({ tick: endTick, bytes: [STATUS.noteOff | channel, key, 0] });
    if (startTick >= fromTick && startTick < toTick) ons.push({ tick: startTick, bytes: [STATUS.noteOn | channel, key, velocity] });
  }
  // The sort is stable, so a key is let go before it is struck again on the same tick.
  for (const event of [...offs, ...ons].sort((a, b) => a.tick - b.tick)) append(track, event);
  track.notes = track.notes.filter(({ endTick }) => endTick >= toTick);
}

/** A kit shares one channel, so the levels of its drums go into the velocities. */
function velocityOf({ part, key, velocity }: Note, { drumLevels }: BandSetup): number {
  const group = part === 'drums' ? DRUM_GROUPS_BY_KEY.get(key) : undefined;
  return group ? Math.min(127, Math.round((velocity * drumLevels[group]) / DEFAULT_VOLUME)) : velocity;
}

function addNote({ notes, latestByKey }: PartTrack, note: TimedNote, isTied: boolean): void {
  const latest = latestByKey.get(note.key);
  if (latest && isTied && latest.endTick >= note.startTick) latest.endTick = note.endTick;
  else if (note.velocity > 0) {
    if (latest) latest.endTick = Math.min(latest.endTick, note.startTick);
    notes.push(note);
    latestByKey.set(note.key, note);
  }
}

/**
 * A Standard MIDI File of type 1: a conductor track, then a track named after each part that plays. No track is whole
 * before the last bar, so until then each bar gives an empty piece, where the caller can show progress or stop.
 */
export function* encodeMidi({ plan, style, setup }: Arrangement, title: string): Iterable<MidiPiece> {
  const conductor = openTrack(title);
  const tracks = new Map<Part, PartTrack>();
  for (const part of PARTS) {
    const { soundId } = setup.parts[part];
    if (soundId) tracks.set(part, openPartTrack(part, soundId, setup));
  }
  let signatures: number[][] = [];
  let state = OPENING_STATE;
  let barTick = 0;
  let writtenTick = 0;
  let secondsDone = 0;

  for (let bar: PlayedBar | null = firstBar(plan); bar; ) {
    const following: PlayedBar | null = nextBar(plan, bar);
    const before = signatures;
    signatures = signaturesOf(bar);
    const changed = signatures.filter((bytes, index) => String(bytes) !== String(before[index]));
    for (const bytes of changed) append(conductor, { tick: barTick, bytes });

    const ticksPerPulse = TICKS_PER_QUARTER * quartersPerPulse(bar.meter);
    const arranged = arrangeBar({ bar, nextBar: following, style, setup }, state);
    for (const note of arranged.notes) {
      const startTick = barTick + Math.round(note.startPulse * ticksPerPulse);
      const endTick = barTick + Math.round((note.startPulse + note.pulses) * ticksPerPulse);
      const track = tracks.get(note.part);
      if (track) addNote(track, { key: note.key, velocity: velocityOf(note, setup), startTick, endTick }, note.isTied === true);
    }
    // A bar behind, since the next bar may still tie or cut short the notes of this one.
    tracks.forEach((track, part) => writeNotes(part, track, writtenTick, following ? barTick : Infinity));
    writtenTick = barTick;
    barTick += pulsesInBar(bar.meter) * ticksPerPulse;
    state = arranged.state;
    secondsDone += barSeconds(bar);
    bar = following;
    yield { bytes: new Uint8Array(), secondsDone };
  }

  yield { bytes: chunk('MThd', [1, 1 + tracks.size, TICKS_PER_QUARTER].flatMap((field) => bigEndian(field, 2))), secondsDone };
  for (const track of [conductor, ...tracks.values()]) yield { bytes: closeTrack(track, barTick), secondsDone };
}
