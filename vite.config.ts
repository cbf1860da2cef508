import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import {createFakeServerPlugin} from './dev/fakeServer/vitePlugin';
import {createWorkletsPlugin} from './dev/preview/workletsPlugin';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// Libraries choose their browser code by file extension. The app itself has no such file.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: 'dev/preview',
  cacheDir: '../../build/vite',
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react(), createFakeServerPlugin()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions}, plugins: [createWorkletsPlugin()]},
  },
  build: {
    rolldownOptions: {moduleTypes},
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {
        target: process.env.AWNING_PROXY_TARGET ?? 'http://127.0.0.1:8080',
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
