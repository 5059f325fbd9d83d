import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

const API_PATHS = '^/(auth|sync|users|org|account|config|healthz)';

export default defineConfig(({ mode }) => ({
  root: here('web'),
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { outDir: here('dist'), emptyOutDir: true, assetsInlineLimit: 0, rolldownOptions: { moduleTypes } },
  server: { proxy: { [API_PATHS]: `http://127.0.0.1:${process.env.PORT ?? 8080}` } },
}));
