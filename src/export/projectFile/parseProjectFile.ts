import * as v from 'valibot';

import { MAX_PROJECT_FILE_BYTES } from '@/constants/limits';
import { createId } from '@/domain/common/id';
import { fail, type Result, succeed } from '@/domain/common/result';
import { createPatch } from '@/domain/patch/patches';
import type { Patch } from '@/domain/patch/types';
import { createProject, getLastClipEndBeat } from '@/domain/project/projects';
import type { Clip, Project, Track } from '@/domain/project/types';

import { findInconsistency } from './consistency';
import { describeIssue } from './problems';
import {
  type FileClip,
  type FilePatch,
  type FileTrack,
  headerSchema,
  PROJECT_FILE_VERSION,
  type ProjectFile,
  projectFileSchema,
} from './schema';

const BYTE_ORDER_MARK = /^\uFEFF/;
/** What a decoder yields for bytes that are not UTF-8, and for the zeros of UTF-16. */
const UNDECODED_CHARACTER = /[\uFFFD\0]/;

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_PROJECT_FILE_BYTES / 2 ** 20} MB, the limit for a project file.`;

function convertPatch({ rateCurve, voices, ...fields }: FilePatch): Patch {
  const patch = createPatch({
    ...fields,
    voices: voices.map(({ numerator, denominator, levelDb, pan, muted, midiNote }) =>
      midiNote == null
        ? { numerator, denominator, levelDb, pan, muted }
        : { numerator, denominator, levelDb, pan, muted, midiNote },
    ),
  });
  if (rateCurve?.length) patch.rateCurve = rateCurve.sort((a, b) => a.timeSeconds - b.timeSeconds);
  return patch;
}

function convertClip({ offsetSeconds, pulsesPerBeat, patch, ...fields }: FileClip): Clip {
  return {
    ...fields,
    id: createId(),
    offsetSeconds: offsetSeconds ?? 0,
    ...(pulsesPerBeat ? { pulsesPerBeat } : {}),
    patch: convertPatch(patch),
  };
}

function convertTrack(track: FileTrack): Track {
  const clips = track.clips.map(convertClip).sort((a, b) => a.startBeat - b.startBeat);
  return { ...track, id: createId(), clips };
}

function convertProject(file: ProjectFile): Project {
  const project: Project = {
    ...createProject(file.name),
    tempoBpm: file.tempoBpm,
    tracks: file.tracks.map(convertTrack),
    ratePoints: file.ratePoints
      .map((point) => ({ ...point, id: createId() }))
      .sort((a, b) => a.beat - b.beat),
  };
  return { ...project, lengthBeats: Math.max(file.lengthBeats, getLastClipEndBeat(project)) };
}

function parseJson(text: string): Result<unknown> {
  if (text.length > MAX_PROJECT_FILE_BYTES) return fail(FILE_TOO_LARGE_MESSAGE);
  if (text.trim() === '') return fail('This file is empty.');
  if (UNDECODED_CHARACTER.test(text)) {
    return fail('This file isn’t UTF-8 text. Choose an .overpulse.json file, saved as UTF-8.');
  }
  try {
    return succeed(JSON.parse(text.replace(BYTE_ORDER_MARK, '')));
  } catch (error) {
    const detail = (error as SyntaxError).message.replace(/\s+/g, ' ');
    return fail(`This file is damaged or isn’t a project: it isn’t valid JSON (${detail}).`);
  }
}

/** Validates a project file and returns a new project with ids of its own. */
export function parseProjectFile(text: string): Result<Project> {
  const json = parseJson(text);
  if (!json.ok) return json;
  if (!v.is(headerSchema, json.value)) {
    return fail('This file isn’t an Overpulse project: its “format” isn’t "overpulse-project".');
  }
  const { version } = json.value;
  if (typeof version === 'number' && version > PROJECT_FILE_VERSION) {
    return fail(
      `This project comes from a newer Overpulse (file version ${version}). Update the app to open it.`,
    );
  }

  const result = v.safeParse(projectFileSchema, json.value, { abortEarly: true });
  if (!result.success) return fail(describeIssue(result.issues[0]));
  const inconsistency = findInconsistency(result.output);
  return inconsistency ? fail(inconsistency) : succeed(convertProject(result.output));
}
