import { findOrInstall } from './packages';
import { Problem } from './problem';
import { findProgram, isProgram } from './programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium(): string | undefined {
  const named = process.env.BURNOUT_CHROMIUM;
  if (named && !isProgram(named)) throw new Problem(`BURNOUT_CHROMIUM names no program: ${named}`);
  return named || (NAMES.map((name) => findProgram(name)).find(Boolean) ?? MAC_APPS.find(isProgram));
}

/** The system's own browser, for the tests and benchmarks. */
export const ensureChromium = () => findOrInstall('Chromium', findChromium);
