import { createStore, type StoreApi } from 'zustand';

import { copyProject } from '@/domain/project/projects';
import { type ProjectSummary, summarizeProject } from '@/domain/project/summary';
import type { Project } from '@/domain/project/types';

import type { CoreStores } from '../coreStores';
import { createProjectRepository } from './projectRepository';
import { createProjectSession, type ProjectSession } from './projectSession';

/** The asynchronous actions reject if the database cannot be read. */
export interface ProjectsState {
  /** The latest change first. */
  summaries: ProjectSummary[];
  /** The project that was opened last. It stays open, and may play, behind the list. */
  session: ProjectSession | null;
  /** Stores a new project at once and opens it. */
  addProject(project: Project): ProjectSession;
  /** Resolves to null if the project is gone, or if another was opened meanwhile. */
  openProject(projectId: string): Promise<ProjectSession | null>;
  renameProject(projectId: string, name: string): Promise<void>;
  duplicateProject(projectId: string): Promise<void>;
  deleteProject(projectId: string): void;
}

export type ProjectsStore = StoreApi<ProjectsState>;

export function createProjectsStore(summaries: ProjectSummary[], core: CoreStores): ProjectsStore {
  const repository = createProjectRepository(core.database, core.autosave);
  const { flush } = core.autosave.getState();
  const { setSetting } = core.settings.getState();
  let requestedProjectId: string | null = null;

  return createStore<ProjectsState>((set, get) => {
    const isListed = (projectId: string) => get().summaries.some(({ id }) => id === projectId);
    const omitSummary = (projectId: string) => get().summaries.filter(({ id }) => id !== projectId);

    function putSummary(project: Project) {
      set({ summaries: [summarizeProject(project), ...omitSummary(project.id)] });
    }

    function saveNow(project: Project, previous: Project | null) {
      const stamped = { ...project, updatedAt: Date.now() };
      repository.save(stamped, previous);
      putSummary(stamped);
      void flush();
    }

    /** The summary follows at the commit, so that a drag does not rebuild it at every step. */
    function scheduleSave(project: Project, previous: Project) {
      const stamped = { ...project, updatedAt: Date.now() };
      repository.save(stamped, previous, () => {
        if (isListed(stamped.id)) putSummary(stamped);
      });
    }

    function startSession(project: Project): ProjectSession {
      const session = createProjectSession(project, core);
      session.history.subscribe(({ present }, { present: previous }) => {
        // A closing screen may still finish an edit after its project was deleted.
        if (present === previous || get().session !== session) return;
        scheduleSave(present, previous);
        setSetting('lastTempoBpm', present.tempoBpm);
      });
      get().session?.dispose();
      set({ session });
      setSetting('lastProjectId', project.id);
      setSetting('lastTempoBpm', project.tempoBpm);
      return session;
    }

    function getOpenSession(projectId: string): ProjectSession | null {
      const { session } = get();
      return session?.projectId === projectId ? session : null;
    }

    async function loadListedProject(projectId: string): Promise<Project | null> {
      const project = getOpenSession(projectId)?.getProject() ?? (await repository.load(projectId));
      return isListed(projectId) ? project : null;
    }

    return {
      summaries,
      session: null,

      addProject(project) {
        requestedProjectId = project.id;
        saveNow(project, null);
        return startSession(project);
      },

      async openProject(projectId) {
        requestedProjectId = projectId;
        const project = await loadListedProject(projectId);
        if (!project || requestedProjectId !== projectId) return null;
        return getOpenSession(projectId) ?? startSession(project);
      },

      async renameProject(projectId, name) {
        const project = await loadListedProject(projectId);
        if (!project || project.name === name) return;
        const renamed = { ...project, name };
        getOpenSession(projectId)
          ?.history.getState()
          .edit(() => renamed);
        saveNow(renamed, project);
      },

      async duplicateProject(projectId) {
        const project = await loadListedProject(projectId);
        if (project) saveNow(copyProject(project), null);
      },

      deleteProject(projectId) {
        const session = getOpenSession(projectId);
        repository.remove(projectId);
        set({ summaries: omitSummary(projectId) });
        if (session) {
          session.dispose();
          set({ session: null });
          setSetting('lastProjectId', null);
        }
        void flush();
      },
    };
  });
}
