import type { MidiMode } from '@/audio/types';
import type { BeatRange, Project } from '@/domain/project/types';
import type { FileType, FileWriter } from '@/services/fileTypes';

export const SAMPLE_RATES = [44_100, 48_000] as const;
export type SampleRate = (typeof SAMPLE_RATES)[number];
export const DEFAULT_SAMPLE_RATE: SampleRate = 48_000;

export type ExportFormat = 'wav' | 'midi' | 'project';

export const FILE_TYPES: Record<ExportFormat, FileType & { extension: string }> = {
  wav: { extension: '.wav', mimeType: 'audio/x-wav', uti: 'com.microsoft.waveform-audio' },
  midi: { extension: '.mid', mimeType: 'audio/midi', uti: 'public.midi-audio' },
  project: { extension: '.overpulse.json', mimeType: 'application/json', uti: 'public.json' },
};

export interface ExportRequest {
  project: Project;
  format: ExportFormat;
  /** Null for the whole project. A project file is always whole. */
  range: BeatRange | null;
  sampleRate: SampleRate;
  midiMode: MidiMode;
}

/** Why an export cannot be made, in the user's words. */
export interface ExportProblem {
  title: string;
  message: string;
}

/** Something that the user must know about a file that can be made. */
export interface ExportNotice extends ExportProblem {
  kind: 'omission' | 'ports';
  /** One line for each affected clip. */
  details: string[];
}

/** What an export will produce, known before anything is written. */
export interface ExportPlan {
  estimatedBytes: number;
  /** An upper bound of the file's size. */
  requiredBytes: number;
  notices: ExportNotice[];
  /** True for a MIDI file that would hold its tracks but no note. */
  hasNoNotes?: boolean;
  /** Returns early, without an error, once the signal that made the plan is aborted. */
  write(writer: FileWriter, onProgress: (fraction: number) => void): Promise<void>;
}

export type PlanResult = { ok: true; plan: ExportPlan } | { ok: false; problem: ExportProblem };
