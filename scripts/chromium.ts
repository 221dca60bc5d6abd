import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium')).find(existsSync);

/** The system's Chromium, kept from calling home. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
} satisfies LaunchOptions;
