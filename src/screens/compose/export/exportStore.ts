import { createStore, type StoreApi } from 'zustand';

import type { AudioEngine } from '@/audio/types';
import { exportProject, WRITE_PROBLEM } from '@/export/exportProject';
import { getExportFileName } from '@/export/fileNames';
import { type ExportProblem, type ExportRequest, FILE_TYPES } from '@/export/types';
import type { FileService, FileType, SavedFile } from '@/services/fileTypes';

export type ExportStatus =
  | { kind: 'idle' }
  | { kind: 'running' }
  | { kind: 'ready'; file: SavedFile; type: FileType }
  | { kind: 'kept'; file: SavedFile; location: string }
  | { kind: 'cancelled' }
  | { kind: 'failed'; problem: ExportProblem };

export interface ExportState {
  status: ExportStatus;
  /** Whole percents only, which bounds the number of renders. */
  progressPercent: number;
  /** Does nothing while another export runs. Never rejects. */
  start(request: ExportRequest): Promise<void>;
  /** The status changes once the partial file is deleted. */
  cancel(): void;
  /** Opens the share sheet for a `ready` file, and keeps the file in documents if that fails. */
  share(): Promise<void>;
  /** Forgets the last outcome. */
  reset(): void;
}

interface Dependencies {
  engine: Pick<AudioEngine, 'render'>;
  files: FileService;
  /** A share sheet cannot open from the background. */
  isAppActive(): boolean;
}

const IDLE: ExportStatus = { kind: 'idle' };

export function createExportStore(dependencies: Dependencies): StoreApi<ExportState> {
  const { engine, files, isAppActive } = dependencies;
  let controller = new AbortController();
  let isSharing = false;

  return createStore<ExportState>((set, get) => {
    async function keepFile(file: SavedFile): Promise<ExportStatus> {
      const location = files.documentsLocation;
      return { kind: 'kept', file: await files.moveToDocuments(file), location };
    }

    async function runExport(request: ExportRequest): Promise<ExportStatus> {
      const canShare = await files.isSharingAvailable();
      files.deleteStaleExports();
      const outcome = await exportProject(request, {
        engine,
        storage: files,
        fileName: getExportFileName(request),
        signal: controller.signal,
        onProgress: (fraction) => set({ progressPercent: Math.floor(fraction * 100) }),
      });
      if (outcome.status === 'cancelled') return { kind: 'cancelled' };
      if (outcome.status === 'failed') return { kind: 'failed', problem: outcome.problem };
      const { file } = outcome;
      return canShare ? { kind: 'ready', file, type: FILE_TYPES[request.format] } : keepFile(file);
    }

    function describeFailure(): ExportStatus {
      return { kind: 'failed', problem: WRITE_PROBLEM };
    }

    return {
      status: IDLE,
      progressPercent: 0,
      async start(request) {
        if (get().status.kind === 'running') return;
        controller = new AbortController();
        set({ status: { kind: 'running' }, progressPercent: 0 });
        set({ status: await runExport(request).catch(describeFailure) });
        if (isAppActive() && !controller.signal.aborted) await get().share();
      },
      cancel: () => controller.abort(),
      async share() {
        const { status } = get();
        if (status.kind !== 'ready' || isSharing) return;
        isSharing = true;
        try {
          await files.shareFile(status.file, status.type);
        } catch {
          set({ status: await keepFile(status.file).catch(describeFailure) });
        }
        isSharing = false;
      },
      reset() {
        if (get().status.kind !== 'running') set({ status: IDLE });
      },
    };
  });
}
