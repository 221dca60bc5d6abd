import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import type { PianoVoicing } from '@/lib/music/fingering/piano';

import { FingerDot } from './finger-dot';

/** Each pitch's place in its octave, in white keys from C. */
const PLACES = [0, 0.5, 1, 1.5, 2, 3, 3.5, 4, 4.5, 5, 5.5, 6];
const FEWEST_WHITE_KEYS = 10;
const WHITE = { width: 15, height: 62 };
const BLACK = { width: 10, height: 37 };
const DOT_INSET = 10;

const placeOf = (key: number): number => 7 * Math.floor(key / 12) + PLACES[key % 12];
const box = (x: number, { width, height }: typeof WHITE): string => `M${x - width / 2} 0h${width}v${height}h${-width}z`;

/** The right hand's fingers are solid and the left hand's hollow. */
export function KeyboardDiagram({ voicing }: { voicing: PianoVoicing }): ReactElement {
  // Keys are black and white whatever the theme.
  const { thumb: ivory, text: ebony, muted: edge } = COLORS.light;
  const lowest = Math.floor(placeOf(voicing[0].key));
  const used = Math.ceil(placeOf(voicing[voicing.length - 1].key)) - lowest + 1;
  const count = Math.max(FEWEST_WHITE_KEYS, used);
  const first = lowest - Math.floor((count - used) / 2);
  const xOf = (place: number): number => (place - first + 0.5) * WHITE.width;
  const whites = Array.from({ length: count }, (_, index) => first + index);
  const blacks = whites.slice(1).map((place) => place - 0.5).filter((place) => PLACES.includes(place % 7));

  return (
    <Svg width="100%" height="100%" viewBox={`-1 -1 ${count * WHITE.width + 2} ${WHITE.height + 2}`}>
      <Path d={whites.map((place) => box(xOf(place), WHITE)).join('')} fill={ivory} stroke={edge} strokeWidth={0.7} />
      <Path d={blacks.map((place) => box(xOf(place), BLACK)).join('')} fill={ebony} />
      {voicing.map(({ key, finger, hand }) => {
        const place = placeOf(key);
        const { height } = Number.isInteger(place) ? WHITE : BLACK;
        return <FingerDot key={key} x={xOf(place)} y={height - DOT_INSET} finger={finger} isHollow={hand === 'left'} />;
      })}
    </Svg>
  );
}
