import { playResultHaptic } from '@/components/haptics';
import { type Result, succeed } from '@/domain/common/result';
import type { Project } from '@/domain/project/types';
import { useDialogs } from '@/modals/dialogStore';
import type { ProjectSession } from '@/store/compose/projectSession';

type ProjectEdit = (project: Project) => Project | Result<Project>;

/**
 * Returns a function that applies an edit as an undo step, or shows why it was refused. That
 * function returns whether the edit was accepted.
 */
export function useProjectEdit(session: ProjectSession): (change: ProjectEdit) => boolean {
  const dialogs = useDialogs();
  return (change) => {
    const outcome = change(session.getProject());
    const result = 'ok' in outcome ? outcome : succeed(outcome);
    if (result.ok) {
      session.history.getState().edit(() => result.value);
    } else {
      playResultHaptic(false);
      dialogs.showToast(result.message);
    }
    return result.ok;
  };
}
