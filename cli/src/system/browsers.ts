import { findOrInstall } from './packages';
import { findProgram, isProgram } from './programs';

const MAC_FIREFOX = '/Applications/Firefox.app/Contents/MacOS/firefox';

export const ensureFirefox = () =>
  findOrInstall(
    'Firefox',
    () => findProgram('firefox-esr') ?? findProgram('firefox') ?? [MAC_FIREFOX].find(isProgram),
  );

/** Safari's engine is packaged for Linux alone. */
export const HAS_WEBKIT = process.platform === 'linux';

/** WebKitGTK's driver. Its browser has no headless mode, so it also needs a virtual display. */
export const ensureWebKit = () =>
  findOrInstall(
    'WebKitGTK',
    () => findProgram('xvfb-run') && findProgram('xauth') && findProgram('WebKitWebDriver'),
  );
