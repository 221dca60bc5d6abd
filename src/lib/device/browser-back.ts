/** A phone's own Back goes through the navigator, which already lets a screen object. */
export function interceptBrowserBack(_onBack: () => void): () => void {
  return () => {};
}
