// Runs the tests of the phone projects that need neither platform's SDK.
// Usage: tsx scripts/testNative.ts [Jest arguments]

import { spawnSync } from 'node:child_process';

const REQUIRED_PROGRAMS = ['cmake', 'javac', 'kotlinc', 'ktlint', 'ruby'];

const missingPrograms = REQUIRED_PROGRAMS.filter(
  (program) => spawnSync('which', [program]).status !== 0,
);

if (missingPrograms.length > 0) {
  console.error(`The native tests need these programs on PATH: ${missingPrograms.join(', ')}.`);
  process.exitCode = 1;
} else {
  const jestArguments = ['--config', 'test/native/jest.config.js', ...process.argv.slice(2)];
  const { status } = spawnSync('npx', ['--no', '--', 'jest', ...jestArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
