import { getClipEndBeat } from './mixing';
import type { Project } from './types';

/** A miniature divides the project's length into this many columns. */
export const MINIATURE_COLUMN_COUNT = 32;

/** The columns that one or more clips of a track cover. */
export interface MiniatureBlock {
  trackIndex: number;
  startColumn: number;
  endColumn: number;
}

/** What the project list shows. Its size does not grow with the number of clips. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'tempoBpm' | 'lengthBeats' | 'updatedAt'
> {
  /** Distinct, and ordered by track and column. */
  blocks: MiniatureBlock[];
}

export function summarizeProject(project: Project): ProjectSummary {
  const { id, name, tempoBpm, lengthBeats, updatedAt } = project;
  const getColumn = (beat: number) => Math.round((beat * MINIATURE_COLUMN_COUNT) / lengthBeats);
  const blocks: MiniatureBlock[] = [];
  project.tracks.forEach((track, trackIndex) => {
    for (const clip of track.clips) {
      const startColumn = getColumn(clip.startBeat);
      const endColumn = getColumn(getClipEndBeat(clip));
      const last = blocks.at(-1);
      const isRepeated =
        last?.trackIndex === trackIndex &&
        last.startColumn === startColumn &&
        last.endColumn === endColumn;
      if (!isRepeated) blocks.push({ trackIndex, startColumn, endColumn });
    }
  });
  return { id, name, tempoBpm, lengthBeats, updatedAt, blocks };
}
