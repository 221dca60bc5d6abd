export interface Tally {
  added: number;
  updated: number;
}

export interface Merge<Item> extends Tally {
  /** The incoming records that win, by id. */
  winners: Map<string, Item>;
  /** The local records in their order, the winners in their places, and new ones after them. */
  merged: Item[];
}

export function idOf({ id }: { id: string }): string {
  return id;
}

/** For the same id the newer `updatedAt` wins; on a tie the local copy stays. */
export function mergeRecords<Item extends { updatedAt: number }>(
  local: readonly Item[],
  incoming: readonly Item[],
  keyOf: (item: Item) => string,
): Merge<Item> {
  const byId = new Map(local.map((item) => [keyOf(item), item]));
  const localCount = byId.size;
  const winners = new Map<string, Item>();
  for (const item of incoming) {
    const id = keyOf(item);
    if (item.updatedAt <= (byId.get(id)?.updatedAt ?? -Infinity)) continue;
    byId.set(id, item);
    winners.set(id, item);
  }
  const added = byId.size - localCount;
  return { added, updated: winners.size - added, winners, merged: [...byId.values()] };
}
