import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function getChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  // The preview's map needs WebGL, which a machine without a GPU provides only in software.
  return { executablePath: getChromiumPath(), args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none'] };
}
