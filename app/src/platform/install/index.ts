import { Observable } from '@burnout/core/store';

/** `install` shows the browser's own dialog, while it offers to install the app. On a phone it never does. */
export const installOffer = new Observable<{ install?: () => void }>({});
