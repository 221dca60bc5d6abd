import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';

import type { Voicing } from '@/lib/music/fingering/voicings';

import { KeyboardDiagram } from './keyboard-diagram';
import { NeckDiagram } from './neck-diagram';

interface VoicingDiagramProps {
  voicing: Voicing;
  width: DimensionValue;
  height: number;
  hasTab?: boolean;
}

/** Decoration only: the card around it says the same in words. */
export function VoicingDiagram({ voicing, width, height, hasTab }: VoicingDiagramProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {'grip' in voicing ? <NeckDiagram grip={voicing.grip} hasTab={hasTab} /> : <KeyboardDiagram voicing={voicing.piano} />}
    </View>
  );
}
