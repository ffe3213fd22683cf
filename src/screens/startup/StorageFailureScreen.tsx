import { Button } from '@/components/controls/Button';
import { useDialogs } from '@/modals/dialogStore';
import { type StorageFailure, useDeleteAllData, useStorage } from '@/store/storageStore';

import { FullScreenMessage } from '@/components/layout/FullScreenMessage';

const MESSAGES: Record<StorageFailure, { title: string; message: string }> = {
  newer: {
    title: 'Your work needs a newer Overpulse',
    message: 'It was saved by a later version and hasn’t been changed. Update the app to open it.',
  },
  damaged: {
    title: 'Your saved work can’t be read',
    message: 'The file that holds your projects and presets is damaged. Nothing has been deleted.',
  },
  unavailable: {
    title: 'Your saved work can’t be opened',
    message: 'Storage may be full. Free up some space and try again. Nothing has been deleted.',
  },
  notDeleted: {
    title: 'Some data couldn’t be deleted',
    message: 'Delete it again, or open the app with what is left.',
  },
};

export function StorageFailureScreen({ failure }: { failure: StorageFailure }) {
  const dialogs = useDialogs();
  const open = useStorage((state) => state.open);
  const deleteAllData = useDeleteAllData();

  function confirmDeletion() {
    dialogs.confirm({
      title: 'Delete everything and start over?',
      message:
        'All projects, presets and progress on this device are deleted. This can’t be undone.',
      confirmTitle: 'Delete everything',
      onConfirm: deleteAllData,
    });
  }

  return (
    <FullScreenMessage {...MESSAGES[failure]}>
      <Button title={failure === 'notDeleted' ? 'Open the app' : 'Try again'} onPress={open} />
      {failure !== 'unavailable' && (
        <Button title="Delete and start over" variant="plain" onPress={confirmDeletion} />
      )}
    </FullScreenMessage>
  );
}
