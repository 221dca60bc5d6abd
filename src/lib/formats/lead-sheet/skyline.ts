interface Block {
  left: number;
  right: number;
  top: number;
}

/** Stacks blocks away from the staff, each as near to it as the earlier ones allow. */
export interface Skyline {
  /** How far from the staff the blocks over this stretch reach. */
  reach(x: number, width: number): number;
  /** Returns the block's distance from the staff. */
  add(x: number, width: number, height: number): number;
}

export function createSkyline(clearance: number): Skyline {
  const blocks: Block[] = [];
  const reach = (x: number, width: number) =>
    blocks.reduce((highest, { left, right, top }) => (left < x + width && x < right ? Math.max(highest, top) : highest), 0);
  return {
    reach,
    add(x, width, height) {
      const distance = reach(x, width) + clearance;
      blocks.push({ left: x, right: x + width, top: distance + height });
      return distance;
    },
  };
}
