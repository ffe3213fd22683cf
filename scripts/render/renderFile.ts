import fs from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createAudioEngine } from '@/audio/createAudioEngine';
import type { AudioEngine } from '@/audio/types';
import { MAX_PROJECT_FILE_BYTES } from '@/constants/limits';
import type { Project } from '@/domain/project/types';
import { type ExportOutcome, exportProject } from '@/export/exportProject';
import { FILE_TOO_LARGE_MESSAGE, parseProjectFile } from '@/export/projectFile';

import { createNodeEngineModule, loadEngineWasm } from '../../dev/engine/nodeEngineModule';
import { WasmExporter } from '../../dev/engine/WasmExporter';
import { createNodeFileStorage } from '../../dev/files/nodeFileStorage';
import { type RenderArguments, resolveRange } from './renderArguments';

/** Throws an error whose message names the file and what is wrong with it. */
function readProjectFile(filePath: string): Project {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Error(`${filePath}: No such file.`);
  if (stats.size > MAX_PROJECT_FILE_BYTES)
    throw new Error(`${filePath}: ${FILE_TOO_LARGE_MESSAGE}`);
  const result = parseProjectFile(fs.readFileSync(filePath, 'utf8'));
  if (!result.ok) throw new Error(`${filePath}: ${result.message}`);
  return result.value;
}

async function createEngine(): Promise<AudioEngine> {
  const exporter = new WasmExporter(await loadEngineWasm());
  // Every chunk uses one buffer: V8 lets tens of megabytes of dead ones pile up before it collects.
  let chunkBuffer: Uint8Array | undefined;
  return createAudioEngine({
    ...(await createNodeEngineModule()),
    createExport: async (snapshot, options) => exporter.createExport(snapshot, options),
    async readExport(handle, capacity) {
      // The engine shares the main thread here, so signal handlers run only between chunks.
      await setImmediate();
      chunkBuffer ??= new Uint8Array(capacity);
      return exporter.readExport(handle, capacity, chunkBuffer);
    },
    destroyExport: async (handle) => exporter.destroyExport(handle),
  });
}

/** Throws on bad input, before the engine is built or any file is created. */
export async function renderFile(
  args: RenderArguments,
  signal?: AbortSignal,
): Promise<ExportOutcome> {
  const { format, sampleRate, midiMode } = args;
  const project = readProjectFile(args.inputPath);
  const range = resolveRange(args, project.lengthBeats);
  const { dir: outputDirectory, base: fileName } = path.parse(args.outputPath);
  if (!fs.existsSync(outputDirectory)) throw new Error(`${outputDirectory}: No such directory.`);

  return exportProject(
    { project, format, range, sampleRate, midiMode },
    {
      engine: await createEngine(),
      storage: createNodeFileStorage(outputDirectory),
      fileName,
      signal,
    },
  );
}
