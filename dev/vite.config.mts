import { readFile } from 'node:fs/promises';
import { transformAsync, type TransformOptions } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
/** Libraries ship their own `.web.*` files. This project has none. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

async function runBabel(code: string, filename: string, options: TransformOptions) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    ...options,
  });
  return { code: result?.code ?? code, map: null };
}

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite/ },
      code: /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\./,
    },
    handler: (code, id) =>
      runBabel(code, id, {
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }),
  },
};

const flowPlugin: Plugin = {
  name: 'flow',
  enforce: 'pre',
  load: {
    filter: { id: /react-native-linear-gradient\/.*\.js$/ },
    handler: async (id) =>
      runBabel(await readFile(id, 'utf8'), id, { presets: ['module:@react-native/babel-preset'] }),
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const plugins = [flowPlugin, workletsPlugin];
  return {
    define,
    plugins: [...plugins, react()],
    clearScreen: false,
    server: { host: '127.0.0.1' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins,
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { bundlerTimings: false } },
    },
  };
});
