import { network } from '../../platform/network';
import { systemAnswer } from './foreground';

const blocked = systemAnswer(async () => (await network.local?.isBlocked()) ?? false, false);

/**
 * What to offer while the server cannot be reached, or null if no permission is missing. The app cannot tell
 * where an address leads, and most servers need none, so it never asks by itself.
 */
export function useLocalNetworkOffer(tryAgain: () => void) {
  if (!blocked.useAnswer()) return null;
  return {
    text: 'Is your server on this Wi-Fi network? Then the app needs your permission to reach nearby devices.',
    label: 'Allow nearby devices',
    async accept() {
      await network.local?.ask();
      await blocked.askAgain();
      tryAgain();
    },
  };
}
