import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { LibraryKind, Patch } from '@/domain/patch/types';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useLibrary } from '@/store/libraryStore';

import { PatchRow } from './PatchRow';
import { PreviewButton } from './PreviewButton';

interface LibraryRowProps {
  patch: Patch;
  /** Where the user's own patch is stored. Without it the row is read-only. */
  kind?: LibraryKind;
  actionName: string;
  onPress(): void;
}

/** A patch row with a preview and, for the user's own patches, Rename and Delete. */
export function LibraryRow({ patch, kind, actionName, onPress }: LibraryRowProps) {
  const dialogs = useDialogs();
  const renamePatch = useLibrary((state) => state.renamePatch);
  const removePatch = useLibrary((state) => state.removePatch);

  function showMenu(storedKind: LibraryKind) {
    const promptForName = () =>
      dialogs.prompt({
        ...getNameField(patch.name),
        title: 'Rename',
        onSubmit: (name) => renamePatch(storedKind, patch, name),
      });
    const confirmDeletion = () =>
      dialogs.confirm({
        title: `Delete “${patch.name}”?`,
        message: 'This can’t be undone. Clips already in a project keep their own copy.',
        confirmTitle: 'Delete',
        onConfirm: () => removePatch(storedKind, patch.id),
      });
    dialogs.showMenu({
      title: patch.name,
      actions: [
        { title: 'Rename', icon: Pencil, onPress: promptForName },
        { title: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <PatchRow
      patch={patch}
      actionName={actionName}
      onPress={onPress}
      onShowMenu={kind && (() => showMenu(kind))}
    >
      <PreviewButton patch={patch} />
    </PatchRow>
  );
}
