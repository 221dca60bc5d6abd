import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { arrangementOf } from '@/features/player/arrangement';
import { playerActions, setSetupOverride, transport } from '@/features/player/store';
import { getBandSetup, saveBandSetups, setBandSetups, useBandSetup } from '@/features/style-prefs/store';
import { defaultSetup, differingParts, withPart } from '@/features/style-prefs/style-pref';
import type { BandSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';
import { STYLES } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';

/** A slider is heard once it comes to rest, so that the two bars do not restart at every step. */
const SLIDER_REST_MS = 350;

export interface BandEditor {
  style: Style;
  setup: BandSetup;
  isHearingDefault: boolean;
  /** The parts that the latest edit touched. */
  changedParts: Part[];
  listen: () => void;
  hearDefault: (isOn: boolean) => void;
  /** For a tap: heard at once. */
  choose: (setup: BandSetup) => void;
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

function setWithUndo(styles: readonly Style[], setup: BandSetup, message: string): void {
  const before = Object.fromEntries(styles.map(({ id }) => [id, getBandSetup(id)]));
  saveBandSetups(Object.fromEntries(styles.map(({ id }) => [id, setup])));
  showToast(message, { label: 'Undo', run: () => saveBandSetups(before) });
}

/** Edits a style's band, and lets every change be heard in the song. */
export function useBandEditor(style: Style, songId: string | null): BandEditor {
  const setup = useBandSetup(style.id);
  const [isHearingDefault, setIsHearingDefault] = useState(false);
  const [changedParts, setChangedParts] = useState<Part[]>([]);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => {
    clearTimeout(restTimer.current);
    setSetupOverride(null);
  }, []);

  function compare(isOn: boolean): BandSetup | null {
    const override = isOn ? defaultSetup(style) : null;
    clearTimeout(restTimer.current);
    setIsHearingDefault(isOn);
    setSetupOverride(isInPlayer(style) ? override : null);
    return override;
  }

  const hearDefault = (isOn: boolean): void => playerActions.audition(style.id, songId, compare(isOn));

  function choose(next: BandSetup): void {
    setChangedParts(differingParts(next, setup));
    saveBandSetups({ [style.id]: next });
    hearDefault(false);
  }

  return {
    style,
    setup,
    isHearingDefault,
    changedParts,
    hearDefault,
    choose,
    listen: () => hearDefault(isHearingDefault),
    slide(next) {
      setChangedParts(differingParts(next, setup));
      setBandSetups({ [style.id]: next });
      compare(false);
      restTimer.current = setTimeout(() => hearDefault(false), SLIDER_REST_MS);
    },
    resetPart(part) {
      const usual = defaultSetup(style);
      choose({ ...withPart(setup, part, usual.parts[part]), drumLevels: (part === 'drums' ? usual : setup).drumLevels });
    },
    resetStyle() {
      compare(false);
      setWithUndo([style], defaultSetup(style), `${style.name} is back to its default band`);
    },
    applyToFamily() {
      const family = STYLES.filter((other) => other.family === style.family);
      setWithUndo(family, setup, `All ${style.family} styles now use this band`);
    },
  };
}
