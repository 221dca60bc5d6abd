import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { control, press } from './app';

/** Opens Import and pastes the text, which the screen then reads by itself. */
export async function pasteLink(page: Page, text: string): Promise<void> {
  await page.goto('/import');
  await control(page, 'Chart link or forum address', 'textbox').fill(text);
}

/** Imports every song of a link and ends in the Library. */
export async function importSongs(page: Page, linkText: string): Promise<void> {
  await pasteLink(page, linkText);
  await press(page, 'Import all');
  await expect(page).toHaveURL(/\/$/, { timeout: 30_000 });
}
