// Runs every step of a release build that needs no Android or Apple SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/release-check';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE = /^(dev|e2e)\/|^src\/.*\.test\.tsx?$|^node_modules\/react-native-web\//;

const serverUrl = process.env.AWNING_SERVER_URL ?? 'https://awning.invalid';

function runNode(...args: string[]): string {
  return execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: {...process.env, AWNING_SERVER_URL: serverUrl},
  });
}

/** Returns the bundle's path. Like Gradle and Xcode, it leaves minification to Hermes. */
function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  );
  assert(readFileSync(bundlePath, 'utf8').includes(serverUrl), `${bundlePath} lacks ${serverUrl}`);
  return bundlePath;
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc';
  const hermescArgs = [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ];
  execFileSync(path.join('node_modules/hermes-compiler/hermesc', hermescPath), hermescArgs);
  return statSync(`${bundlePath}.hbc`).size;
}

/** Returns the bundle's source files, relative to the project root. */
function listSources(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function assertNoDevelopmentSource(sources: string[]): void {
  assert(sources.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], 'The release bundle contains development code');
}

/** Returns the number of linked libraries. A bundled but unlinked one would crash the app. */
function assertAutolinking(platform: Platform, sources: string[]): number {
  const {dependencies}: {dependencies: Record<string, {platforms: Record<Platform, unknown>}>} =
    JSON.parse(runNode(REACT_NATIVE_CLI, 'config'));
  const libraryNames = Object.keys(dependencies);
  const unlinkedNames = libraryNames.filter(name => !dependencies[name]?.platforms[platform]);
  const bundledNames = unlinkedNames.filter(name =>
    sources.some(source => source.startsWith(`node_modules/${name}/`)),
  );
  assert.deepEqual(bundledNames, [], `The bundle uses libraries that ${platform} does not link`);
  return libraryNames.length - unlinkedNames.length;
}

function runCodegen(platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runNode(CODEGEN_SCRIPT, '--path=.', `--targetPlatform=${platform}`, `-o=${outputDirectory}`);
  const fileNames = readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'});
  const hasHeader = fileNames.some(fileName => fileName.endsWith('.h'));
  assert(hasHeader, `Codegen wrote no header to ${outputDirectory}`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}`);
  mkdirSync(path.join(OUTPUT_DIRECTORY, platform), {recursive: true});
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  assertNoDevelopmentSource(sources);
  const megabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
  const libraryCount = assertAutolinking(platform, sources);
  runCodegen(platform);
  console.log(`  ${sources.length} modules, none from dev/; ${megabytes} MB of Hermes bytecode`);
  console.log(`  ${libraryCount} native libraries linked; codegen passed`);
}
