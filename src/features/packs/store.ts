import * as v from 'valibot';

import { includedStyleFor, styleOf } from '@/lib/band/styles';
import type { Style } from '@/lib/band/styles';
import { billing } from '@/lib/device/billing';
import { OFFLINE_MESSAGE, isOnline } from '@/lib/device/network';
import { messageOf } from '@/lib/state/errors';
import { createRecordStore } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';

const ownedPackSchema = v.object({ id: v.string(), purchaseRef: v.nullable(v.string()), updatedAt: v.number() });
type OwnedPack = v.InferOutput<typeof ownedPackSchema>;

/** The packs that are owned. Backups leave them out, so that a restore never grants a purchase. */
export const packRecords = createRecordStore<OwnedPack[]>({
  key: 'packs',
  label: 'purchases',
  schema: v.array(ownedPackSchema),
  empty: [],
});

export interface PlayableStyle {
  style: Style;
  /** The style that was asked for, where it is not owned. */
  lockedStyle: Style | null;
}

function playableWith(owned: OwnedPack[], styleId: string): PlayableStyle {
  const style = styleOf(styleId);
  const isLocked = style.packId !== null && !owned.some(({ id }) => id === style.packId);
  return isLocked ? { style: includedStyleFor(style), lockedStyle: style } : { style, lockedStyle: null };
}

export function playableStyle(styleId: string): PlayableStyle {
  return playableWith(packRecords.get(), styleId);
}

export function usePlayableStyle(styleId: string): PlayableStyle {
  return playableWith(useStore(packRecords), styleId);
}

export async function checkOnline(): Promise<void> {
  if (!(await isOnline())) throw new Error(OFFLINE_MESSAGE);
}

async function whileOnline<T>(request: () => Promise<T>): Promise<T> {
  await checkOnline();
  return request().catch((error: unknown) => {
    throw messageOf(error) === 'offline' ? new Error(OFFLINE_MESSAGE) : error;
  });
}

function own(packIds: string[], purchaseRef: string | null): Promise<void> {
  return packRecords.save((owned) => [
    ...owned,
    ...packIds.filter((id) => !owned.some((pack) => pack.id === id)).map((id) => ({ id, purchaseRef, updatedAt: Date.now() })),
  ]);
}

export async function buyPack(packId: string): Promise<'bought' | 'cancelled'> {
  try {
    await own([packId], await whileOnline(() => billing.buy(packId)));
    return 'bought';
  } catch (error) {
    if (messageOf(error) === 'cancelled') return 'cancelled';
    throw error;
  }
}

/** Resolves with what to tell the user; rejects with "You are offline". */
export async function restorePurchases(): Promise<string> {
  await own(await whileOnline(billing.restore), null);
  const count = packRecords.get().length;
  return count === 0 ? 'No purchases to restore' : `${count} ${count === 1 ? 'pack is' : 'packs are'} unlocked`;
}

export function useOwnedPackIds(): string[] {
  return useStore(packRecords).map(({ id }) => id);
}
