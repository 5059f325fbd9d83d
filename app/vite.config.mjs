import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

const alias = [
  { find: /^react-native$/, replacement: 'react-native-web' },
  { find: /^react-native-linear-gradient$/, replacement: here('web/no-gradient.ts') },
  // The same icons as plain SVG, which draws in a fraction of the time.
  { find: /^lucide-react-native\//, replacement: 'lucide-react/' },
];

const API_PATHS = '^/(auth|sync|users|org|account|config|healthz)';

// The service worker keeps the app's own files, and never an answer from the API. See web/releases.ts.
const installable = VitePWA({
  injectRegister: false,
  manifest: {
    name: 'Burnout Score Tracker',
    short_name: 'Burnout Tracker',
    description: 'Two twenty-second check-ins a day show whether strain is outpacing recovery.',
    start_url: '/app/today',
    scope: '/',
    background_color: '#FAF6EC',
    theme_color: '#FAF6EC',
    shortcuts: [
      { name: 'Check in', url: '/app/check-in', icons: [{ src: '/icon-192.png', sizes: '192x192' }] },
    ],
    icons: [
      { src: '/icon.svg', sizes: 'any', type: 'image/svg+xml' },
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,woff2}'],
    // Its word lists are large, and a password is only ever chosen with a connection.
    globIgnores: ['**/password-strength-*'],
    navigateFallbackAllowlist: [/^\/(app(\/|$)|\?|$)/],
    importScripts: ['/reminders-worker.js'],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default defineConfig(({ mode }) => ({
  root: here('web'),
  plugins: [react(), installable],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { extensions, alias },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    // Argon2id is 4 kB of WebAssembly, and a sign-in should not wait for a request of its own.
    assetsInlineLimit: (file) => file.endsWith('.wasm'),
    // The lists of what to preload would be part of the first download, and the service worker has the files.
    modulePreload: false,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      moduleTypes,
      // Of gifted-charts and of ui's index, only what is imported goes in.
      treeshake: { moduleSideEffects: [{ test: /gifted-charts|src[\\/]ui[\\/]/, sideEffects: false }] },
      // What the first screen needs is one file, which compresses far better than many small ones.
      output: { codeSplitting: { groups: [{ name: 'first-screen', tags: ['$initial'] }] } },
    },
  },
  server: { proxy: { [API_PATHS]: `http://127.0.0.1:${process.env.PORT ?? 8080}` } },
}));
