import { existsSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DEPENDENCIES, filesIn, inApp, inPackage, read } from './testing/project';

// No compiler runs here, so these hold each library's source against the versions that we build with.

const LIBRARIES = DEPENDENCIES.filter((name) => name !== 'react-native');
const WITH_GRADLE = LIBRARIES.filter((name) => existsSync(inPackage(name, 'android/build.gradle')));
const ours = (name) => new RegExp(`${name} = "?([\\d.]+)`).exec(read(inApp('android/build.gradle')))[1];
const sourceIn = (folder, type) =>
  filesIn(folder).filter((file) => type.test(file) && statSync(file).isFile());
const found = (files, pattern) =>
  files.flatMap((file) => [...read(file).matchAll(pattern)].map(([, text]) => text));
const scriptsOf = (name) => sourceIn(inPackage(name, 'android'), /android\/[\w-]+\.(gradle|properties)$/);

test('the host builds with the versions that React Native was built with', () => {
  const catalogue = read(inPackage('react-native', 'gradle/libs.versions.toml'));
  const theirs = (name) => new RegExp(`^${name} = "(.+)"`, 'm').exec(catalogue)[1];
  expect(['compileSdkVersion', 'buildToolsVersion', 'ndkVersion', 'kotlinVersion'].map(ours)).toEqual(
    ['compileSdk', 'buildTools', 'ndkVersion', 'kotlin'].map(theirs),
  );
});

test.each(WITH_GRADLE)('%s fits our SDK, Kotlin and Gradle', (name) => {
  const scripts = scriptsOf(name);
  const gradle = [inPackage(name, 'android/build.gradle')];
  // Android's plugin refuses a library that compiles against an older SDK than one of its own dependencies.
  expect(found(gradle, /^\s*compileSdk(?:Version)?[ =]+(\d+)/gm)).toEqual([]);
  const oldest = found(scripts, /minSdk(?:Version)?['",:= ]+(\d+)/g).map(Number);
  expect(Math.max(0, ...oldest)).toBeLessThanOrEqual(Number(ours('minSdkVersion')));
  // Gradle 9 and Android's plugin 9 removed these.
  expect(found(gradle, /(jcenter\(\)|proguard-android\.txt|libraryVariants)/g)).toEqual([]);

  // Each KSP runs with one series of Kotlin.
  const [series] = /\d+\.\d+/.exec(ours('kotlinVersion'));
  const usesKsp = found(gradle, /(devtools\.ksp)/g).length > 0;
  if (usesKsp) expect(found(scripts, /"(\d+\.\d+)": "[\d.]+"/g)).toContain(series);
});

test('every React Native class that our code or a library imports exists in this release', () => {
  const JVM = /\.(kt|java)$/;
  const declared = new Set(
    sourceIn(inPackage('react-native', 'ReactAndroid/src/main/java'), JVM).flatMap((file) => {
      const [home] = found([file], /^package ([\w.]+)/gm);
      return found([file], /\b(?:enum class|class|interface|object|enum) (\w+)/g).map(
        (name) => `${home}.${name}`,
      );
    }),
  );
  const folders = [inApp('android/app'), ...WITH_GRADLE.map((name) => inPackage(name, 'android'))];
  const compiled = folders.flatMap((folder) =>
    ['main', 'newarch', 'fabric'].flatMap((set) => sourceIn(join(folder, 'src', set), JVM)),
  );
  const imported = new Set(found(compiled, /^import (?:static )?(com\.facebook\.react\.[a-z.]*[A-Z]\w+)/gm));
  const generated = /\.(viewmanagers\.\w+|PackageList|ReactNativeApplicationEntryPoint)$/;
  expect(imported.size).toBeGreaterThan(50);
  expect([...imported].filter((name) => !declared.has(name) && !generated.test(name))).toEqual([]);
});

test('every Nitro header that a library’s generated code includes exists in our Nitro', () => {
  const headers = new Set(filesIn(inPackage('react-native-nitro-modules')).map((file) => basename(file)));
  const generated = LIBRARIES.flatMap((name) => sourceIn(inPackage(name, 'nitrogen'), /\.[ch]pp$/));
  const included = new Set(found(generated, /#include <NitroModules\/(.+)>/g));
  expect(included.size).toBeGreaterThan(0);
  expect([...included].filter((header) => !headers.has(header))).toEqual([]);
});
