import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import { positionOf } from '@/lib/music/fingering/fretboards';
import type { Grip } from '@/lib/music/fingering/fretboards';

import { DiagramLabel, FingerDot } from './finger-dot';

const FEWEST_FRETS = 4;
const WIDTH = 110;
const NUT_Y = 13;
const NECK_LENGTH = 72;
const TAB_HEIGHT = 14;
const MARK_Y = 6;
const MARK_RADIUS = 3;
const MARK_LINE = { fill: 'none', strokeWidth: 1.1, strokeLinecap: 'round' } as const;

interface NeckDiagramProps {
  grip: Grip;
  /** Writes each string's fret under it. */
  hasTab?: boolean;
}

/** The neck upright, with the string nearest the player's chin on the left. */
export function NeckDiagram({ grip: { frets, fingers }, hasTab }: NeckDiagramProps): ReactElement {
  const { text, muted } = useColors();
  const lastFret = Math.max(...frets.map((fret) => fret ?? 0));
  const firstFret = lastFret <= FEWEST_FRETS || (frets.includes(0) && lastFret === FEWEST_FRETS + 1) ? 1 : positionOf(frets);
  const fretCount = Math.max(FEWEST_FRETS, lastFret - firstFret + 1);
  const fretGap = NECK_LENGTH / fretCount;
  const stringGap = frets.length > 4 ? 14 : 18;
  const neckWidth = stringGap * (frets.length - 1);
  const left = (WIDTH - neckWidth) / 2;
  const xOf = (string: number): number => left + string * stringGap;
  const yOf = (fret: number): number => NUT_Y + (fret - firstFret + 0.5) * fretGap;
  const grid = [
    ...frets.map((_, string) => `M${xOf(string)} ${NUT_Y}v${NECK_LENGTH}`),
    ...Array.from({ length: fretCount + 1 }, (_, wire) => `M${left} ${NUT_Y + wire * fretGap}h${neckWidth}`),
  ].join('');

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${NUT_Y + NECK_LENGTH + (hasTab ? TAB_HEIGHT : 1)}`}>
      <Path d={grid} stroke={muted} strokeWidth={0.7} strokeLinecap="square" />
      {firstFret === 1 ? (
        <Path d={`M${left} ${NUT_Y}h${neckWidth}`} stroke={text} strokeWidth={2.6} strokeLinecap="round" />
      ) : (
        <DiagramLabel x={left - 14} y={yOf(firstFret)} color={text}>{firstFret}</DiagramLabel>
      )}
      {frets.map((fret, string) => {
        const x = xOf(string);
        const finger = fingers[string];
        if (fret === null) return <Path key={string} d={crossAt(x)} stroke={muted} {...MARK_LINE} />;
        if (fret === 0) return <Circle key={string} cx={x} cy={MARK_Y} r={MARK_RADIUS} stroke={text} {...MARK_LINE} />;
        if (fingers.indexOf(finger) < string) return null;
        return <FingerDot key={string} x={x} y={yOf(fret)} finger={finger} reach={xOf(fingers.lastIndexOf(finger)) - x} />;
      })}
      {hasTab && frets.map((fret, string) => (
        <DiagramLabel key={string} x={xOf(string)} y={NUT_Y + NECK_LENGTH + 8} color={muted}>{fret ?? 'x'}</DiagramLabel>
      ))}
    </Svg>
  );
}

function crossAt(x: number): string {
  const size = 2 * MARK_RADIUS - 1;
  return `M${x - size / 2} ${MARK_Y - size / 2}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}
