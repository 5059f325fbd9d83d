import { Platform } from 'react-native';

const inAddress = () => (Platform.OS === 'web' && /invitation=(\w+)/.exec(location.hash)?.[1]) || '';

/** Read as the app starts, since navigation then rewrites the address. */
const atStart = inAddress();

/** The invitation of the link with which the app was opened, or ''. On a phone the link is pasted instead. */
export const linkedInvitation = () => inAddress() || atStart;
