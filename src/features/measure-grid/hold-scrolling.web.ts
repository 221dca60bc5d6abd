/** A browser scrolls under a moving finger, and cancels any gesture, unless each move is refused. */
export function holdScrollingWhile(isHeld: () => boolean): () => void {
  const refuse = (event: Event) => void (isHeld() && event.preventDefault());
  // Moves go to the element first touched even once it has left the page, where they no longer reach the document.
  const watch = ({ target }: TouchEvent) => target?.addEventListener('touchmove', refuse, { passive: false });
  document.addEventListener('touchstart', watch, { passive: false });
  return () => document.removeEventListener('touchstart', watch);
}
