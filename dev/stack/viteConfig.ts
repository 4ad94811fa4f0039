import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const root = fileURLToPath(new URL('../browser', import.meta.url));

// `.web.js` selects the libraries' own web builds. The app has no platform-specific files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-confirmation-code-field publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isProjectSource = /\.tsx?$/.test(id) && !id.includes('node_modules');
    if (!isProjectSource || !/react-native-(reanimated|gesture-handler)|'worklet'/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      babelrc: false,
      retainLines: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root,
    cacheDir: fileURLToPath(new URL('../../.cache/vite', import.meta.url)),
    logLevel: 'error',
    plugins: [workletsPlugin, react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      rolldownOptions: { moduleTypes, input: [`${root}/index.html`, `${root}/phone.html`] },
    },
  };
}
