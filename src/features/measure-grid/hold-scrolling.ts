/** Returns what undoes it. On a phone an active gesture already keeps the scroll view still. */
export function holdScrollingWhile(_isHeld: () => boolean): () => void {
  return () => {};
}
