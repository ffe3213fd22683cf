import { loadProject } from '@/db/projects/load';
import { deleteProject, saveProject } from '@/db/projects/save';
import type { Database } from '@/db/types';
import type { Project } from '@/domain/project/types';

import type { AutosaveStore } from '../autosaveStore';

interface UnsavedProject {
  latest: Project;
  /** What the database holds; null until a new project's first commit. */
  saved: Project | null;
}

export interface ProjectRepository {
  /** Returns the latest version, also while its save is pending or has failed. */
  load(projectId: string): Promise<Project | null>;
  /** Schedules an autosave. `previous` is the version that was edited; null for a new project. */
  save(project: Project, previous: Project | null, onSaved?: () => void): void;
  remove(projectId: string): void;
}

export function createProjectRepository(
  database: Database,
  autosave: AutosaveStore,
): ProjectRepository {
  const { schedule } = autosave.getState();
  const unsavedProjects = new Map<string, UnsavedProject>();
  const getTaskKey = (projectId: string) => `project:${projectId}`;

  return {
    async load(projectId) {
      const getUnsaved = () => unsavedProjects.get(projectId)?.latest;
      const project = getUnsaved() ?? (await database.read((sql) => loadProject(sql, projectId)));
      // A save that was scheduled during the read is queued behind it.
      return getUnsaved() ?? project;
    },

    save(project, previous, onSaved) {
      const entry = unsavedProjects.get(project.id) ?? { latest: project, saved: previous };
      entry.latest = project;
      unsavedProjects.set(project.id, entry);
      schedule(getTaskKey(project.id), {
        write: (sql) => saveProject(sql, project, entry.saved),
        onSaved() {
          entry.saved = project;
          if (entry.latest !== project) return;
          unsavedProjects.delete(project.id);
          onSaved?.();
        },
      });
    },

    remove(projectId) {
      unsavedProjects.delete(projectId);
      schedule(getTaskKey(projectId), { write: (sql) => deleteProject(sql, projectId) });
    },
  };
}
