import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Rect, Text } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

/** Sizes in diagrams are in the units of their view box, which is scaled to fit. */
const DOT_RADIUS = 6.4;
const FONT = { fontFamily: Platform.select({ web: 'system-ui, sans-serif' }), fontSize: 10, fontWeight: '700' };

interface DiagramLabelProps {
  x: number;
  y: number;
  color: string;
  children: string | number;
}

/** Centred on its point. */
export function DiagramLabel({ x, y, color, children }: DiagramLabelProps): ReactElement {
  return (
    <Text x={x} y={y + FONT.fontSize * 0.36} fill={color} {...FONT} textAnchor="middle">
      {String(children)}
    </Text>
  );
}

interface FingerDotProps {
  x: number;
  y: number;
  finger: number;
  /** Stretches the dot this far to the right, into a barre. */
  reach?: number;
  isHollow?: boolean;
}

export function FingerDot({ x, y, finger, reach = 0, isHollow }: FingerDotProps): ReactElement {
  const { accent, onAccent } = useColors();
  const [fill, ink] = isHollow ? [onAccent, accent] : [accent, onAccent];
  const box = { x: x - DOT_RADIUS, y: y - DOT_RADIUS, width: 2 * DOT_RADIUS + reach, height: 2 * DOT_RADIUS };
  return (
    <>
      <Rect {...box} rx={DOT_RADIUS} fill={fill} stroke={ink} strokeWidth={0.8} />
      <DiagramLabel x={x} y={y} color={ink}>{finger}</DiagramLabel>
    </>
  );
}
