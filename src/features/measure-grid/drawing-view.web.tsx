import type { CSSProperties, ReactElement } from 'react';

import { svgMarkup } from '@/lib/formats/lead-sheet/svg-markup';

import type { DrawingViewProps } from './grid-types';
import { useInks } from './use-inks';

const STYLE: CSSProperties = {
  position: 'relative',
  flexShrink: 0,
  pointerEvents: 'none',
  userSelect: 'none',
  // Otherwise the browser prepares a hinted font for every amount of squeeze.
  textRendering: 'geometricPrecision',
};

/** A browser parses a row's markup several times faster than it mounts a component for each glyph. */
export function DrawingView({ drawing, width, height, color }: DrawingViewProps): ReactElement {
  const markup = { __html: svgMarkup(drawing, useInks(color)) };
  return <svg width={width} height={height} style={STYLE} aria-hidden dangerouslySetInnerHTML={markup} />;
}
