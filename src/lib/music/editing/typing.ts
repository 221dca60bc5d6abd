import { resolveHarmony } from '../harmony';
import type { NoteName } from '../pitch';
import type { ChordSlot } from '../song';
import { MAX_TYPED_CHORDS, rescaleBeats, roomForChord, settleBeats } from './beats';
import { barStart, placeCursor, rangeOf, slotAtCursor, slotsIn } from './desk';
import type { Desk } from './desk';
import { meterAt, patchMeasure, patchRange, reaching } from './measures';
import { Refusal } from './refusal';

type Content = Omit<ChordSlot, 'beat'>;

const SLASH: Content = { root: null, quality: '', bass: null, noChord: false };

function requireRoom(slots: readonly ChordSlot[]): void {
  if (slots.length >= MAX_TYPED_CHORDS) throw new Refusal(`A bar takes up to ${MAX_TYPED_CHORDS} chords.`);
}

function withSlots(desk: Desk, measure: number, slots: readonly ChordSlot[]): Desk {
  const meter = meterAt(desk.chart, measure);
  const patch = desk.line === 'chords'
    ? { chords: settleBeats(slots, meter), repeatBar: undefined }
    : { alternates: slots.length > 0 ? rescaleBeats(slots, meter, meter) : undefined };
  return { ...desk, chart: patchMeasure(desk.chart, measure, patch) };
}

/** Writes at the cursor, which follows the symbol if the bar has to move it. */
function write(desk: Desk, content: Content): Desk {
  const { measure, beat } = desk.cursor;
  const slots = slotsIn(desk, measure);
  if (!slotAtCursor(desk)) requireRoom(slots);
  const before = slots.filter((slot) => slot.beat < beat);
  const written = withSlots(desk, measure, [...before, { beat, ...content }, ...slots.filter((slot) => slot.beat > beat)]);
  return { ...written, cursor: { measure, beat: slotsIn(written, measure)[before.length].beat } };
}

/** On to the bar's next symbol, or else to the next bar. */
function advance(desk: Desk): Desk {
  const { measure, beat } = desk.cursor;
  const next = slotsIn(desk, measure).find((slot) => slot.beat > beat);
  return { ...desk, justTyped: desk.cursor, cursor: next ? { measure, beat: next.beat } : barStart(measure + 1) };
}

/** A chord that is already there keeps its quality. */
export function typeRoot(desk: Desk, root: NoteName): Desk {
  return write(desk, { ...SLASH, ...slotAtCursor(desk), root, bass: null, noChord: false });
}

function soundingRoot({ chart, cursor }: Desk): NoteName {
  const bars = resolveHarmony([...chart.measures, { chords: [] }].slice(0, cursor.measure + 1));
  const begun = bars[cursor.measure].filter(({ beat }) => beat <= cursor.beat);
  return begun[begun.length - 1].chord?.root ?? chart.keyRoot;
}

/** With no root at the cursor, the root that sounds there is meant: C, then C7. */
export function typeQuality(desk: Desk, quality: string): Desk {
  const slot = slotAtCursor(desk);
  return advance(write(desk, { ...SLASH, root: slot?.root ?? soundingRoot(desk), quality, bass: slot?.bass ?? null }));
}

/** With no chord at the cursor, the previous one goes on over the new bass. */
export function typeBass(desk: Desk, bass: NoteName): Desk {
  const slot = slotAtCursor(desk);
  if (slot?.root) return advance(write(desk, { ...slot, bass: bass === slot.root ? null : bass }));
  if (desk.line === 'alternates') throw new Refusal('Type the alternate chord before its bass note.');
  return advance(write(desk, { ...SLASH, bass }));
}

function onChordLine(desk: Desk): Desk {
  return placeCursor({ ...desk, line: 'chords' }, desk.cursor);
}

export function typeNoChord(desk: Desk): Desk {
  return advance(write(onChordLine(desk), { ...SLASH, noChord: true }));
}

export function typeSlash(desk: Desk): Desk {
  return advance(write(onChordLine(desk), SLASH));
}

/** Fills the selected bars, or the cursor's, with one-bar or two-bar repeat signs. */
export function typeRepeatBar(desk: Desk, bars: 1 | 2): Desk {
  const { start, end } = rangeOf(desk);
  if (start < bars) throw new Refusal(`This sign needs ${bars === 1 ? 'a bar' : 'two bars'} before it to repeat.`);
  const last = end + ((end - start + 1) % bars);
  const chart = patchRange(reaching(desk.chart, last), { start, end: last }, (index) => ({
    chords: [],
    repeatBar: (index - start) % bars === 0 ? bars : undefined,
  }));
  return { ...desk, chart, line: 'chords', cursor: desk.selection ? desk.cursor : barStart(last + 1) };
}

/** Takes the cursor to a free beat after the bar's last chord. */
export function shareBar(desk: Desk, measure: number): Desk {
  const slots = slotsIn(desk, measure);
  requireRoom(slots);
  const room = roomForChord(slots, meterAt(desk.chart, measure));
  return placeCursor(slots.length > 0 ? withSlots(desk, measure, room.slots) : desk, { measure, beat: room.beat });
}

export function clearBars(desk: Desk): Desk {
  const emptied = { chords: [], alternates: undefined, repeatBar: undefined };
  return { ...desk, chart: patchRange(desk.chart, rangeOf(desk), () => emptied) };
}

/** Erases the symbol at the cursor or, like a backspace key, the one before it. It reaches one bar back at most. */
export function erase(desk: Desk): Desk {
  const { measure, beat } = desk.cursor;
  const isRepeated = (index: number): boolean => desk.line === 'chords' && !!desk.chart.measures[index]?.repeatBar;
  const begun = slotsIn(desk, measure).filter((slot) => slot.beat <= beat);
  if (begun.length === 0 && !isRepeated(measure) && (beat > 1 || measure === 0)) return { ...desk, cursor: barStart(measure) };
  const index = begun.length > 0 || isRepeated(measure) ? measure : measure - 1;
  const slots = slotsIn(desk, index);
  const erased: ChordSlot | undefined = index === measure ? begun[begun.length - 1] : slots[slots.length - 1];
  const emptied = withSlots(desk, index, slots.filter((slot) => slot !== erased));
  return { ...emptied, cursor: { measure: index, beat: erased?.beat ?? 1 } };
}
