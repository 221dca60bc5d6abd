import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { GroupTitle, SettingsCard } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { ActionRow, SwitchRow } from '@/components/ui/setting-row';
import { DOCK, SPACE } from '@/constants/metrics';
import { usePlayableStyle } from '@/features/packs/store';
import { isSilenced } from '@/features/player/arrangement';
import { useIsChangePending } from '@/features/player/store';
import { usePractice } from '@/features/practice/store';
import { customisedParts } from '@/features/style-prefs/style-pref';
import { PARTS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import { BANK_CREDIT } from '@/lib/sampler/bank-credit';

import { AuditionDock } from './audition-dock';
import { LINE_UPS, isLineUp } from './line-ups';
import { PartCard } from './part-card';
import { SoundSheet } from './sound-sheet';
import { useBandEditor } from './use-band-editor';
import { useHasTwoColumns } from './use-two-columns';

export function SoundsScreen({ styleId, songId }: { styleId: string; songId: string | null }): ReactElement {
  const { style } = usePlayableStyle(styleId);
  const editor = useBandEditor(style, songId);
  const { setup, isPlaying, isHearingDefault } = editor;
  const practice = usePractice(songId ?? '');
  const isPending = useIsChangePending();
  const [openPart, setOpenPart] = useState<Part | null>(null);
  const isCustomised = customisedParts(style, setup).length > 0;
  const columns = useHasTwoColumns() ? [PARTS.slice(0, 2), PARTS.slice(2)] : [PARTS];
  const isMuted = (part: Part): boolean => setup.parts[part].soundId !== null && isSilenced(part, practice, setup);

  return (
    <Screen>
      <Header title="Sounds" subtitle={isHearingDefault ? 'Hearing the default' : `${style.name} band`}>
        {!isPlaying && <Button label="Listen" icon="play" onPress={editor.listen} />}
      </Header>
      <ScrollBody clearance={DOCK.miniPlayerHeight}>
        <YStack>
          <GroupTitle>Line-ups</GroupTitle>
          <YStack marginHorizontal={-SPACE.lg}>
            <ChipRow gutter={SPACE.lg}>
              {LINE_UPS.map((lineUp) => (
                <Chip key={lineUp.name} label={lineUp.name} isOn={isLineUp(setup, lineUp)} onPress={() => editor.chooseLineUp(lineUp)} />
              ))}
            </ChipRow>
          </YStack>
          <XStack gap={SPACE.md} paddingTop={SPACE.sm}>
            {columns.map((parts) => (
              <YStack key={parts[0]} flex={1} gap={SPACE.sm}>
                {parts.map((part) => (
                  <PartCard
                    key={part}
                    part={part}
                    editor={editor}
                    isPending={isPending && editor.changedParts.includes(part)}
                    isMuted={isMuted(part)}
                    onOpenSounds={() => setOpenPart(part)}
                  />
                ))}
              </YStack>
            ))}
          </XStack>
        </YStack>
        <SettingsCard>
          <SwitchRow
            icon="swap-horizontal"
            label="Compare with the default"
            detail={isCustomised ? 'Your band is kept' : 'This is the default band'}
            isOn={isHearingDefault}
            onChange={editor.hearDefault}
          />
          <ActionRow
            icon="copy-outline"
            label={`Apply to all ${style.family} styles`}
            detail="They keep their own grooves"
            onPress={editor.applyToFamily}
          />
          <ActionRow icon="refresh" label={`Reset ${style.name}`} isDisabled={!isCustomised} onPress={editor.resetStyle} />
          <ActionRow
            icon="ribbon-outline"
            label="Credits"
            detail={`Instruments from ${BANK_CREDIT.name}`}
            endIcon="chevron-forward"
            onPress={() => router.push('/credits')}
          />
        </SettingsCard>
      </ScrollBody>
      <AuditionDock />
      {openPart && (
        <SoundSheet part={openPart} editor={editor} isUnheard={isPlaying && isMuted(openPart)} onClose={() => setOpenPart(null)} />
      )}
    </Screen>
  );
}
