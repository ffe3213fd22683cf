import { useEffect, useState } from 'react';

import type { AudioEngine } from '@/audio/types';
import { planExport } from '@/export/planExport';
import type { ExportRequest, PlanResult } from '@/export/types';

interface PlanEntry {
  key: string;
  result: PlanResult;
}

/** Plans `request` in the background. Returns null until the plan is known, or if planning fails. */
export function useExportPlan(engine: AudioEngine, request: ExportRequest): PlanResult | null {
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

  return entry?.key === key ? entry.result : null;
}
