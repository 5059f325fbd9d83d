import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { DEPENDENCIES, filesIn, inApp, inPackage, read } from './testing/project';

const MAIN = inApp('android/app/src/main');
const xmlFiles = filesIn(MAIN).filter((file) => file.endsWith('.xml'));
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'activity', 'exclude'].includes(name),
});
const parse = (file) => parser.parse(read(file));
const { manifest } = parse(join(MAIN, 'AndroidManifest.xml'));
const kotlin = (name) => read(join(MAIN, `java/app/burnouttracker/${name}.kt`));

test('every XML file is well formed, and every resource that is named exists', () => {
  expect(xmlFiles.filter((file) => XMLValidator.validate(read(file)) !== true)).toEqual([]);
  const text = xmlFiles.map(read).join();
  const defined = [
    ...xmlFiles.map((file) => `${basename(dirname(file)).split('-')[0]}/${basename(file, '.xml')}`),
    ...[...text.matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`),
  ];
  const [, reminderIcon] = /smallIcon: '(\w+)'/.exec(read(inApp('src/platform/notifications/index.ts')));
  const named = [...text.matchAll(/@(\w+\/\w+)/g)].map(([, name]) => name);
  expect(defined).toEqual(expect.arrayContaining([...named, `drawable/${reminderIcon}`]));
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])('every path in %s resolves', (file) => {
  const paths = [...read(inApp(file)).matchAll(/"(\.\.[^"]*)"/g)].map(([, path]) => path);
  expect(paths.length).toBeGreaterThan(3);
  expect(paths.filter((path) => !existsSync(inApp(dirname(file), path)))).toEqual([]);
});

test('with those that libraries add, the app asks only for permissions that it uses', () => {
  const libraries = DEPENDENCIES.map((name) =>
    inPackage(name, 'android/src/main/AndroidManifest.xml'),
  ).filter(existsSync);
  const all = [manifest, ...libraries.map((file) => parse(file).manifest)].flatMap(
    (each) => each['uses-permission'] ?? [],
  );
  const removed = all.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const asked = all
    .filter(({ name }) => !removed.includes(name))
    .map(({ name }) => name.replace('android.permission.', ''));
  expect([...new Set(asked)].sort()).toEqual([
    'ACCESS_LOCAL_NETWORK',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'health.READ_EXERCISE',
    'health.READ_HEART_RATE_VARIABILITY',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
});

test('Health Connect has both ways to the privacy page', () => {
  expect(manifest.application.activity.find(({ name }) => name === '.PrivacyActivity')).toMatchObject({
    exported: 'true',
    'intent-filter': { action: { name: 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } },
  });
  expect(manifest.application['activity-alias']).toMatchObject({
    exported: 'true',
    targetActivity: '.PrivacyActivity',
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    'intent-filter': {
      action: { name: 'android.intent.action.VIEW_PERMISSION_USAGE' },
      category: { name: 'android.intent.category.HEALTH_PERMISSIONS' },
    },
  });
});

test('every class that the Kotlin imports from another library is in its source', () => {
  const roots = DEPENDENCIES.map((name) => inPackage(name, 'android/src/main/java'));
  const source = filesIn(MAIN)
    .filter((file) => file.endsWith('.kt'))
    .map(read)
    .join();
  const imported = [...source.matchAll(/^import ((?:com|dev)\.(?!facebook)[a-z.]+[A-Z]\w+)/gm)].map(
    ([, name]) => name.replaceAll('.', '/'),
  );
  const missing = imported.filter(
    (path) => !roots.some((root) => ['kt', 'java'].some((type) => existsSync(join(root, `${path}.${type}`)))),
  );
  expect(imported).not.toEqual([]);
  expect(missing).toEqual([]);
});

test('the activities open components that the entry point registers', () => {
  expect(kotlin('MainActivity')).toContain(`"${JSON.parse(read(inApp('app.json'))).name}"`);
  const [, privacy] = /String = "(\w+)"/.exec(kotlin('PrivacyActivity'));
  expect(read(inApp('index.ts'))).toContain(`registerComponent('${privacy}'`);
});

test('the journal stays out of backups and transfers to a new phone', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = parse(join(MAIN, 'res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer'])
    expect(rules[way].exclude.map(({ domain }) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
});

test('a release allows no plain HTTP', () => {
  // React Native's Gradle plugin makes this false in a release.
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});
