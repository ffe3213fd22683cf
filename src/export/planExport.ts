import type { AudioEngine } from '@/audio/types';
import type { Project } from '@/domain/project/types';

import { findEmptyExportProblem } from './exportRange';
import { planMidi } from './midi/planMidi';
import { serializeProjectFile } from './projectFile';
import type { ExportPlan, ExportRequest, PlanResult } from './types';
import { planWav } from './wav/planWav';

function planProjectFile(project: Project): ExportPlan {
  const bytes = new TextEncoder().encode(serializeProjectFile(project));
  return {
    estimatedBytes: bytes.length,
    requiredBytes: bytes.length,
    notices: [],
    write: async (writer) => writer.append(bytes),
  };
}

/** Works out an export's size and notices. A plan whose signal was aborted is incomplete. */
export async function planExport(
  engine: Pick<AudioEngine, 'render'>,
  request: ExportRequest,
  signal?: AbortSignal,
): Promise<PlanResult> {
  if (request.format === 'project') return { ok: true, plan: planProjectFile(request.project) };
  const problem = findEmptyExportProblem(request);
  if (problem) return { ok: false, problem };
  if (request.format === 'midi') return planMidi(engine, request, signal);
  return { ok: true, plan: planWav(engine, request, signal) };
}
