import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  resolveAudioUnitModules,
  resolveModules,
  ROOT_DIRECTORY,
  runProgram,
  setUpPrebuild,
} from './support';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

const iosDirectory = setUpPrebuild('ios');
const outputDirectory = createTemporaryDirectory();
const extensionDirectory = path.join(outputDirectory, 'extension.appex');

/** `sources` are relative to the repository. */
function readBundle(bundlePath, sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bytes: readFileSync(bundlePath),
    sources: sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, '')),
  };
}

/** Like a release build, this writes the debug information to a source map. */
function exportAppBundle(platform) {
  const exportDirectory = path.join(outputDirectory, platform);
  const options = ['--platform', platform, '--source-maps', '--output-dir', exportDirectory];
  runProgram('npx', ['expo', 'export', ...options]);

  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, fileName);
  return readBundle(bundlePath, `${bundlePath}.map`);
}

/** Runs the extension's build phase with the variables that Xcode sets for a debug build. */
function buildPluginBundle() {
  const sourceMapPath = path.join(extensionDirectory, 'plugin.map');
  mkdirSync(extensionDirectory);
  runProgram('bash', ['targets/audio-unit/extension/bundle.sh'], {
    env: {
      CONFIGURATION: 'Debug',
      CONFIGURATION_BUILD_DIR: outputDirectory,
      HERMES_CLI_PATH: HERMES_COMPILER_PATH,
      PLATFORM_NAME: 'iphoneos',
      PROJECT_DIR: iosDirectory,
      PROJECT_NAME: 'Overpulse',
      SOURCEMAP_FILE: sourceMapPath,
      // The phase resets Metro's cache, which lives here.
      TMPDIR: outputDirectory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: path.basename(extensionDirectory),
    },
  });
  return readBundle(path.join(extensionDirectory, 'plugin.jsbundle'), sourceMapPath);
}

/** Builds a bundle before the enclosing suite, and adds the tests that every bundle must pass. */
function setUpBundle(entryFile, buildBundle) {
  const bundle = {};
  beforeAll(() => {
    Object.assign(bundle, buildBundle());
  });

  test(`is Hermes bytecode of ${entryFile}`, () => {
    expect(bundle.bytes.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bundle.sources).toContain(entryFile);
  });

  test('is at most 5 MB', () => {
    expect(bundle.bytes.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('has no development code', () => {
    const pattern = /^(dev|test|e2e|bench|scripts)\/|__tests__|\/react-native-web\//;
    expect(bundle.sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  return bundle;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  setUpBundle('index.ts', () => exportAppBundle(platform));
});

describe('the plug-in bundle', () => {
  const bundle = setUpBundle('index.plugin.ts', buildPluginBundle);

  test('has neither navigation nor SQLite', () => {
    const pattern = /@react-navigation|react-native-screens|expo-sqlite|^src\/(db|navigation)\//;
    expect(bundle.sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  test('uses no native module that the extension leaves out', () => {
    const linkedNames = resolveAudioUnitModules().map(({ packageName }) => packageName);
    const omittedNames = resolveModules('apple')
      .map(({ packageName }) => packageName)
      .filter((name) => !linkedNames.includes(name));
    const isOmitted = (source) => omittedNames.some((name) => source.includes(`/${name}/`));
    expect(bundle.sources.filter(isOmitted)).toEqual([]);
  });

  test('comes with the privacy manifest', () => {
    expect(existsSync(path.join(extensionDirectory, 'PrivacyInfo.xcprivacy'))).toBe(true);
  });
});
