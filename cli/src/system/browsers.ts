import { findOrInstall } from './packages';
import { Problem } from './problem';
import { findProgram, isProgram } from './programs';

/** The headless shell is the same engine without the browser's own windows, which cost more than a test does. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MAC_CHROMIUMS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium(): string | undefined {
  const named = process.env.BURNOUT_CHROMIUM;
  if (named && !isProgram(named)) throw new Problem(`BURNOUT_CHROMIUM names no program: ${named}`);
  return (
    named || (CHROMIUM_NAMES.map((name) => findProgram(name)).find(Boolean) ?? MAC_CHROMIUMS.find(isProgram))
  );
}

/** Chromium calls its maker's hosts even when told not to, so no name but loopback's resolves. */
export const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** The system's own browser, for the tests and benchmarks. */
export const ensureChromium = () => findOrInstall('Chromium', findChromium);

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
