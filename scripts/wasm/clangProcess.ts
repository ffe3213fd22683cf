// Child process that runs clang, itself compiled to WebAssembly, on an in-memory file system.

import { randomUUID } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Tree } from '@yowasp/clang';

import type { SourceFiles } from './sources';

export interface BuildStep {
  args: string[];
  sources: SourceFiles;
  /** Outputs of earlier steps. `args` names them by their base names. */
  inputPaths: string[];
  outputPath: string;
}

export interface BuildStepResult {
  isSuccess: boolean;
  diagnostics: string;
}

function createFileTree({ sources, inputPaths }: BuildStep): Tree {
  const root: Tree = Object.fromEntries(
    inputPaths.map((inputPath) => [path.basename(inputPath), readFileSync(inputPath)]),
  );
  for (const [filePath, content] of sources) {
    const directoryNames = filePath.split('/');
    const fileName = directoryNames.pop() as string;
    const directory = directoryNames.reduce((tree, name) => (tree[name] ??= {}) as Tree, root);
    directory[fileName] = content;
  }
  return root;
}

/** The rename is atomic, so a concurrent build never reads a partial file. */
function writeFileAtomically(filePath: string, content: Uint8Array): void {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}

async function runClang(step: BuildStep): Promise<BuildStepResult> {
  const { commands, Exit } = await import('@yowasp/clang');
  // Without arguments this only loads the compiler; otherwise it would log its progress.
  await commands['clang++'](undefined, {}, { fetchProgress: () => {} });

  const outputChunks: Buffer[] = [];
  let diagnostics = '';
  try {
    // The output goes to stdout because the in-memory file system copies a file on every write.
    await commands['clang++']([...step.args, '-o', '-'], createFileTree(step), {
      decodeASCII: false,
      stdout: (bytes) => outputChunks.push(Buffer.from(bytes ?? [])),
      stderr: (bytes) => (diagnostics += Buffer.from(bytes ?? []).toString()),
    });
  } catch (error) {
    if (error instanceof Exit) return { isSuccess: false, diagnostics };
    throw error;
  }
  writeFileAtomically(step.outputPath, Buffer.concat(outputChunks));
  return { isSuccess: true, diagnostics };
}

process.on('message', async (step: BuildStep) => process.send?.(await runClang(step)));
