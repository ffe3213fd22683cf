import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** File contents by POSIX path relative to the C++ root directory. */
export type SourceFiles = ReadonlyMap<string, string>;

export const PUBLIC_HEADER_DIRECTORY = 'include';

/** Reads every source and header under `rootDirectory` except the tests, in a stable order. */
export function readSourceFiles(rootDirectory: string): SourceFiles {
  const filePaths = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => /\.(cpp|h)$/.test(filePath) && !filePath.startsWith('tests/'))
    .sort();
  return new Map(
    filePaths.map((filePath) => [
      filePath,
      readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    ]),
  );
}

/** Returns `filePath` and the project headers that it includes, directly or not. */
export function collectIncludedFiles(sources: SourceFiles, filePath: string): SourceFiles {
  const includedFiles = new Map([[filePath, sources.get(filePath) ?? '']]);
  // Map iteration also visits the entries that the loop adds.
  for (const [includerPath, content] of includedFiles) {
    for (const [, name = ''] of content.matchAll(/^\s*#\s*include\s+["<]([^">]+)[">]/gm)) {
      for (const directory of [path.posix.dirname(includerPath), '.', PUBLIC_HEADER_DIRECTORY]) {
        const headerPath = path.posix.join(directory, name);
        const header = sources.get(headerPath);
        if (header !== undefined) includedFiles.set(headerPath, header);
      }
    }
  }
  return includedFiles;
}

/** Returns the names of the functions that the public headers declare. */
export function listPublicFunctions(sources: SourceFiles): string[] {
  return [...sources]
    .filter(([filePath]) => filePath.startsWith(`${PUBLIC_HEADER_DIRECTORY}/`))
    .flatMap(([, content]) => content.replace(/\/\/.*/g, '').match(/\bpulse_\w+(?=\()/g) ?? []);
}

/** Returns the C++ standard headers that any of the files include, sorted. */
export function listStandardHeaders(sources: SourceFiles): string[] {
  const names = [...sources.values()].flatMap(
    (content) => content.match(/(?<=^#include <)\w+(?=>)/gm) ?? [],
  );
  return [...new Set(names)].sort();
}
