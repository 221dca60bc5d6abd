import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Tone } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZE;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, tone = 'text', size = 'normal' }: IconProps): ReactElement {
  return <Ionicons name={name} size={ICON_SIZE[size]} color={useColors()[tone]} aria-hidden />;
}
