// Worker thread that runs clang, itself compiled to WebAssembly, on an in-memory file system.

import { parentPort } from 'node:worker_threads';

import type { Tree } from '@yowasp/clang';

export interface ClangRequest {
  args: string[];
  /** Contents by POSIX path. */
  files: ReadonlyMap<string, string | Uint8Array>;
}

/** `output` is absent if clang failed. */
export interface ClangResponse {
  output?: Uint8Array;
  diagnostics: string;
}

const OUTPUT_FILE_NAME = 'output';

function createFileTree(files: ClangRequest['files']): Tree {
  const root: Tree = {};
  for (const [filePath, content] of files) {
    const directoryNames = filePath.split('/');
    const fileName = directoryNames.pop() as string;
    const directory = directoryNames.reduce((tree, name) => (tree[name] ??= {}) as Tree, root);
    directory[fileName] = content;
  }
  return root;
}

async function runClang({ args, files }: ClangRequest): Promise<ClangResponse> {
  const { commands, Exit } = await import('@yowasp/clang');
  // Without arguments this only loads the compiler; otherwise it would log its progress.
  await commands['clang++'](undefined, {}, { fetchProgress: () => {} });
  let diagnostics = '';
  try {
    const tree = await commands['clang++'](
      [...args, '-o', OUTPUT_FILE_NAME],
      createFileTree(files),
      {
        decodeASCII: false,
        stderr: (bytes) => (diagnostics += Buffer.from(bytes ?? []).toString()),
      },
    );
    return { output: tree?.[OUTPUT_FILE_NAME] as Uint8Array, diagnostics };
  } catch (error) {
    if (error instanceof Exit) return { diagnostics };
    throw error;
  }
}

parentPort?.on('message', async (request: ClangRequest) => {
  parentPort?.postMessage(await runClang(request));
});
