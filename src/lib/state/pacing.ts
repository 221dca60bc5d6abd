const SLICE_MS = 40;

/** Long work awaits the result between its steps, which lets the screen draw whenever it has been held too long. */
export function createPacer(): () => Promise<void> {
  let resumedAt = Date.now();
  return async () => {
    if (Date.now() - resumedAt < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAt = Date.now();
  };
}
