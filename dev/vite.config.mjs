import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// The libraries' own browser builds. The app has no .web.js file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const WORKLET_LIBRARY_FILES = /react-native-(gesture-handler|keyboard-controller)\/.*\.js$/;

/** Compiles JSX and worklets, as Metro's Babel configuration does for the phone. */
const compileSource = async (code, filename) => {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    plugins: [
      ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
      'react-native-worklets/plugin',
    ],
  });
  return { code: result.code, map: result.map };
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  server: { host: '127.0.0.1' },
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  plugins: [
    {
      name: 'compile-project',
      enforce: 'pre',
      transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
        handler: compileSource,
      },
    },
  ],
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      shimMissingExports: true,
      moduleTypes: { '.js': 'jsx', '.ttf': 'dataurl', '.png': 'dataurl' },
      plugins: [
        {
          name: 'compile-worklet-libraries',
          transform: { filter: { id: WORKLET_LIBRARY_FILES }, handler: compileSource },
        },
      ],
    },
  },
});
