import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { DEPENDENCIES, filesIn, inApp, inPackage, read } from './testing/project';

const inTarget = (file) => inApp('ios/BurnoutTracker', file);
const info = plist.parse(read(inTarget('Info.plist')));
const { objects } = xcode.project(inApp('ios/BurnoutTracker.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;
const all = (type) => Object.values(objects[type]).filter((each) => each.isa);
const settings = all('XCBuildConfiguration').map(({ buildSettings }) => buildSettings);

test('the project lists each of the target’s files, and builds those that it should', () => {
  const listed = all('PBXFileReference')
    .map(({ path }) => path)
    .filter((path) => path.startsWith('BurnoutTracker/'));
  expect(listed.sort()).toEqual(
    readdirSync(inTarget(''))
      .map((file) => `BurnoutTracker/${file}`)
      .sort(),
  );

  const built = (phase) =>
    all(phase)[0].files.map(
      ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].name,
    );
  expect(built('PBXSourcesBuildPhase')).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  expect(built('PBXResourcesBuildPhase')).toEqual([
    'LaunchScreen.storyboard',
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ]);
});

test('the host starts the component that the entry point registers', () => {
  const { name, displayName } = JSON.parse(read(inApp('app.json')));
  expect(read(inTarget('SceneDelegate.swift'))).toContain(`withModuleName: "${name}"`);
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(existsSync(inApp(/ENTRY_FILE=(.+)/.exec(read(inApp('ios/.xcode.env')))[1]))).toBe(true);
});

test('the deployment target is at least what each library asks for', () => {
  const ours = Number(/platform :ios, '(.+)'/.exec(read(inApp('ios/Podfile')))[1]);
  expect(settings.map((each) => Number(each.IPHONEOS_DEPLOYMENT_TARGET))).toEqual([ours, ours, ours, ours]);
  const podspecs = DEPENDENCIES.flatMap((name) =>
    readdirSync(inPackage(name))
      .filter((file) => file.endsWith('.podspec'))
      .map((file) => read(inPackage(name, file))),
  );
  const needed = [...podspecs.join().matchAll(/(?::ios(?:,| =>)|ios\.deployment_target +=) *["']([\d.]+)/g)];
  expect(Math.max(...needed.map(([, version]) => Number(version)))).toBe(ours);
});

test('HealthKit has its entitlement in both configurations, and each permission its reason', () => {
  const files = settings.flatMap((each) => each.CODE_SIGN_ENTITLEMENTS ?? []);
  expect(files.map((file) => plist.parse(read(inApp('ios', file))))).toEqual(
    Array(2).fill({ 'com.apple.developer.healthkit': true }),
  );
  const reasons = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && info[key].length > 20,
  );
  expect(reasons).toEqual(
    ['FaceID', 'HealthShare', 'HealthUpdate', 'LocalNetwork', 'PhotoLibrary'].map(
      (name) => `NS${name}UsageDescription`,
    ),
  );
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the icon and the launch screen have their pictures', () => {
  const catalogue = filesIn(inTarget('Images.xcassets')).filter((file) => file.endsWith('Contents.json'));
  const pictures = catalogue.flatMap((file) =>
    (JSON.parse(read(file)).images ?? []).map(({ filename }) => join(dirname(file), filename)),
  );
  expect(pictures.map(existsSync)).toEqual([true, true]);

  // The App Store takes 1,024 pixels square and no alpha channel, which is PNG colour type 2.
  const icon = readFileSync(inTarget('Images.xcassets/AppIcon.appiconset/icon.png'));
  expect([icon.readUInt32BE(16), icon.readUInt32BE(20), icon[25]]).toEqual([1024, 1024, 2]);
  expect(XMLValidator.validate(read(inTarget('LaunchScreen.storyboard')))).toBe(true);
});
