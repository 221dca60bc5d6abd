import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Sound, SoundFamily } from '@/lib/band/sounds';

const ICON_WIDTH = 26;

/** Outlines on a 24-unit square; the icon font has no instruments. */
const KEYS = 'M3 12h18v7H3zM7.5 12v7M12 12v7M16.5 12v7';
const DRAWINGS = {
  piano: 'M4 15V6a3 3 0 0 1 3-3h3c3 0 3 5 6 5.5s4 1.5 4 4V15M4 15h16v6H4zM8 15v3.5M12 15v3.5M16 15v3.5',
  electricKeys: `${KEYS}M3 12V6h18v6M6.5 9h.01M9.5 9h.01M14 9h4`,
  organ: `${KEYS}M6 12V7M10 12V4M14 12V6M18 12V8`,
  synth: `${KEYS}M4 8l4-4v4l4-4v4l4-4v4l4-4`,
  mallets: 'M5 21 15.3 8M19 21 8.7 8M19.5 6a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0zM9.5 6a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0z',
  viol: 'M12 1.5V17M10.5 17h3M12 7c-3 0-4.5 2-3.5 4.5 1.5.5 1.5 2.5-.5 3C6 18 8 21 12 21s6-3 4-6.5c-2-.5-2-2.5-.5-3C16.5 9 15 7 12 7zM12 21v2',
  pad: 'M3 9c3-5 6-5 9 0s6 5 9 0M3 15c3-5 6-5 9 0s6 5 9 0',
  accordion: 'M2.5 6h4v12h-4zM17.5 6h4v12h-4zM6.5 6l2.75 1.5L12 6l2.75 1.5L17.5 6M6.5 18l2.75-1.5L12 18l2.75-1.5L17.5 18M12 6v12M9.25 7.5v9M14.75 7.5v9',
  acoustic: 'M11 13 19 5M18 4l2-1.5L21.5 4 20 6zM14.5 9.5c-1.5-1.5-4-1.5-5 .5-.5 1-1.5 1.5-3 1.7-3.5.8-4.5 5-1.5 7.5 2.5 2.8 6.5 1.8 7.3-1.7.2-1.5.7-2.5 1.7-3 2-1 2-3.5.5-5zM6.5 15.5l2 2',
  electric: 'M9.5 14.5 19 5M18 4l2.5-1.5 1 1L20 6zM12 8c-2 .2-2.5 1.8-3 3s-1.5 1.5-3 1.7c-3 .8-3.7 4.3-1.2 6.5 2.2 2.5 5.7 1.8 6.5-1.2.3-1.5 1-2 2.2-2.3 1-.3 1.8-1 2-2.2-2.5.8-4.8-1.5-3.5-5.5zM6.5 15.5l2 2',
  banjo: 'M14 15.5a5.5 5.5 0 1 1-11 0 5.5 5.5 0 0 1 11 0zM8 16 19 5M18 4l2-1.5L21.5 4 20 6zM6.5 15l2.5 2.5',
  tuba: 'M10 3h11c-3 1.5-3.5 4-3.5 7v5.5a5.5 5.5 0 0 1-11 0V10H3.5M10 3c3 1.5 3.5 4 3.5 7v5.5a1.75 1.75 0 0 1-3.5 0V10M6.5 13h7',
  drum: 'M4 11c0 4 16 4 16 0s-16-4-16 0v6.5c0 4 16 4 16 0V11M8 13.7v6.4M16 13.7v6.4M3 3l7 7M21 3l-7 7',
  brushes: 'M4 20l7-7M11 13l3-9M11 13l6-8.5M11 13l8.5-6M11 13l9-3',
  drumMachine: 'M4 4h16v16H4zM7 7h3.5v3.5H7zM13.5 7H17v3.5h-3.5zM7 13.5h3.5V17H7zM13.5 13.5H17V17h-3.5z',
  conga: 'M7 5c0 2.7 10 2.7 10 0S7 2.3 7 5c-1.5 5-.5 10 2 16h6c2.5-6 3.5-11 2-16M6.4 9.5c3 2 8.2 2 11.2 0',
  off: 'M20 12a8 8 0 1 1-16 0 8 8 0 0 1 16 0zM6.5 17.5l11-11',
};

type Drawing = keyof typeof DRAWINGS;

const BY_FAMILY: Record<SoundFamily, Drawing> = {
  'Pianos': 'piano',
  'Electric keys': 'electricKeys',
  'Organs': 'organ',
  'Mallets': 'mallets',
  'Strings and reeds': 'viol',
  'Acoustic guitars': 'acoustic',
  'Electric guitars': 'electric',
  'Acoustic basses': 'viol',
  'Electric basses': 'electric',
  'Keyboard basses': 'synth',
  'Kits': 'drum',
  'Percussion': 'conga',
};

const BY_SOUND: Partial<Record<string, Drawing>> = {
  'warm-pad': 'pad',
  'accordion': 'accordion',
  'banjo': 'banjo',
  'tuba': 'tuba',
  'organ-bass': 'organ',
  'brush-kit': 'brushes',
  'electronic-kit': 'drumMachine',
};

/** A null sound is a part that is off. */
export function InstrumentIcon({ sound, tone }: { sound: Sound | null; tone: Tone }): ReactElement {
  const drawing = sound ? (BY_SOUND[sound.id] ?? BY_FAMILY[sound.family]) : 'off';
  return (
    <Svg width={ICON_WIDTH} height={ICON_WIDTH} viewBox="0 0 24 24" aria-hidden>
      <Path d={DRAWINGS[drawing]} fill="none" stroke={useColors()[tone]} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
