import type { ReactElement } from 'react';

import { ChordSymbol } from '@/features/measure-grid/chord-symbol';
import { chordText } from '@/lib/music/chord-symbol';

import { KEY_SYMBOL_SIZE, Key } from './key';

interface QualityKeyProps {
  quality: string;
  /** The room for its symbol on the narrowest phone. */
  maxWidth: number;
  onPress: () => void;
}

export function QualityKey({ quality, maxWidth, onPress }: QualityKeyProps): ReactElement {
  const slot = { root: null, quality, bass: null, noChord: false, ...(quality === '' && { writtenQuality: 'maj' }) };
  return (
    <Key
      label={chordText(slot)}
      picture={(color) => <ChordSymbol slot={slot} size={KEY_SYMBOL_SIZE} color={color} maxWidth={maxWidth} />}
      onPress={onPress}
    />
  );
}
