// Starts Metro for the phone's development build and for the browser preview.
// Usage: npm run dev -- [--port 8081] [other options of `expo start`]

import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildEngineAssets, ROOT_DIRECTORY, writePages } from './preview/buildPreviewAssets';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './preview/expoCli';
import { findFreePort } from './preview/findFreePort';

const DEFAULT_PORT = 8081;
const PUBLIC_DIRECTORY = 'build/dev-server';
// SQLite's worker needs `lazy`, which turns on bundle splitting.
const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true&lazy=true&transform.reactCompiler=true';

async function startDevServer(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { port: { type: 'string', short: 'p' } },
    strict: false,
  });
  const port = values.port ?? (await findFreePort(DEFAULT_PORT));
  const portArgs = values.port ? [] : ['--port', String(port)];

  const publicDirectory = path.join(ROOT_DIRECTORY, PUBLIC_DIRECTORY);
  writePages(publicDirectory, [BUNDLE_URL]);
  await buildEngineAssets(publicDirectory);

  console.log(`\nBrowser preview:   http://localhost:${port}/`);
  console.log(`Simulated host:    http://localhost:${port}/host.html\n`);

  const expoArgs = ['start', '--dev-client', ...portArgs, ...args];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArgs], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void startDevServer(process.argv.slice(2));
