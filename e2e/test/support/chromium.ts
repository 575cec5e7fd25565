import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

export function launchChromium(): Promise<Browser> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
    .find(existsSync);
  const found = process.env.CHROMIUM_PATH ?? onPath;
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH');
  return chromium.launch({ executablePath: found });
}
