import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { pathsByInk } from '@/lib/formats/lead-sheet/drawing';
import { FONT_FAMILIES } from '@/lib/formats/lead-sheet/lettering';

import type { DrawingViewProps } from './grid-types';
import { useInks } from './use-inks';

/** SVG text sits exactly on the baseline that it is given, whatever the platform or the system's text size. */
export function DrawingView({ drawing, width, height, color }: DrawingViewProps): ReactElement {
  const inks = useInks(color);
  return (
    <Svg width={width} height={height} style={styles.drawing} aria-hidden>
      {pathsByInk(drawing.boxes).map(([ink, path]) => (
        <Path key={ink} d={path} fill={inks[ink]} />
      ))}
      {drawing.runs.map((run, index) => (
        <Text
          key={index}
          transform={[run.squeeze, 0, 0, 1, run.x, run.y]}
          fontFamily={FONT_FAMILIES[run.face]}
          fontSize={run.size}
          fill={inks[run.ink]}
          {...(run.outline > 0 && { stroke: inks[run.ink], strokeWidth: run.outline * run.size })}>
          {run.text}
        </Text>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
