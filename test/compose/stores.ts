import { loadComposeStores } from '@/store/compose/composeStores';

import { createTestStores } from '../support/createTestStores';

/** The Compose stores on real SQLite. `restart` starts again on what has been committed. */
async function startCompose(databaseService?) {
  const core = await createTestStores(databaseService);
  const { projects } = await loadComposeStores(core);
  return {
    ...core,
    projects,
    flush: core.autosave.getState().flush,
    restart: () => startCompose(core.databaseService),
  };
}

export async function startSession(project) {
  const app = await startCompose();
  const session = app.projects.getState().addProject(project);
  await app.flush();
  return { ...app, session, edit: session.history.getState().edit };
}
