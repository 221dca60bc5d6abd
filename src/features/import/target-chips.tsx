import { useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { GroupTitle } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { NameSheet } from '@/components/ui/name-sheet';
import { MAX_PLAYLIST_NAME_LENGTH, usePlaylists } from '@/features/playlists/store';

import type { PlaylistTarget } from './import-songs';

interface TargetChipsProps {
  /** The link's own playlist name, or empty. */
  offeredName: string;
  target: PlaylistTarget;
  onChange: (target: PlaylistTarget) => void;
}

export function TargetChips({ offeredName, target, onChange }: TargetChipsProps): ReactElement {
  const playlists = usePlaylists();
  const [isNaming, setIsNaming] = useState(false);
  const [firstId] = useState(target && 'id' in target ? target.id : undefined);
  const chosenId = target && 'id' in target ? target.id : undefined;
  const chosenName = target && 'newName' in target ? target.newName : undefined;
  const offered = offeredName.slice(0, MAX_PLAYLIST_NAME_LENGTH).trim();
  const isOfferNew = offered !== '' && !playlists.some(({ name }) => name === offered);
  const newNames = [...new Set([isOfferNew ? offered : undefined, chosenName])].filter((name) => name !== undefined);
  const rank = ({ id, name }: (typeof playlists)[number]): number => (id === firstId ? 0 : name === offered ? 1 : 2);

  return (
    <YStack>
      <GroupTitle>Add to a playlist</GroupTitle>
      <ChipRow>
        <Chip role="radio" label="No playlist" text="None" isOn={target === null} onPress={() => onChange(null)} />
        {newNames.map((name) => (
          <Chip key={name} role="radio" label={name} icon="add" isOn={name === chosenName} onPress={() => onChange({ newName: name })} />
        ))}
        {[...playlists].sort((one, other) => rank(one) - rank(other)).map(({ id, name }) => (
          <Chip key={id} role="radio" label={name} isOn={id === chosenId} onPress={() => onChange({ id })} />
        ))}
        <Chip label="New playlist" text="New playlist…" onPress={() => setIsNaming(true)} />
      </ChipRow>
      {isNaming && (
        <NameSheet
          title="New playlist"
          maxLength={MAX_PLAYLIST_NAME_LENGTH}
          onSave={async (newName) => onChange({ newName })}
          onClose={() => setIsNaming(false)}
        />
      )}
    </YStack>
  );
}
