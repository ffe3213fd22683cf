import { useNavigation } from '@react-navigation/native';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Plus from 'lucide-react-native/icons/plus';

import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useComposeStores } from '@/store/compose/composeStores';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useLab } from '@/store/lab';

import { describeProject } from './projectList/describeProject';
import { useProjectOpener } from './useProjectOpener';

/** Returns the Lab's "Save as clip": it asks for a name, finds a project, and opens its clip picker. */
export function useSaveAsClipFlow(): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const lab = useLab();
  const { projects } = useComposeStores();

  function showClipPicker(session: ProjectSession) {
    session.openClipPicker();
    navigation.navigate('Compose', { screen: 'Timeline', initial: false, pop: true });
  }

  const { promptForNewProject, openProject } = useProjectOpener(showClipPicker);

  function chooseProject() {
    const { session, summaries } = projects.getState();
    if (session) return showClipPicker(session);
    if (summaries.length === 0) return promptForNewProject();
    dialogs.showMenu({
      title: 'Add it to a project',
      actions: [
        { title: 'New project', icon: Plus, onPress: promptForNewProject },
        ...summaries.map((summary) => ({
          title: summary.name,
          icon: ChartNoAxesGantt,
          detail: describeProject(summary, Date.now()),
          onPress: () => void openProject(summary.id),
        })),
      ],
    });
  }

  return () =>
    dialogs.prompt({
      ...getNameField(lab.history.getState().present.name),
      title: 'Save as clip',
      icon: ChartNoAxesGantt,
      onSubmit(name) {
        lab.saveCopy('savedClip', name);
        chooseProject();
      },
    });
}
