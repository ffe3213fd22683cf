import type { AudioEngine } from '@/audio/types';
import { convertBeatsToSeconds } from '@/domain/project/time';

import { getAudibleTracks, getExportRange, hasReverb, MAX_TAIL_SECONDS } from '../exportRange';
import type { ExportPlan, ExportRequest } from '../types';
import { createWavHeader, WAV_FRAME_BYTES, WAV_HEADER_BYTES } from './wavHeader';

/** Only a whole project with reverb goes on past its last beat. */
export function hasReverbTail({ project, range }: ExportRequest): boolean {
  return range === null && getAudibleTracks(project).some((track) => track.clips.some(hasReverb));
}

export function planWav(
  engine: Pick<AudioEngine, 'render'>,
  request: ExportRequest,
  signal?: AbortSignal,
): ExportPlan {
  const { project, sampleRate } = request;
  const range = getExportRange(request);
  const countBytes = (seconds: number) => Math.round(seconds * sampleRate) * WAV_FRAME_BYTES;
  const rangeBytes = countBytes(
    convertBeatsToSeconds(range.endBeat - range.startBeat, project.tempoBpm),
  );
  const maxTailBytes = hasReverbTail(request) ? countBytes(MAX_TAIL_SECONDS) : 0;

  return {
    estimatedBytes: WAV_HEADER_BYTES + rangeBytes,
    requiredBytes: WAV_HEADER_BYTES + rangeBytes + maxTailBytes,
    notices: [],
    async write(writer, onProgress) {
      let dataByteCount = 0;
      writer.append(createWavHeader(sampleRate, 0));
      await engine.render({
        project,
        range,
        sampleRate,
        signal,
        content: request.range ? 'pcm' : 'pcmWithTail',
        onChunk(bytes) {
          writer.append(bytes);
          dataByteCount += bytes.length;
          onProgress(Math.min(1, dataByteCount / rangeBytes));
        },
      });
      // The tail's length is known only now.
      writer.overwrite(0, createWavHeader(sampleRate, dataByteCount));
    },
  };
}
