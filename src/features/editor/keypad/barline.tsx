import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const THIN = 'h1.5v20h-1.5z';
const THICK = 'h4v20h-4z';
const DOT = 'a1.8 1.8 0 1 0 0.01 0z';

const PATHS = {
  repeatStart: `M3 0${THICK}M9 0${THIN}M15 5${DOT}M15 11.5${DOT}`,
  repeatEnd: `M13 0${THICK}M9.5 0${THIN}M5 5${DOT}M5 11.5${DOT}`,
  double: `M7 0${THIN}M11.5 0${THIN}`,
  final: `M6 0${THIN}M10 0${THICK}`,
};

export function Barline({ name, color }: { name: keyof typeof PATHS; color: string }): ReactElement {
  return (
    <Svg width={20} height={20} aria-hidden>
      <Path d={PATHS[name]} fill={color} />
    </Svg>
  );
}
