import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { ConfigurationError } from '@avdar/database';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Options that make Playwright start the system's Chromium. */
export function getChromiumLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new ConfigurationError(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  };
}
