import * as v from 'valibot';

import type { BandSetup, PartSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';
import { styleOf } from '@/lib/band/styles';
import { createRecordStore, writeFailure } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';

import { prefFrom, setupFrom, stylePrefSchema, withPart } from './style-pref';
import type { StylePref } from './style-pref';

export const stylePrefRecords = createRecordStore<StylePref[]>({
  key: 'style-prefs',
  label: 'sound choices',
  schema: v.array(stylePrefSchema),
  empty: [],
});

const setups = new WeakMap<object, BandSetup>();

/** The same object until the style's preference changes. */
export function getBandSetup(styleId: string): BandSetup {
  const style = styleOf(styleId);
  const pref = stylePrefRecords.get().find((record) => record.styleId === style.id);
  const setup = setups.get(pref ?? style) ?? setupFrom(style, pref);
  setups.set(pref ?? style, setup);
  return setup;
}

export function useBandSetup(styleId: string): BandSetup {
  return useStore(stylePrefRecords, () => getBandSetup(styleId));
}

/** A reset style keeps an empty record, so that restoring an older backup does not undo the reset. */
export function setBandSetups(byStyleId: Record<string, BandSetup>): void {
  const changed = Object.entries(byStyleId).map(([styleId, setup]) => prefFrom(styleOf(styleId), setup, Date.now()));
  stylePrefRecords.adjust((prefs) => [
    ...prefs.filter((pref) => !changed.some(({ styleId }) => styleId === pref.styleId)),
    ...changed,
  ]);
}

/** For a tap: written at once, so that closing the app straight after it loses nothing. */
export function saveBandSetups(byStyleId: Record<string, BandSetup>): void {
  setBandSetups(byStyleId);
  stylePrefRecords.save((prefs) => prefs).catch(writeFailure.set);
}

export function setPart(styleId: string, part: Part, patch: Partial<PartSetup>): void {
  setBandSetups({ [styleId]: withPart(getBandSetup(styleId), part, patch) });
}
