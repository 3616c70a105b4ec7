// Usage: npm run build [-- --output-directory DIRECTORY]
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import { engines } from '../package.json';
import { name, version } from '../server/package.json';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const { values } = parseArgs({
  options: {
    'output-directory': { type: 'string', default: path.join(projectDirectory, 'dist/server') },
  },
});
const outputDirectory = path.resolve(values['output-directory']);

await build({
  absWorkingDir: projectDirectory,
  entryPoints: ['server/src/main.ts', 'server/src/admin.ts'],
  outdir: outputDirectory,
  tsconfig: 'tsconfig.node.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Bundled CommonJS packages load Node's built-in modules with `require`, which ESM lacks.
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
  logLevel: 'info',
});
await writeFile(
  path.join(outputDirectory, 'package.json'),
  `${JSON.stringify({ name, version, private: true, type: 'module', engines }, null, 2)}\n`,
);
