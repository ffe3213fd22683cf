import { createProject } from './projects';
import { createTrack } from './trackEdits';
import type { Project } from './types';

const TRACK_NAMES = ['Track 1', 'Track 2', 'Track 3'];

/** What "New project" creates: a few empty tracks to layer clips on. */
export function createStarterProject(name: string): Project {
  return { ...createProject(name), tracks: TRACK_NAMES.map(createTrack) };
}
