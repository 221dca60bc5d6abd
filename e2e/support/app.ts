import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

/** Tests that paste a forum address answer for it themselves. */
export const FORUM_ORIGIN = 'https://forum.example';

/** Every test also fails on an uncaught error, an unhandled rejection, or a request for anything but the app's own files. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('websocket', (socket) => faults.push(`Opened ${socket.url()}`));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      const isExpected = protocol === 'data:' || origin === baseURL || origin === FORUM_ORIGIN;
      if (!isExpected || request.postData() !== null) faults.push(`${request.method()} ${request.url()}`);
    });
    await provide(page);
    expect(faults).toEqual([]);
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
