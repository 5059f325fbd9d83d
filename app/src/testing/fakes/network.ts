import { DeviceEventEmitter, Platform } from 'react-native';
import { ownAddress } from '../../../../e2e/support/api';
import { system } from './system';

export const SERVER = process.env.PHONE_TEST_SERVER;

/** The phone's connection. It reaches the test server and nothing else. */
export const network = {
  online: true,
  /** The server is on the phone's own network, which Android 17 keeps from apps without permission. */
  serverIsLocal: false,
  /** Addresses other than the server's that the app asked for. A test fails unless this ends empty. */
  strayRequests: [],
  address: ownAddress(),
  reset() {
    Object.assign(this, { online: true, serverIsLocal: false, strayRequests: [], address: ownAddress() });
  },
  setOnline(online) {
    this.online = online;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
  },
};

function state() {
  const { online } = network;
  // Only Android says whether the internet is reachable. On iOS the library would ask a third party.
  const reachable = Platform.OS === 'android' && { isInternetReachable: online };
  return { type: online ? 'wifi' : 'none', isConnected: online, details: online ? {} : null, ...reachable };
}

export const RNCNetInfo = {
  getCurrentState: async () => state(),
  configure() {},
  addListener() {},
  removeListeners() {},
};

const isKeptFromServer = () =>
  network.serverIsLocal &&
  system.apiLevel >= 37 &&
  system.permissions.get('android.permission.ACCESS_LOCAL_NETWORK') !== 'granted';

const realFetch = globalThis.fetch;
const underWay = new Set<Promise<unknown>>();

export async function phoneFetch(input, init) {
  const request = new Request(input, init);
  // The tests' own client names an address of its own, and is not on the phone's connection.
  const isArranging = request.headers.has('x-forwarded-for');
  const isStray = !request.url.startsWith(`${SERVER}/`);
  if (isStray) network.strayRequests.push(request.url);
  if (isStray || !(isArranging || (network.online && !isKeptFromServer())))
    throw new TypeError('Network request failed');
  if (!isArranging) request.headers.set('x-forwarded-for', network.address['x-forwarded-for']);
  // The server drops a kept connection while a cold transform blocks this process, and the next request would fail.
  request.headers.set('connection', 'close');
  const answer = realFetch(request);
  // Reading a copy tells when the whole answer is in.
  const done = answer.then((response) => response.clone().arrayBuffer()).catch(() => undefined);
  underWay.add(done);
  void done.then(() => underWay.delete(done));
  return answer;
}

/** Waits until the app has its answers and has acted on them, so that none of its work outlives a test. */
export async function requestsFinished() {
  do {
    await Promise.all(underWay);
    await new Promise((resolve) => setTimeout(resolve, 10));
  } while (underWay.size > 0);
}
