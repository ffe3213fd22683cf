import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const EXPO_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns what the program printed. Throws, with that text, if it fails. */
export function runProgram(program: string, args: string[], options: SpawnSyncOptions = {}) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    maxBuffer: Infinity,
    ...options,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`${program} exited with ${status}:\n${stdout}\n${stderr}`, { cause: error });
  }
  return { stdout, stderr };
}

/** Returns a directory that is deleted after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'overpulse-native-')));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Generates the native projects in a copy of the app, before the enclosing suite. */
export function setUpPrebuild(platform: 'ios' | 'android', env = {}) {
  const projectDirectory = createTemporaryDirectory();
  beforeAll(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    runProgram('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
      cwd: projectDirectory,
      env,
    });
  });
  return path.join(projectDirectory, platform);
}

export function readPlist(...pathSegments: string[]) {
  return plist.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Returns the Expo modules that autolinking finds. */
export function resolveModules(platform: 'apple' | 'android', args: string[] = []) {
  const command = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];
  return JSON.parse(runProgram('npx', [...command, ...args]).stdout).modules;
}

/** Returns the Expo modules that pods.rb links into the Audio Unit. */
export function resolveAudioUnitModules() {
  const podsPath = path.join(ROOT_DIRECTORY, 'targets/audio-unit/extension/pods.rb');
  const { stdout } = runProgram('ruby', ['-r', podsPath, '-e', 'puts APP_ONLY_MODULES']);
  return resolveModules('apple', ['targets', '--exclude', ...stdout.trim().split('\n')]);
}
