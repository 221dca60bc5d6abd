import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { press } from './app';

/** The names in one of the app's folders. */
export function filesIn(page: Page, folder: string): Promise<string[]> {
  return page.evaluate(async (name) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
    return Array.fromAsync((directory as unknown as { keys: () => AsyncIterable<string> }).keys());
  }, folder);
}

export async function download(page: Page, button: string): Promise<{ name: string; bytes: Buffer }> {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
