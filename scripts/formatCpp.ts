// Formats C++ and Objective-C++ sources with clang-format.
// Usage: tsx scripts/formatCpp.ts [--check] [file...]

import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

const SOURCE_PATTERNS = ['*.cpp', '*.h', '*.hpp', '*.mm', '*.m'];

/** Tracked and untracked sources, without ignored ones such as the generated native projects. */
function listSourceFiles(): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...SOURCE_PATTERNS],
    { encoding: 'utf8' },
  );
  return output.split('\0').filter((file) => existsSync(file));
}

const { values, positionals } = parseArgs({
  options: { check: { type: 'boolean' } },
  allowPositionals: true,
});
const files = positionals.length > 0 ? positionals : listSourceFiles();
const modeFlags = values.check ? ['--dry-run', '--Werror'] : ['-i'];
const { status } = spawnSync('npx', ['--no', '--', 'clang-format', ...modeFlags, ...files], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
