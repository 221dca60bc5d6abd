import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { XStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADIUS, SHEET_SPRING, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { describeVoicing } from '@/lib/music/fingering/voicings';
import type { Voicing } from '@/lib/music/fingering/voicings';

import { VoicingDiagram } from './voicing-diagram';

const CARD_WIDTH = 272;
const CARD_STEP = CARD_WIDTH + SPACE.md;
const SWIPE_DISTANCE = 40;
const DOT_SIZE = 6;

interface VoicingCarouselProps {
  name: string;
  voicings: Voicing[];
  diagramHeight: number;
}

/** Starts on the first voicing, so give it a new `key` with a new chord. */
export function VoicingCarousel({ name, voicings, diagramHeight }: VoicingCarouselProps): ReactElement {
  const colors = useColors();
  const [current, setCurrent] = useState(0);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const activeDot = { width: 3 * DOT_SIZE, backgroundColor: colors.accent };

  function show(wanted: number): void {
    const index = Math.min(voicings.length - 1, Math.max(0, wanted));
    setCurrent(index);
    offset.set(withSpring(-index * CARD_STEP, SHEET_SPRING));
  }
  const swipe = Gesture.Pan()
    .withTestId('voicing-swipe')
    .runOnJS(true)
    .activeOffsetX([-SPACE.sm, SPACE.sm])
    .failOffsetY([-SPACE.lg, SPACE.lg])
    .onUpdate(({ translationX }) => offset.set(translationX - current * CARD_STEP))
    .onEnd(({ translationX }) => show(current - (Math.abs(translationX) > SWIPE_DISTANCE ? Math.sign(translationX) : 0)));

  return (
    <View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.window}>
          <Animated.View style={[styles.track, slide]}>
            {voicings.map((voicing, index) => (
              <Card
                key={index}
                accessible
                role="img"
                aria-hidden={index !== current}
                aria-label={`${name}, voicing ${index + 1} of ${voicings.length}: ${describeVoicing(voicing)}`}
                width={CARD_WIDTH}
                gap={SPACE.xs}>
                <XStack alignItems="baseline" justifyContent="space-between" gap={SPACE.sm}>
                  <Text variant="section" flexShrink={1} numberOfLines={1}>{name}</Text>
                  <Text variant="detail" tone="muted">{`${index + 1} of ${voicings.length}`}</Text>
                </XStack>
                <VoicingDiagram voicing={voicing} width="100%" height={diagramHeight} hasTab />
                <Text tone="muted" textAlign="center">{voicing.noteNames.join('  ')}</Text>
              </Card>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <XStack alignItems="center" justifyContent="center" gap={DOT_SIZE}>
        <IconButton
          icon="chevron-back"
          look="bare"
          label="Previous voicing"
          isDisabled={current === 0}
          onPress={() => show(current - 1)}
        />
        {voicings.map((_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors.track }, index === current && activeDot]} />
        ))}
        <IconButton
          icon="chevron-forward"
          look="bare"
          label="Next voicing"
          isDisabled={current === voicings.length - 1}
          onPress={() => show(current + 1)}
        />
      </XStack>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', alignItems: 'center' },
  track: { width: CARD_WIDTH, flexDirection: 'row', gap: SPACE.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
});
