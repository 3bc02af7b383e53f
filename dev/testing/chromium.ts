import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { ConfigurationError } from '@avdar/database';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Options that make Playwright start the system's Chromium. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(candidate =>
    existsSync(candidate),
  );
  if (!executablePath) {
    throw new ConfigurationError(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
