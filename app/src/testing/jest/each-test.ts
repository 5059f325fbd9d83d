import { cleanup, configure } from '@testing-library/react-native';
import { Linking, NativeModules, Platform, View } from 'react-native';
import { fileModules, phoneFiles } from '../fakes/files';
import { HealthConnect } from '../fakes/health-connect';
import { healthData } from '../fakes/health-data';
import { keychain, RNKeychainManager } from '../fakes/keychain';
import { network, phoneFetch, requestsFinished, RNCNetInfo } from '../fakes/network';
import { notificationCentre, NotifeeApiModule } from '../fakes/notify-kit';
import { RNAsyncStorage, storage } from '../fakes/storage';
import { system, systemModules } from '../fakes/system';

// Libraries find these where they would find the real native modules, so their own JavaScript runs.
Object.assign(NativeModules, systemModules[Platform.OS], Platform.OS === 'android' && { HealthConnect }, {
  ...fileModules,
  NotifeeApiModule,
  RNAsyncStorage,
  RNCNetInfo,
  RNKeychainManager,
});
jest.mock('@kingstinct/react-native-healthkit', () => require('../fakes/health-kit'));
jest.mock('react-native-quick-crypto', () => require('../fakes/quick-crypto'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../../server.json', () => ({ development: process.env.PHONE_TEST_SERVER }));
// A phone's views have this, and the preset's do not. With a width, charts are drawn.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 350, height: 200 });
globalThis.fetch = phoneFetch;

// On a fresh clone, the first wait for a deferred screen includes compiling it.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 60_000 });

/** Only the date is faked, and it runs on: real timers keep real requests working. */
const REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
].concat(['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]));

beforeEach(() => {
  for (const fake of [healthData, keychain, network, notificationCentre, phoneFiles, storage, system])
    fake.reset();
  // Real requests and timers update the app at any moment, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Linking.openURL.mockReset().mockResolvedValue(true);
  Linking.openSettings.mockReset().mockResolvedValue();
  globalThis.setProcessZone('UTC');
  jest.useFakeTimers({ now: new Date('2026-03-04T09:00Z'), advanceTimers: true, doNotFake: REAL });
});

afterEach(async () => {
  cleanup();
  await requestsFinished();
  jest.useRealTimers();
  expect(network.strayRequests).toEqual([]);
});
