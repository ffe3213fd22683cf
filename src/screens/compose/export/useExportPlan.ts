import { useEffect, useState } from 'react';

import type { AudioEngine } from '@/audio/types';
import { planExport } from '@/export/planExport';
import type { ExportNotice, ExportRequest, PlanResult } from '@/export/types';

interface PlanEntry {
  key: string;
  result: PlanResult;
}

interface PlanState {
  /** Null until the plan is known, or if planning fails. */
  result: PlanResult | null;
  /** Those of the last MIDI plan until the next is known, so that the sheet resizes only once. */
  notices: ExportNotice[];
}

/** Plans `request` in the background. */
export function useExportPlan(engine: AudioEngine, request: ExportRequest): PlanState {
  const [entry, setEntry] = useState<PlanEntry | null>(null);
  const { project, format, sampleRate, midiMode } = request;
  const { startBeat, endBeat } = request.range ?? {};
  const key = [format, sampleRate, midiMode, startBeat, endBeat].join();

  useEffect(() => {
    const controller = new AbortController();
    const range = startBeat === undefined || endBeat === undefined ? null : { startBeat, endBeat };
    planExport(engine, { project, format, sampleRate, midiMode, range }, controller.signal).then(
      (result) => controller.signal.aborted || setEntry({ key, result }),
      // The export itself plans again, and reports the failure.
      () => undefined,
    );
    return () => controller.abort();
  }, [engine, key, project, format, sampleRate, midiMode, startBeat, endBeat]);

  return {
    result: entry?.key === key ? entry.result : null,
    notices: format === 'midi' && entry?.result.ok ? entry.result.plan.notices : [],
  };
}
