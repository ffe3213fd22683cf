import type { AudioEngine, RenderRequest } from '@/audio/types';

import { getExportRange } from '../exportRange';
import type { ExportNotice, ExportProblem, ExportRequest, PlanResult } from '../types';
import { assignChannels } from './assignChannels';
import { EVENT_RECORD_BYTES, MidiFileEncoder } from './MidiFileEncoder';
import { decodeOmissions, describeOmissions, type Omission } from './omissions';

/**
 * A file's tracks follow one another, so they are held in memory until the last event. This bounds
 * them at about 200 MB, and admits two hours of 128 voices at the fastest rhythm.
 */
const MAX_EVENT_COUNT = 50_000_000;
/** Most delta times take one byte. */
const TYPICAL_EVENT_BYTES = 4.2;
/** Only a rest of 17 beats needs a third delta byte; `MAX_HEADER_BYTES` covers the few there are. */
const MAX_EVENT_BYTES = 5;
const TYPICAL_HEADER_BYTES = 100;
const MAX_HEADER_BYTES = 32 * 1024;

const TOO_MANY_EVENTS: ExportProblem = {
  title: 'Too many MIDI events',
  message: `A MIDI file can hold ${MAX_EVENT_COUNT / 1e6} million events. Export a shorter range, or mute some tracks.`,
};
const PORTS_NOTICE: ExportNotice = {
  kind: 'ports',
  title: 'More than 16 channels',
  message: 'Each track gets its own MIDI port. Load each track on its own instrument.',
  details: [],
};

type Renderer = Pick<AudioEngine, 'render'>;
type MidiRender = Omit<RenderRequest, 'content' | 'onChunk'>;

/** Stops counting once the count is past `MAX_EVENT_COUNT`. */
async function countEvents(engine: Renderer, render: MidiRender): Promise<number> {
  const controller = new AbortController();
  let eventCount = 0;
  await engine.render({
    ...render,
    content: 'midiEvents',
    signal: controller.signal,
    onChunk(bytes) {
      eventCount += bytes.length / EVENT_RECORD_BYTES;
      if (eventCount > MAX_EVENT_COUNT || render.signal?.aborted) controller.abort();
    },
  });
  return eventCount;
}

async function findOmissionNotices(engine: Renderer, render: MidiRender): Promise<ExportNotice[]> {
  const omissionsByChunk: Omission[][] = [];
  await engine.render({
    ...render,
    content: 'midiOmissions',
    onChunk: (bytes) => void omissionsByChunk.push(decodeOmissions(bytes)),
  });
  return describeOmissions(render.project, omissionsByChunk.flat());
}

export async function planMidi(
  engine: Renderer,
  request: ExportRequest,
  signal?: AbortSignal,
): Promise<PlanResult> {
  const { project, sampleRate, midiMode } = request;
  const range = getExportRange(request);
  const assignment = assignChannels(project, range);
  const midiChannels = assignment.channels;
  const render: MidiRender = { project, range, sampleRate, midiMode, midiChannels, signal };

  const eventCount = await countEvents(engine, render);
  if (eventCount > MAX_EVENT_COUNT) return { ok: false, problem: TOO_MANY_EVENTS };
  const omissionNotices = await findOmissionNotices(engine, render);

  return {
    ok: true,
    plan: {
      estimatedBytes: TYPICAL_HEADER_BYTES + Math.round(eventCount * TYPICAL_EVENT_BYTES),
      requiredBytes: MAX_HEADER_BYTES + eventCount * MAX_EVENT_BYTES,
      notices: assignment.usesPorts ? [...omissionNotices, PORTS_NOTICE] : omissionNotices,
      hasNoNotes: eventCount === 0,
      async write(writer, onProgress) {
        const encoder = new MidiFileEncoder(project, range, assignment);
        let encodedCount = 0;
        await engine.render({
          ...render,
          content: 'midiEvents',
          onChunk(bytes) {
            encoder.addRecords(bytes);
            encodedCount += bytes.length / EVENT_RECORD_BYTES;
            onProgress(encodedCount / eventCount);
          },
        });
        if (signal?.aborted) return;
        for (const bytes of encoder.finish()) writer.append(bytes);
      },
    },
  };
}
