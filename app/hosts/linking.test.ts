import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import {
  DEPENDENCIES,
  filesIn,
  inApp,
  inPackage,
  read,
  reactNative,
  run,
  scratchFolder,
} from './testing/project';

jest.setTimeout(180_000);
const scratch = scratchFolder();

test('every native module is autolinked on each platform that it has code for', async () => {
  const { dependencies, project } = JSON.parse(await reactNative('config'));
  const linked = (platform) =>
    Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
  const holding = (test) => DEPENDENCIES.filter((name) => name !== 'react-native' && test(name));

  // A module in C++ alone has no Gradle script.
  const android = holding((name) =>
    ['build.gradle', 'CMakeLists.txt'].some((file) => existsSync(inPackage(name, 'android', file))),
  );
  const ios = holding((name) => readdirSync(inPackage(name)).some((file) => file.endsWith('.podspec')));
  expect(android).toContain('react-native-health-connect');
  expect(ios).toContain('@kingstinct/react-native-healthkit');
  expect(linked('android').sort()).toEqual(android.sort());
  expect(linked('ios').sort()).toEqual(ios.sort());
  expect(project.android).toMatchObject({ packageName: 'app.burnouttracker', mainActivity: '.MainActivity' });
  expect(project.ios.xcodeProject.name).toMatch(/^BurnoutTracker\./);
});

test('codegen runs for both platforms, and our own module implements the class that it makes', async () => {
  const script = inPackage('react-native', 'scripts/generate-codegen-artifacts.js');
  await run(process.execPath, script, '--path', inApp(), '--targetPlatform', 'all', '--outputPath', scratch);
  const made = (name) => read(filesIn(scratch).find((file) => basename(file) === name));

  const declared = [...made('NativeAppLockAndroidSpec.java').matchAll(/abstract \w+ (\w+)\((.*)\);/g)];
  const inKotlin = (parameters) =>
    parameters.replace(
      /(\w)(\w+) (\w+)/g,
      (_, first, rest, name) => `${name}: ${first.toUpperCase()}${rest}`,
    );
  const module = read(inApp('android/app/src/main/java/app/burnouttracker/AppLockModule.kt'));
  expect(declared).toHaveLength(3);
  for (const [, name, parameters] of declared)
    expect(module).toContain(`override fun ${name}(${inKotlin(parameters)})`);
});
