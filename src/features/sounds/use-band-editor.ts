import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { arrangementOf } from '@/features/player/arrangement';
import { playerActions, setSetupOverride, transport } from '@/features/player/store';
import { getBandSetup, saveBandSetups, setBandSetups, useBandSetup } from '@/features/style-prefs/store';
import { PART_NAMES } from '@/features/style-prefs/part-names';
import { defaultSetup, differingParts, withPart } from '@/features/style-prefs/style-pref';
import type { BandSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';
import { STYLES } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';
import { useStore } from '@/lib/state/store';

import { isLineUp, LINE_UPS, withLineUp } from './line-ups';
import type { LineUp } from './line-ups';

/** A slider is heard once it comes to rest, so that the two bars do not restart at every step. */
const SLIDER_REST_MS = 350;

export interface BandEditor {
  style: Style;
  setup: BandSetup;
  /** The band is playing this style, so changes are heard in it. */
  isPlaying: boolean;
  isHearingDefault: boolean;
  /** The parts that the latest edit touched. */
  changedParts: Part[];
  listen: () => void;
  hearDefault: (isOn: boolean) => void;
  /** For a tap: heard at once. */
  choose: (setup: BandSetup) => void;
  chooseLineUp: (lineUp: LineUp) => void;
  /** For a slider. */
  slide: (setup: BandSetup) => void;
  resetPart: (part: Part) => void;
  resetStyle: () => void;
  applyToFamily: () => void;
}

function isInPlayer(style: Style): boolean {
  const songId = transport.get()?.songId;
  return songId !== undefined && arrangementOf(songId).style === style;
}

/** Edits a style's band, and lets every change be heard in the song. */
export function useBandEditor(style: Style, songId: string | null): BandEditor {
  const setup = useBandSetup(style.id);
  const usual = defaultSetup(style);
  const isPlaying = useStore(transport, (now) => now?.status === 'playing' && isInPlayer(style));
  const [isHearingDefault, setIsHearingDefault] = useState(false);
  const [changedParts, setChangedParts] = useState<Part[]>([]);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The screen stays mounted under one that it opens, where the musician's own band must be the one that plays.
  useFocusEffect(useCallback(() => () => {
    clearTimeout(restTimer.current);
    setIsHearingDefault(false);
    setSetupOverride(null);
  }, []));

  function compare(isOn: boolean, next = setup): BandSetup | null {
    const override = isOn ? usual : null;
    clearTimeout(restTimer.current);
    setChangedParts(differingParts(override ?? next, isHearingDefault ? usual : setup));
    setIsHearingDefault(isOn);
    setSetupOverride(isInPlayer(style) ? override : null);
    return override;
  }

  const hearDefault = (isOn: boolean): void => playerActions.audition(style.id, songId, compare(isOn));

  function choose(next: BandSetup): void {
    saveBandSetups({ [style.id]: next });
    playerActions.audition(style.id, songId, compare(false, next));
  }

  function offerUndo(message: string, styles: readonly Style[] = [style]): void {
    const before = Object.fromEntries(styles.map(({ id }) => [id, getBandSetup(id)]));
    showToast(message, { label: 'Undo', run: () => saveBandSetups(before) });
  }

  return {
    style,
    setup,
    isPlaying,
    isHearingDefault,
    changedParts,
    hearDefault,
    choose,
    listen: () => hearDefault(isHearingDefault),
    chooseLineUp(lineUp) {
      const isReadyMade = [...LINE_UPS, { sounds: style.defaultSounds }].some((ready) => isLineUp(setup, ready));
      if (!isReadyMade) offerUndo(`${lineUp.name} replaced your sounds`);
      choose(withLineUp(setup, lineUp));
    },
    slide(next) {
      setBandSetups({ [style.id]: next });
      compare(false, next);
      restTimer.current = setTimeout(() => playerActions.audition(style.id, songId), SLIDER_REST_MS);
    },
    resetPart(part) {
      offerUndo(`${PART_NAMES[part]} back to the default`);
      choose({ ...withPart(setup, part, usual.parts[part]), drumLevels: (part === 'drums' ? usual : setup).drumLevels });
    },
    resetStyle() {
      offerUndo(`${style.name} is back to its default band`);
      choose(usual);
    },
    applyToFamily() {
      const others = STYLES.filter(({ id, family }) => family === style.family && id !== style.id);
      offerUndo(`All ${style.family} styles now use this band`, others);
      compare(false);
      saveBandSetups(Object.fromEntries(others.map(({ id }) => [id, setup])));
    },
  };
}
