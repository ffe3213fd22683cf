// Exports the preview with production settings and serves it, for tests and benchmarks.
// Usage: tsx scripts/servePreview.ts --port 8090

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

import {
  buildEngineAssets,
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
  writePages,
} from './preview/buildPreviewAssets';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

/**
 * Returns the URLs of the bundle's scripts. Expo exports only a project's main entry, so dev/ is a
 * small Expo project of its own.
 */
function exportBundle(): string[] {
  const expoArgs = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  const html = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  return html.match(/(?<=<script src=")[^"]+/g) ?? [];
}

async function servePreview(port: number): Promise<void> {
  writePages(OUTPUT_DIRECTORY, exportBundle());
  await buildEngineAssets(OUTPUT_DIRECTORY);
  createServer(sirv(OUTPUT_DIRECTORY)).listen(port, 'localhost', () => {
    console.log(`Production preview: http://localhost:${port}/`);
  });
}

const { values } = parseArgs({ options: { port: { type: 'string', default: '8090' } } });
void servePreview(Number(values.port));
