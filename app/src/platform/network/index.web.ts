import type { Network } from './types';

export const network: Network = {
  builtInAddress: location.origin,
  addressIsFixed: true,
  allowsPlainHttp: true,
  onChange(listener) {
    const tell = () => listener(navigator.onLine);
    addEventListener('online', tell);
    addEventListener('offline', tell);
    return () => {
      removeEventListener('online', tell);
      removeEventListener('offline', tell);
    };
  },
};
