// Builds and runs the C++ tests once for each set of sanitizers. Needs CMake, a C++20 compiler and
// GoogleTest.
// Usage: npm run test:engine [-- GOOGLETEST_FLAG...]

import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/pulse-engine/cpp');
const COMMON_FLAGS = '-O1 -g1 -Werror -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS';
const BUILDS = [
  { name: 'address', sanitizers: 'address,undefined,float-cast-overflow', isThreadOnly: false },
  { name: 'thread', sanitizers: 'thread', isThreadOnly: true },
];

function runCommand(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (status === 0) return;
  console.error(`${command} failed: ${error?.message ?? `exit status ${status}`}`);
  process.exit(1);
}

const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());

for (const { name, sanitizers, isThreadOnly } of BUILDS) {
  const buildDirectory = path.join(ROOT_DIRECTORY, 'build/engine-tests', name);
  console.log(`\nEngine tests with -fsanitize=${sanitizers}`);
  runCommand('cmake', [
    `-S${SOURCE_DIRECTORY}`,
    `-B${buildDirectory}`,
    '-DPULSE_ENGINE_BUILD_TESTS=ON',
    `-DPULSE_ENGINE_THREAD_TESTS_ONLY=${isThreadOnly}`,
    `-DCMAKE_CXX_FLAGS=${COMMON_FLAGS} -fsanitize=${sanitizers}`,
  ]);
  runCommand('cmake', ['--build', buildDirectory, '--parallel', jobCount]);
  runCommand(path.join(buildDirectory, 'pulse_engine_tests'), [
    '--gtest_brief=1',
    ...process.argv.slice(2),
  ]);
}
