import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { buildEngineAssets, DEV_DIRECTORY, ROOT_DIRECTORY, writePages } from './buildPreviewAssets';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

/**
 * Returns the URLs of the bundle's scripts. Expo exports only a project's main entry, so dev/ is a
 * small Expo project of its own.
 */
function exportBundle(): string[] {
  const expoArgs = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArgs], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const html = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  return html.match(/(?<=<script src=")[^"]+/g) ?? [];
}

/** Exports the preview with production settings and serves it on localhost. */
export async function startProductionServer(port: number): Promise<Server> {
  console.error('Exporting the production preview…');
  writePages(OUTPUT_DIRECTORY, exportBundle());
  await buildEngineAssets(OUTPUT_DIRECTORY);
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(port, 'localhost');
  await once(server, 'listening');
  return server;
}
