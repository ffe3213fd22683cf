import type { AudioEngine } from '@/audio/types';
import type { FileStorage, SavedFile } from '@/services/fileTypes';

import { formatBytes } from './formatBytes';
import { planExport } from './planExport';
import type { ExportNotice, ExportPlan, ExportProblem, ExportRequest } from './types';

export interface ExportOptions {
  engine: Pick<AudioEngine, 'render'>;
  storage: FileStorage;
  fileName: string;
  signal?: AbortSignal;
  /** `fraction` is 0–1. */
  onProgress?(fraction: number): void;
}

export type ExportOutcome =
  | { status: 'saved'; file: SavedFile; notices: ExportNotice[] }
  | { status: 'cancelled' }
  | { status: 'failed'; problem: ExportProblem; cause?: unknown };

export const WRITE_PROBLEM: ExportProblem = {
  title: 'Export failed',
  message: 'The file couldn’t be written, and no part of it was kept.',
};

function findSpaceProblem(
  storage: FileStorage,
  { requiredBytes }: ExportPlan,
): ExportProblem | null {
  const freeBytes = storage.getFreeBytes();
  if (freeBytes >= requiredBytes) return null;
  return {
    title: 'Not enough storage',
    message: `This export needs ${formatBytes(requiredBytes)}.\nFree up ${formatBytes(requiredBytes - freeBytes)} and try again.`,
  };
}

/** Returns null if the export was cancelled. */
async function writeFile(plan: ExportPlan, options: ExportOptions): Promise<SavedFile | null> {
  const writer = options.storage.createFile(options.fileName);
  let file: SavedFile | null = null;
  try {
    await plan.write(writer, (fraction) => options.onProgress?.(fraction));
    if (!options.signal?.aborted) file = await writer.commit();
    return file;
  } finally {
    if (!file) writer.discard();
  }
}

/**
 * Writes one export. Unless the outcome is `saved`, no file remains, and an earlier file of the
 * same name is untouched.
 */
export async function exportProject(
  request: ExportRequest,
  options: ExportOptions,
): Promise<ExportOutcome> {
  const { engine, storage, signal } = options;
  const result = await planExport(engine, request, signal);
  if (signal?.aborted) return { status: 'cancelled' };
  if (!result.ok) return { status: 'failed', problem: result.problem };
  const { plan } = result;
  const problem = findSpaceProblem(storage, plan);
  if (problem) return { status: 'failed', problem };

  try {
    const file = await writeFile(plan, options);
    return file ? { status: 'saved', file, notices: plan.notices } : { status: 'cancelled' };
  } catch (cause) {
    // Another app may have filled the disk meanwhile.
    return { status: 'failed', problem: findSpaceProblem(storage, plan) ?? WRITE_PROBLEM, cause };
  }
}
