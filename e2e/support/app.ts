import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

/** Every test also fails on an uncaught error or unhandled rejection in the app. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

type Role = Parameters<Page['getByRole']>[0];

/** The control on top: screens lower in the stack stay in the page, hidden. */
export function control(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function press(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  return control(page, name, role).click();
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}
