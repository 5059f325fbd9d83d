import NetInfo from '@react-native-community/netinfo';
import server from '../../../server.json';
import { local } from './local-network';
import type { Network } from './types';

// Otherwise the library checks that the internet is reachable by calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  builtInAddress: __DEV__ ? server.development : server.release,
  addressIsFixed: false,
  allowsPlainHttp: __DEV__,
  local,
  onChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
