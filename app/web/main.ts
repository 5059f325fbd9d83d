import { setLocale } from '@burnout/core/calendar';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/shell/App';
import { followReleases } from './releases';

setLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
createRoot(document.getElementById('root')!).render(createElement(App));
if (import.meta.env.PROD) addEventListener('load', followReleases);
