import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the worklets Babel plugin, which records the values that each animated style depends on. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: /\/src\/presentation\/.*\.tsx?$/, code: 'react-native-reanimated' },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('web', import.meta.url)),
    plugins: [compileWorklets()],
    define,
    // The app's tsconfig leaves JSX to Metro.
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
  };
});
