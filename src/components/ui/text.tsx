import type { ReactElement } from 'react';
import { Text as TamaguiText } from 'tamagui';
import type { TextProps as TamaguiTextProps } from 'tamagui';

import type { Tone } from '@/constants/colors';
import { MAX_FONT_SCALE, TYPE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

interface TextProps extends TamaguiTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Figures of one width, so that a changing number holds still. */
  isTabular?: boolean;
}

const TABULAR = { fontVariant: ['tabular-nums' as const] };

export function Text({ variant = 'body', tone = 'text', isTabular, ...props }: TextProps): ReactElement {
  return (
    <TamaguiText
      fontFamily="$body"
      textAlign="left"
      {...(props.role === 'heading' && { 'aria-level': 2 })}
      color={useColors()[tone]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={isTabular ? TABULAR : undefined}
      {...TYPE[variant]}
      {...props}
    />
  );
}
