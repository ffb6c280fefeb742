import { canInstallDebian, installDebian, onPath } from './programs.mjs';
import { run } from './shell.mjs';

/** Undefined leaves the choice to Playwright, which then uses its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']);

export function installChromium() {
  if (findChromium()) return;
  if (canInstallDebian()) installDebian(['chromium', 'fonts-dejavu-core']);
  else run('playwright', ['install', 'chromium'], { quiet: true });
}
