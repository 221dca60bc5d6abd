import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Header, Screen } from '@/components/ui/screen';
import { DOCK, SPACE } from '@/constants/metrics';
import { PackCard } from '@/features/packs/pack-card';
import { useOwnedPackIds, usePlayableStyle } from '@/features/packs/store';
import { playerActions, transport } from '@/features/player/store';
import { setPractice, usePractice } from '@/features/practice/store';
import { STYLES, STYLE_FAMILIES, STYLE_PACKS } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';
import type { Song } from '@/lib/music/song';

import { AuditionDock } from './audition-dock';
import { OptionList } from './option-list';
import { StyleOption } from './style-option';

export function StylesScreen({ song }: { song: Song }): ReactElement {
  const { style: current } = usePlayableStyle(usePractice(song.id).styleId ?? song.styleId);
  const [family, setFamily] = useState(current.family);
  const { bottom } = useSafeAreaInsets();
  const ownedPackIds = useOwnedPackIds();
  const inFamily = STYLES.filter((style) => style.family === family);
  const isLocked = (packId: string | null): boolean => packId !== null && !ownedPackIds.includes(packId);
  const lockedPacks = STYLE_PACKS.filter(({ id }) => isLocked(id) && inFamily.some((style) => style.packId === id));

  function choose(style: Style): void {
    setPractice(song.id, { styleId: style.id === song.styleId ? null : style.id });
    const now = transport.get();
    if (now?.songId !== song.id || now.status !== 'playing') playerActions.audition(style.id, song.id);
  }

  const options = inFamily.filter((style) => !isLocked(style.packId)).map((style) => ({
    key: style.id,
    content: <StyleOption style={style} songId={song.id} isOn={style === current} onChoose={() => choose(style)} />,
  }));
  const offers = lockedPacks.map((pack) => ({ key: `pack ${pack.id}`, content: <PackCard pack={pack} />, isWide: true }));

  return (
    <Screen>
      <Header title="Style" subtitle={`${current.name} · ${song.title}`}>
        <Button
          label="Sounds"
          icon="options-outline"
          onPress={() => router.push({ pathname: '/sounds', params: { styleId: current.id, songId: song.id } })}
        />
      </Header>
      <ChipRow gutter={SPACE.lg}>
        {STYLE_FAMILIES.map((name) => (
          <Chip key={name} label={name} isOn={name === family} onPress={() => setFamily(name)} />
        ))}
      </ChipRow>
      <OptionList
        key={family}
        items={[...options, ...offers]}
        currentKey={current.id}
        clearance={bottom + DOCK.miniPlayerHeight + SPACE.xl}
      />
      <AuditionDock />
    </Screen>
  );
}
