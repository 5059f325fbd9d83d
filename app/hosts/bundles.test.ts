import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inPackage, reactNative, read, run, scratchFolder } from './testing/project';

jest.setTimeout(600_000);
const scratch = scratchFolder();

const HERMESC = inPackage(
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const BYTECODE_MAGIC = 'c61fbc03c103191f';

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMESC = process.platform === 'darwin' || process.arch === 'x64';

describe.each([
  ['android', 'react-native-health-connect', '@kingstinct'],
  ['ios', '@kingstinct', 'react-native-health-connect'],
])('the %s bundle', (platform, own, other) => {
  const bundle = join(scratch, `${platform}.js`);
  // Metro keeps each transformed file in the system's temporary folder, so only a first run is slow.
  beforeAll(() =>
    reactNative(
      ...[
        'bundle',
        '--platform',
        platform,
        '--entry-file',
        'index.ts',
        '--dev',
        'false',
        '--minify',
        'false',
      ],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ),
  );

  test('holds only its own platform’s code', () => {
    const sources = JSON.parse(read(`${bundle}.map`)).sections.flatMap(({ map }) => map.sources);
    const matching = (part) => sources.filter((source) => source.includes(part));
    expect(matching(own)).not.toEqual([]);
    expect([other, 'react-native-web/', 'react-dom/', '/testing/', 'index.web.'].flatMap(matching)).toEqual(
      [],
    );
  });

  if (HAS_HERMESC) {
    test('compiles to Hermes bytecode', async () => {
      await run(HERMESC, '-emit-binary', '-w', '-O0', '-out', `${bundle}.hbc`, bundle);
      expect(readFileSync(`${bundle}.hbc`).subarray(0, 8).toString('hex')).toBe(BYTECODE_MAGIC);
    });
  }
});
