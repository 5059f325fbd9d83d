import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from './types';

export const sharing: Sharing = {
  copy: async (text) => Clipboard.setString(text),
  share: async (message) => void (await Share.share({ message })),
};
