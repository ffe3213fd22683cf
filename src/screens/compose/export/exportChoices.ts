import type { MidiMode } from '@/audio/types';
import { BEATS_PER_BAR } from '@/constants/limits';
import { formatPosition } from '@/domain/project/positions';
import type { BeatRange, Project } from '@/domain/project/types';
import {
  DEFAULT_SAMPLE_RATE,
  type ExportFormat,
  type ExportRequest,
  type SampleRate,
} from '@/export/types';

export interface ExportChoices {
  format: ExportFormat;
  sampleRate: SampleRate;
  midiMode: MidiMode;
  scope: 'project' | 'selection';
}

export const DEFAULT_CHOICES: ExportChoices = {
  format: 'wav',
  sampleRate: DEFAULT_SAMPLE_RATE,
  midiMode: 'auto',
  scope: 'project',
};

export function createRequest(
  project: Project,
  selection: BeatRange | null,
  { scope, ...choices }: ExportChoices,
): ExportRequest {
  const hasRange = scope === 'selection' && choices.format !== 'project';
  return { ...choices, project, range: hasRange ? selection : null };
}

/** "Bars 1–8" or "Bar 3" for whole bars; otherwise "2:3 to 4:1". */
export function formatRange({ startBeat, endBeat }: BeatRange): string {
  const firstBar = startBeat / BEATS_PER_BAR + 1;
  const lastBar = endBeat / BEATS_PER_BAR;
  if (!Number.isInteger(firstBar) || !Number.isInteger(lastBar)) {
    return `${formatPosition(startBeat)} to ${formatPosition(endBeat)}`;
  }
  return firstBar === lastBar ? `Bar ${firstBar}` : `Bars ${firstBar}–${lastBar}`;
}
