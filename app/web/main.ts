import { setLocale } from '@burnout/core/calendar';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { installOffer } from '../src/platform/install';
import { App } from '../src/shell/App';
import { followReleases } from './releases';

setLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
createRoot(document.getElementById('root')!).render(createElement(App));
addEventListener('beforeinstallprompt', (offer) => {
  const install = () => {
    // An offer works once.
    installOffer.set({});
    void (offer as Event & { prompt(): Promise<unknown> }).prompt();
  };
  installOffer.set({ install });
});
if (import.meta.env.PROD) addEventListener('load', followReleases);
