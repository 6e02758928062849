import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The libraries ship web files of their own. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-progress publishes JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {moduleTypes},
  },
  server: {host: '127.0.0.1'},
}));
