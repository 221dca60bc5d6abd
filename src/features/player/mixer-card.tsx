import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { SettingsCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { setPractice } from '@/features/practice/store';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { setPart, useBandSetup } from '@/features/style-prefs/store';
import { PARTS } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import type { Song } from '@/lib/music/song';

import { isSilenced } from './arrangement';
import { useSongSettings } from './use-song-settings';

export function MixerCard({ song }: { song: Song }): ReactElement {
  const { practice, style } = useSongSettings(song);
  const setup = useBandSetup(style.id);
  const { mutedParts, soloPart } = practice;

  function toggleMute(part: Part): void {
    const others = mutedParts.filter((muted) => muted !== part);
    if (mutedParts.includes(part)) setPractice(song.id, { mutedParts: others });
    else setPractice(song.id, { mutedParts: [...others, part], soloPart: soloPart === part ? null : soloPart });
  }

  return (
    <SettingsCard title="Mixer" note={`Volumes apply to every song in ${style.name}. Mute and solo are for this song only.`}>
      {PARTS.filter((part) => setup.parts[part].soundId).map((part) => {
        const name = PART_NAMES[part];
        const { volume } = setup.parts[part];
        const isSilent = isSilenced(part, practice, setup);
        return (
          <XStack key={part} alignItems="center" minHeight={48}>
            <YStack minWidth={56} aria-hidden>
              <Text tone={isSilent ? 'muted' : 'text'}>{name}</Text>
              <Text variant="detail" tone="muted" isTabular>{isSilent ? 'Silent' : volume}</Text>
            </YStack>
            <Slider label={`${name} volume`} value={volume} onChange={(wanted) => setPart(style.id, part, { volume: wanted })} />
            <XStack gap={SPACE.xs} paddingLeft={SPACE.xs}>
              <Chip label={`Mute ${part}`} text="M" isOn={mutedParts.includes(part)} onPress={() => toggleMute(part)} />
              <Chip
                label={`Solo ${part}`}
                text="S"
                isOn={soloPart === part}
                onPress={() => setPractice(song.id, { soloPart: soloPart === part ? null : part })}
              />
            </XStack>
          </XStack>
        );
      })}
    </SettingsCard>
  );
}
