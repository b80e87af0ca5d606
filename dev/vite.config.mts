import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
/** Libraries ship their browser implementations as `.web` files. The app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];
/** Several React Native libraries ship JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /\.vite/ },
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_ROOT,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };

  return {
    root: path.join(import.meta.dirname, 'browser'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_ROOT, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${process.env.PORT ?? '3000'}`,
          rewrite: url => url.replace('/api', ''),
        },
      },
    },
  };
});
