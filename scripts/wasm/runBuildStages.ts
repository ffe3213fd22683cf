import { type ChildProcess, fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { BuildStep, BuildStepResult } from './clangProcess';

const MAX_PROCESS_COUNT = 4;

function startClangProcess(): ChildProcess {
  return fork(path.join(__dirname, 'clangProcess.ts'), {
    // Optimizing clang's own WebAssembly takes longer than the whole build does without it.
    execArgv: ['--liftoff-only', '--require', require.resolve('tsx/cjs')],
    serialization: 'advanced',
  });
}

function runStep(clang: ChildProcess, step: BuildStep): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (reason: string) => reject(new Error(`clang++ ${step.args.join(' ')}\n${reason}`));
    const handleExit = () => fail('The compiler process exited.');
    clang.once('exit', handleExit);
    clang.once('message', ({ isSuccess, diagnostics }: BuildStepResult) => {
      clang.off('exit', handleExit);
      if (isSuccess) resolve();
      else fail(diagnostics);
    });
    clang.send(step);
  });
}

/** Runs the stages in order and the steps of a stage in parallel, skipping existing outputs. */
export async function runBuildStages(stages: BuildStep[][]): Promise<void> {
  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT);
  const processes: ChildProcess[] = [];

  async function drainQueue(queue: BuildStep[], processIndex: number): Promise<void> {
    for (let step = queue.shift(); step; step = queue.shift()) {
      if (existsSync(step.outputPath)) continue;
      await runStep((processes[processIndex] ??= startClangProcess()), step);
    }
  }

  try {
    for (const [...queue] of stages) {
      await Promise.all(
        Array.from({ length: processCount }, (_, index) => drainQueue(queue, index)),
      );
    }
  } finally {
    processes.forEach((clang) => clang.kill());
  }
}
