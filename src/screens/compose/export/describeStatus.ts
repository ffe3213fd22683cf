import { formatCount, formatDuration } from '@/domain/common/format';
import { convertBeatsToSeconds } from '@/domain/project/time';
import { getExportRange } from '@/export/exportRange';
import { getExportFileName } from '@/export/fileNames';
import { formatBytes } from '@/export/formatBytes';
import type { ExportProblem, ExportRequest, PlanResult } from '@/export/types';
import { hasReverbTail } from '@/export/wav/planWav';

import type { ExportStatus } from './exportStore';

export interface StatusDescription extends ExportProblem {
  tone: 'file' | 'success' | 'cancelled' | 'empty' | 'error';
}

function describeContent(request: ExportRequest): string {
  const { project, format } = request;
  if (format === 'project') {
    const clipCount = project.tracks.reduce((count, track) => count + track.clips.length, 0);
    return `${formatCount(project.tracks.length, 'track')} • ${formatCount(clipCount, 'clip')}`;
  }
  const { startBeat, endBeat } = getExportRange(request);
  const duration = formatDuration(convertBeatsToSeconds(endBeat - startBeat, project.tempoBpm));
  return format === 'wav' && hasReverbTail(request) ? `${duration} + reverb tail` : duration;
}

function describePlan(request: ExportRequest, result: PlanResult | null): StatusDescription {
  if (result && !result.ok) return { tone: 'empty', ...result.problem };
  if (result?.plan.hasNoNotes) {
    return { tone: 'empty', title: 'No notes to export', message: 'Choose another mode or range.' };
  }
  const size = result ? `about ${formatBytes(result.plan.estimatedBytes)}` : 'estimating size…';
  // No-break spaces keep the size on one line.
  const message = `${describeContent(request)} • ${size.replaceAll(' ', '\u00a0')}`;
  return { tone: 'file', title: getExportFileName(request), message };
}

/** What the status card shows, and what a screen reader announces. */
export function describeStatus(
  status: ExportStatus,
  request: ExportRequest,
  result: PlanResult | null,
): StatusDescription {
  switch (status.kind) {
    case 'idle':
      return describePlan(request, result);
    case 'running':
      return { tone: 'file', title: `Rendering ${getExportFileName(request)}`, message: '' };
    case 'ready': {
      const message = `Ready to share • ${formatBytes(status.file.byteCount)}`;
      return { tone: 'success', title: status.file.name, message };
    }
    case 'kept': {
      const message = `Sharing isn’t available, so it’s saved in ${status.location}.`;
      return { tone: 'success', title: status.file.name, message };
    }
    case 'cancelled':
      return { tone: 'cancelled', title: 'Export cancelled', message: 'No file was kept.' };
    case 'failed':
      return { tone: 'error', ...status.problem };
  }
}
