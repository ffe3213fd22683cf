import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { devDependencies } from '../../package.json';
import type { ClangRequest, ClangResponse } from './clangWorker';
import {
  collectIncludedFiles,
  computeCacheKey,
  listPublicFunctions,
  PUBLIC_HEADER_DIRECTORY,
  readSourceFiles,
  type SourceFiles,
} from './sources';

const SOURCE_DIRECTORY = path.join(__dirname, '../../modules/pulse-engine/cpp');
const CACHE_DIRECTORY = path.join(__dirname, '../../build/wasm');
const COMPILER_VERSION = devDependencies['@yowasp/clang'];
const MAX_WORKER_COUNT = 4;
const STACK_SIZE_BYTES = 1 << 20;

const COMPILE_FLAGS = [
  '-std=c++20',
  '-O2',
  '-DNDEBUG',
  '-msimd128',
  '-fno-exceptions',
  '-fno-rtti',
  '-I.',
  `-I${PUBLIC_HEADER_DIRECTORY}`,
];
const LINK_FLAGS = [
  '-fno-exceptions',
  '-mexec-model=reactor',
  // With the stack below the data, an overflow traps instead of corrupting memory.
  `-Wl,--stack-first,-z,stack-size=${STACK_SIZE_BYTES}`,
  '-Wl,--strip-debug,--export=malloc,--export=free',
];

/** A clang invocation and the cache file that holds its output. */
interface BuildStep extends ClangRequest {
  outputPath: string;
}

function createCompileStep(sources: SourceFiles, filePath: string): BuildStep {
  const args = [...COMPILE_FLAGS, '-c', filePath];
  const files = collectIncludedFiles(sources, filePath);
  const cacheKey = computeCacheKey([COMPILER_VERSION, args, [...files]]);
  const outputPath = path.join(CACHE_DIRECTORY, `${path.parse(filePath).name}-${cacheKey}.o`);
  return { args, files, outputPath };
}

async function runStep(worker: Worker, step: BuildStep): Promise<void> {
  worker.postMessage(step);
  const [{ output, diagnostics }] = (await once(worker, 'message')) as [ClangResponse];
  if (!output) throw new Error(`clang++ ${step.args.join(' ')} failed:\n${diagnostics}`);
  // The rename is atomic, so a concurrent build never reads a partial file.
  const temporaryPath = `${step.outputPath}.${randomUUID()}`;
  writeFileSync(temporaryPath, output);
  renameSync(temporaryPath, step.outputPath);
}

async function compileAndLink(
  compileSteps: BuildStep[],
  linkFlags: string[],
  outputPath: string,
): Promise<void> {
  const queue = compileSteps.filter((step) => !existsSync(step.outputPath));
  console.error(`Compiling the audio engine to WebAssembly (${queue.length} changed files)…`);
  const workerCount = Math.max(1, Math.min(queue.length, availableParallelism(), MAX_WORKER_COUNT));
  const workers = Array.from(
    { length: workerCount },
    () => new Worker(path.join(__dirname, 'clangWorker.ts'), { execArgv: ['-r', 'tsx/cjs'] }),
  );
  try {
    await Promise.all(
      workers.map(async (worker) => {
        for (let step = queue.shift(); step; step = queue.shift()) {
          if (!existsSync(step.outputPath)) await runStep(worker, step);
        }
      }),
    );
    const files = new Map(
      compileSteps.map((step) => [path.basename(step.outputPath), readFileSync(step.outputPath)]),
    );
    const args = [...linkFlags, ...files.keys()];
    await runStep(workers[0] as Worker, { args, files, outputPath });
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

/**
 * Returns the path of the engine's WebAssembly binary, compiling what is not cached yet. Cache
 * files are named after a hash of their inputs, so several builds may run at once.
 */
export async function buildEngineWasm(): Promise<string> {
  const sources = readSourceFiles(SOURCE_DIRECTORY);
  const compileSteps = [...sources.keys()]
    .filter((filePath) => filePath.endsWith('.cpp'))
    .map((filePath) => createCompileStep(sources, filePath));
  const linkFlags = [
    ...LINK_FLAGS,
    ...listPublicFunctions(sources).map((name) => `-Wl,--export-if-defined=${name}`),
  ];
  const objectNames = compileSteps.map((step) => path.basename(step.outputPath));
  const cacheKey = computeCacheKey([linkFlags, objectNames]);
  const outputPath = path.join(CACHE_DIRECTORY, `pulse_engine-${cacheKey}.wasm`);

  if (!existsSync(outputPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    await compileAndLink(compileSteps, linkFlags, outputPath);
  }
  return outputPath;
}
