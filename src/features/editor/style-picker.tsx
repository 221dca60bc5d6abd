import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { ScrollBody } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/metrics';
import { playableStyle } from '@/features/packs/store';
import { STYLES, STYLE_FAMILIES } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';

const FAMILY_OPTIONS = STYLE_FAMILIES.map((family) => ({ value: family, label: family }));

interface StylePickerProps {
  current: Style;
  onPick: (style: Style) => void;
  onClose: () => void;
}

/** Offers the styles that the band can play; packs are bought from the Player. */
export function StylePicker({ current, onPick, onClose }: StylePickerProps): ReactElement {
  const [family, setFamily] = useState(current.family);
  const styles = STYLES.filter((style) => style.family === family && (style === current || !playableStyle(style.id).lockedStyle));
  return (
    <Sheet isOpen isFull title="Style" onClose={onClose}>
      <View style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
        <Segments label="Family" options={FAMILY_OPTIONS} value={family} onChange={setFamily} />
      </View>
      <ScrollBody key={family}>
        <View style={{ gap: SPACE.sm }}>
          {styles.map((style) => (
            <OptionCard
              key={style.id}
              title={style.name}
              description={style.description}
              icon="musical-notes"
              isOn={style === current}
              onPress={() => onPick(style)}
            />
          ))}
        </View>
      </ScrollBody>
    </Sheet>
  );
}
