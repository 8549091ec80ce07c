import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, transformWithOxc} from 'vite';
import babelConfig from '../babel.config.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');
// React Native libraries publish their browser code as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

async function resolveSourceAliases(source, filename) {
  const {code} = await transformAsync(source, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: babelConfig.plugins,
  });
  return code;
}

/** Compiles the JSX that the app and some libraries keep in `.js` files. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const isLibrary = filename.includes('/node_modules/');
    const mayContainJsx = !isLibrary || /<\/|\/>/.test(source);
    if (!filename.endsWith('.js') || id.startsWith('\0') || !mayContainJsx) {
      return null;
    }
    const code = isLibrary
      ? source
      : await resolveSourceAliases(source, filename);
    return transformWithOxc(code, filename, {
      lang: 'jsx',
      jsx: {runtime: 'automatic'},
    });
  },
};

export default defineConfig(({command}) => ({
  root: PREVIEW_DIRECTORY,
  plugins: [jsxPlugin],
  define: {global: 'globalThis', __DEV__: command === 'serve'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {plugins: [jsxPlugin], resolve: {extensions: EXTENSIONS}},
  },
  server: {host: 'localhost'},
  preview: {host: 'localhost'},
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // 'use client' in the libraries has no meaning outside a server render.
      checks: {moduleLevelDirective: false, bundlerTimings: false},
      input: ['index.html', 'app.html'].map(name =>
        path.join(PREVIEW_DIRECTORY, name),
      ),
    },
  },
}));
