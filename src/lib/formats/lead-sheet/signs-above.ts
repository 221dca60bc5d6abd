import type { SectionMark } from '@/lib/music/song';
import { descentOf, FIGURE_ASCENT, placeFigure } from './chord-figure';
import { lineUpChords } from './chord-line';
import { joinDrawings, moveDrawing } from './drawing';
import type { Block, Box, Drawing, Rect } from './drawing';
import { CAP_HEIGHT, setText } from './lettering';
import { signBlock } from './sign-glyphs';
import { sectionName } from './sign-names';
import { createSkyline } from './skyline';
import type { PlacedMeasure, SheetStyle } from './staff';

export interface PlacedSection extends Rect {
  mark: SectionMark;
  measureIndex: number;
}

const ALTERNATE_SIZE = 0.58;
const LABEL_SIZE = 0.5;
const SECTION_HEIGHT = 0.58;
const BRACKET_WIDTH = 0.045;
const CLEARANCE = 0.08;
const SIGN_GAP = 0.12;

function labelBlock(text: string, { font, size }: SheetStyle): Block {
  const { runs, end } = setText(text, font, { x: 0, y: 0, size: LABEL_SIZE * size, ink: 'sign' });
  return { runs, boxes: [], width: end, height: CAP_HEIGHT * LABEL_SIZE * size };
}

function sectionBlock(mark: SectionMark, style: SheetStyle): Block {
  const label = labelBlock(sectionName(mark), style);
  const height = SECTION_HEIGHT * style.size;
  const width = Math.max(height, label.width + 2 * SIGN_GAP * style.size);
  const { runs } = moveDrawing(label, (width - label.width) / 2, (label.height - height) / 2);
  const box: Box = { x: 0, y: -height, width, height, radius: height / 5, ink: 'sign' };
  return { runs: runs.map((run) => ({ ...run, ink: 'paper' })), boxes: [box], width, height };
}

/** The stretches of a row that lie under one ending bracket each. */
function bracketsOf(measures: PlacedMeasure[]): PlacedMeasure[][] {
  const brackets: PlacedMeasure[][] = [];
  for (const placed of measures.filter(({ cell }) => cell.isUnderBracket)) {
    if (placed.cell.measure.ending !== undefined || brackets.length === 0) brackets.push([]);
    brackets[brackets.length - 1].push(placed);
  }
  return brackets;
}

/** Alternates, ending brackets, section marks and signs, with the staff's top at 0. */
export function layOutSignsAbove(
  measures: PlacedMeasure[],
  style: SheetStyle,
): Drawing & { height: number; sections: PlacedSection[] } {
  const { size } = style;
  const gap = SIGN_GAP * size;
  const skyline = createSkyline(CLEARANCE * size);
  const drawings: Drawing[] = [];
  const sections: PlacedSection[] = [];
  const stack = (block: Block, wantedX: number): Rect => {
    const x = Math.max(0, Math.min(wantedX, style.width - block.width));
    const y = -skyline.add(x, block.width, block.height);
    drawings.push(moveDrawing(block, x, y));
    return { x, y: y - block.height, width: block.width, height: block.height };
  };

  for (const { cell, x, width, room, chords } of measures) {
    const { alternates = [], ending, fermata, repeatCount, toCoda } = cell.measure;
    for (const chord of lineUpChords(alternates, { ...room, size: ALTERNATE_SIZE * size }, style)) {
      const descent = descentOf(alternates) * chord.size;
      const runs = placeFigure(chord.figure, { ...chord, x: 0, baseline: -descent, ink: 'remark' });
      stack({ runs, boxes: [], width: chord.width, height: FIGURE_ASCENT * chord.size + descent }, chord.x);
    }
    if (ending !== undefined) stack(labelBlock(`${ending}.`, style), x + 1.5 * gap);
    if (fermata) stack(signBlock('fermata', size), chords[chords.length - 1]?.x ?? room.x);
    let right = x + width;
    for (const block of [toCoda && signBlock('coda', size), repeatCount && labelBlock(`${repeatCount}x`, style)]) {
      if (block) right = stack(block, right - gap - block.width).x;
    }
  }

  for (const bracket of bracketsOf(measures)) {
    const [first, last] = [bracket[0], bracket[bracket.length - 1]];
    const line = BRACKET_WIDTH * size;
    const width = last.x + last.width - first.x - gap / 2;
    const height = Math.max(skyline.reach(first.x, width), CAP_HEIGHT * LABEL_SIZE * size) + CLEARANCE * size + line;
    const hook = (x: number): Box => ({ x, y: -height, width: line, height: height - CLEARANCE * size, ink: 'sign' });
    const boxes: Box[] = [{ x: first.x, y: -height, width, height: line, ink: 'sign' }];
    if (first.cell.measure.ending !== undefined) boxes.push(hook(first.x));
    if (last.cell.measure.repeatEnd) boxes.push(hook(first.x + width - line));
    skyline.add(first.x, width, height - CLEARANCE * size - skyline.reach(first.x, width));
    drawings.push({ runs: [], boxes });
  }

  for (const { cell, x } of measures) {
    const { sectionMark, segno, coda } = cell.measure;
    let left = x;
    if (sectionMark) {
      const rect = stack(sectionBlock(sectionMark, style), left);
      sections.push({ ...rect, mark: sectionMark, measureIndex: cell.index });
      left += rect.width + gap;
    }
    for (const block of [segno && signBlock('segno', size), coda && signBlock('coda', size)]) {
      if (block) left += stack(block, left).width + gap;
    }
  }
  return { ...joinDrawings(drawings), height: skyline.reach(0, style.width), sections };
}
