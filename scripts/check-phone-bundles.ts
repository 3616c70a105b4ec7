// Runs each step of a phone release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/phone');
const IOS_ONLY_LIBRARIES = ['@react-native-community/push-notification-ios'];
const FORBIDDEN_SOURCE = /^(dev|test|server|bench|scripts|packages\/(infrared|[^/]+\/test))\//;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output. The bundles are only inspected, so API_URL is a dummy. */
function runReactNative(args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, API_URL: 'https://hearthbeam.invalid' },
    encoding: 'utf8',
  });
}

function checkAutolinking(config: AutolinkingConfig, platform: Platform): void {
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const libraries = Object.entries(config.dependencies).filter(
    ([name]) => platform === 'ios' || !IOS_ONLY_LIBRARIES.includes(name),
  );
  const unlinkedNames = libraries
    .filter(([, library]) => !library.platforms[platform])
    .map(([name]) => name);
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

function runCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative(['codegen', '--platform', platform, '--outputPath', outputPath]);

  const expectedFile =
    platform === 'android' ? 'NativePushMessagingAndroidSpec.java' : 'RCTAppDependencyProvider.h';
  const generatedFiles = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  if (!generatedFiles.some(file => path.basename(file) === expectedFile)) {
    throw new Error(`Codegen for ${platform} did not generate ${expectedFile}`);
  }
  console.log(`${platform}: codegen succeeded`);
}

/** Returns the path of the bundle. Like Gradle and Xcode, it leaves minification to hermesc. */
function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `assets-${platform}`)}`,
  ]);
  return bundlePath;
}

function checkBundleSources(platform: Platform, bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list App.tsx, so its paths cannot be checked`,
    );
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains modules that must not ship: ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or the server`);
}

function compileBytecode(platform: Platform, bundlePath: string): void {
  const executable = HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc';
  const hermescPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', executable);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const autolinkingConfig = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
for (const platform of PLATFORMS) {
  checkAutolinking(autolinkingConfig, platform);
  runCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkBundleSources(platform, bundlePath);
  compileBytecode(platform, bundlePath);
}
