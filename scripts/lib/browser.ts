import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { findOnPath, SetupError } from './programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function browserOptions(): LaunchOptions {
  const executablePath =
    NAMES.map(findOnPath).find(Boolean) ?? chromium.executablePath();
  if (!existsSync(executablePath)) {
    throw new SetupError(
      'The browser tests need Chromium: install it, or run `npx playwright install chromium`.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
