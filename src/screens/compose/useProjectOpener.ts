import FolderPlus from 'lucide-react-native/icons/folder-plus';

import { getNumberedName } from '@/domain/project/projects';
import { createStarterProject } from '@/domain/project/starterProject';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useComposeStores } from '@/store/compose/composeStores';
import type { ProjectSession } from '@/store/compose/projectSession';

export const READ_FAILURE_MESSAGE = 'This project couldn’t be read. Nothing was changed.';

/** The two ways to get an open project. Both end in `onOpened`. */
export function useProjectOpener(onOpened: (session: ProjectSession) => void) {
  const { projects } = useComposeStores();
  const dialogs = useDialogs();

  function promptForNewProject() {
    const { summaries, addProject } = projects.getState();
    dialogs.prompt({
      ...getNameField(getNumberedName('Project', summaries)),
      title: 'New project',
      icon: FolderPlus,
      submitTitle: 'Create',
      onSubmit: (name) => onOpened(addProject(createStarterProject(name))),
    });
  }

  function openProject(projectId: string): Promise<void> {
    return projects
      .getState()
      .openProject(projectId)
      .then(
        (session) => void (session && onOpened(session)),
        () => dialogs.showToast(READ_FAILURE_MESSAGE),
      );
  }

  return { promptForNewProject, openProject };
}
