import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { buildEngineWasm } from '../wasm/buildEngineWasm';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Both pages load the same bundle; dev/index.tsx chooses by path. */
const PAGE_FILE_NAMES = ['index.html', 'host.html'];

/** Bundles each `*.worklet.ts` and `*.worker.ts` under dev/ to `<name>.js`. */
async function bundleThreadScripts(outputDirectory: string): Promise<void> {
  const entryPoints = readdirSync(DEV_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.work(let|er)\.ts$/.test(filePath))
    .map((filePath) => path.join(DEV_DIRECTORY, filePath));
  await build({
    entryPoints,
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    sourcemap: 'linked',
  });
}

/** Writes the pages, which load the app from `scriptUrls`, and the files that they link to. */
export function writePages(outputDirectory: string, scriptUrls: string[]): void {
  mkdirSync(outputDirectory, { recursive: true });
  const template = readFileSync(path.join(DEV_DIRECTORY, 'page/template.html'), 'utf8');
  const scriptTags = scriptUrls.map((url) => `<script src="${url}" defer></script>`).join('');
  for (const fileName of PAGE_FILE_NAMES) {
    writeFileSync(
      path.join(outputDirectory, fileName),
      template.replace('<!-- SCRIPTS -->', scriptTags),
    );
  }
  for (const filePath of ['dev/page/page.css', 'assets/images/mark.svg']) {
    copyFileSync(
      path.join(ROOT_DIRECTORY, filePath),
      path.join(outputDirectory, path.basename(filePath)),
    );
  }
}

/** Writes the engine's binary and the scripts of the threads that run it. */
export async function buildEngineAssets(outputDirectory: string): Promise<void> {
  await bundleThreadScripts(outputDirectory);
  copyFileSync(await buildEngineWasm(), path.join(outputDirectory, 'pulse_engine.wasm'));
}
