import { defineConfig } from 'vite';

// Libraries ship their browser code as `.web.*` files. The app has none.
const extensions = [
  ...['.web.mjs', '.web.js', '.web.ts', '.web.tsx'],
  ...['.mjs', '.js', '.ts', '.tsx', '.json'],
];

// React Native libraries ship JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: {
    global: 'globalThis',
    __DEV__: mode !== 'production',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: '../artifacts/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    // The libraries' "use client" directives only matter to server rendering.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
