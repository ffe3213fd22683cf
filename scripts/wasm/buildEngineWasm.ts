import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { devDependencies } from '../../package.json';
import type { BuildStep } from './clangProcess';
import { runBuildStages } from './runBuildStages';
import {
  collectIncludedFiles,
  listPublicFunctions,
  listStandardHeaders,
  PUBLIC_HEADER_DIRECTORY,
  readSourceFiles,
  type SourceFiles,
} from './sources';

const SOURCE_DIRECTORY = path.join(__dirname, '../../modules/pulse-engine/cpp');
const CACHE_DIRECTORY = path.join(__dirname, '../../build/wasm');
const COMPILER_VERSION = devDependencies['@yowasp/clang'];
const STANDARD_HEADER_NAME = 'standard.h';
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
const PRECOMPILE_FLAGS = [
  '-Xclang',
  '-fno-pch-timestamp',
  '-fpch-instantiate-templates',
  '-xc++-header',
];
const LINK_FLAGS = [
  '-fno-exceptions',
  '-mexec-model=reactor',
  // With the stack below the data, an overflow traps instead of corrupting memory.
  `-Wl,--stack-first,-z,stack-size=${STACK_SIZE_BYTES}`,
  '-Wl,--strip-debug,--export=malloc,--export=free',
];

/** Returns a path in the cache that changes whenever `inputs` or the compiler do. */
function getCachePath(name: string, extension: string, inputs: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify([COMPILER_VERSION, inputs]));
  return path.join(CACHE_DIRECTORY, `${name}-${hash.digest('hex').slice(0, 16)}${extension}`);
}

/** Parsing the standard library is most of each file's compile time, so it is done once. */
function createPrecompileStep(allSources: SourceFiles): BuildStep {
  const content = listStandardHeaders(allSources)
    .map((name) => `#include <${name}>\n`)
    .join('');
  const args = [...COMPILE_FLAGS, ...PRECOMPILE_FLAGS, STANDARD_HEADER_NAME];
  return {
    args,
    sources: new Map([[STANDARD_HEADER_NAME, content]]),
    inputPaths: [],
    outputPath: getCachePath('standard', '.pch', [args, content]),
  };
}

function createCompileStep(
  allSources: SourceFiles,
  filePath: string,
  precompileStep: BuildStep,
): BuildStep {
  const sources = collectIncludedFiles(allSources, filePath);
  const headerPath = precompileStep.outputPath;
  return {
    args: [...COMPILE_FLAGS, '-include-pch', path.basename(headerPath), '-c', filePath],
    sources: new Map([...sources, ...precompileStep.sources]),
    inputPaths: [headerPath],
    outputPath: getCachePath(path.parse(filePath).name, '.o', [COMPILE_FLAGS, [...sources]]),
  };
}

function createLinkStep(allSources: SourceFiles, compileSteps: BuildStep[]): BuildStep {
  const inputPaths = compileSteps.map((step) => step.outputPath);
  const args = [
    ...LINK_FLAGS,
    ...listPublicFunctions(allSources).map((name) => `-Wl,--export-if-defined=${name}`),
    ...inputPaths.map((inputPath) => path.basename(inputPath)),
  ];
  const outputPath = getCachePath('pulse_engine', '.wasm', args);
  return { args, sources: new Map(), inputPaths, outputPath };
}

/**
 * Returns the path of the engine's WebAssembly binary, compiling what is not cached yet. Cache
 * files are named after a hash of their inputs, so several builds may run at once.
 */
export async function buildEngineWasm(): Promise<string> {
  const sources = readSourceFiles(SOURCE_DIRECTORY);
  const precompileStep = createPrecompileStep(sources);
  const compileSteps = [...sources.keys()]
    .filter((filePath) => filePath.endsWith('.cpp'))
    .map((filePath) => createCompileStep(sources, filePath, precompileStep));
  const linkStep = createLinkStep(sources, compileSteps);

  if (!existsSync(linkStep.outputPath)) {
    console.error('Compiling the audio engine to WebAssembly (about a minute the first time)…');
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    await runBuildStages([[precompileStep], compileSteps, [linkStep]]);
  }
  return linkStep.outputPath;
}
