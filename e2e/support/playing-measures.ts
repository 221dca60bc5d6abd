import type { Page } from '@playwright/test';

interface Highlight {
  /** From 1. */
  measure: number;
  /** On the page's `performance.now()` clock. */
  atMs: number;
}

type WatchedPage = typeof globalThis & { highlights: Highlight[] };

/** Notes each measure that lights up from now on, at the frame that draws it. Returns a reader of the list. */
export async function watchHighlights(page: Page): Promise<() => Promise<Highlight[]>> {
  await page.evaluate(() => {
    const highlights: Highlight[] = ((globalThis as WatchedPage).highlights = []);
    function look(): void {
      const label = document.querySelector('[data-testid="playing-measure"]')?.parentElement?.ariaLabel ?? '';
      const measure = parseInt(label.replace('Measure ', ''), 10);
      if (measure && measure !== highlights.at(-1)?.measure) highlights.push({ measure, atMs: performance.now() });
      requestAnimationFrame(look);
    }
    look();
  });
  return () => page.evaluate(() => (globalThis as WatchedPage).highlights);
}
