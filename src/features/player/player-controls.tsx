import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { PracticeSheet } from '@/features/practice/practice-sheet';
import { usePractice } from '@/features/practice/store';
import type { Song } from '@/lib/music/song';

import { LoopButton } from './loop-button';
import { MixerCard } from './mixer-card';
import { PassesCard } from './passes-card';
import { StyleRow } from './style-row';
import { TempoCard } from './tempo-card';
import { PlayButton, StopButton } from './transport';

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.seat}>
      {children}
      <Text aria-hidden variant="caption" tone="muted" numberOfLines={1}>{caption}</Text>
    </View>
  );
}

/** The open sheet: the transport, which stays put, over the settings, which scroll. */
export function PlayerControls({ song, recordControl }: { song: Song; recordControl: ReactNode }): ReactElement {
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const { tempoStep, keyChange } = usePractice(song.id);
  const hasSteps = tempoStep > 0 || keyChange !== 'none';
  return (
    <>
      <View style={styles.transport}>
        <Captioned caption="Loop"><LoopButton song={song} /></Captioned>
        <Captioned caption="Stop"><StopButton songId={song.id} look="inset" /></Captioned>
        <View style={styles.seat}><PlayButton songId={song.id} isLarge /></View>
        <Captioned caption="Record">{recordControl}</Captioned>
        <Captioned caption="Practice">
          <IconButton
            icon="trending-up"
            label="Practice settings"
            look={hasSteps ? 'accent' : 'bare'}
            onPress={() => setIsPracticeOpen(true)}
          />
        </Captioned>
      </View>
      <ScrollView contentContainerStyle={styles.settings}>
        <TempoCard song={song} />
        <StyleRow song={song} />
        <PassesCard song={song} />
        <MixerCard song={song} />
      </ScrollView>
      <PracticeSheet song={song} isOpen={isPracticeOpen} onClose={() => setIsPracticeOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  seat: { flex: 1, alignItems: 'center' },
  settings: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
