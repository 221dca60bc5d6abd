/** Keeps the page where it is and calls `onBack`, since the router obeys the browser's Back without asking the screen. */
export function interceptBrowserBack(onBack: () => void): () => void {
  function onNavigate(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation?.addEventListener('navigate', onNavigate);
  return () => window.navigation?.removeEventListener('navigate', onNavigate);
}
