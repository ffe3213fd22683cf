import Database from 'lucide-react-native/icons/database';

import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { useDialogs } from '@/modals/dialogStore';
import { useLearn } from '@/store/learn/learnStore';
import { useDeleteAllData } from '@/store/storageStore';

export function DataCard() {
  const dialogs = useDialogs();
  const resetProgress = useLearn((state) => state.resetProgress);
  const deleteAllData = useDeleteAllData();

  function confirmReset() {
    dialogs.confirm({
      title: 'Reset learn progress?',
      message:
        'Your ticks, practice scores and threshold are cleared. Projects and presets are kept.',
      confirmTitle: 'Reset',
      onConfirm() {
        resetProgress();
        dialogs.showToast('Learn progress reset');
      },
    });
  }

  function confirmDeletion() {
    dialogs.confirm({
      title: 'Delete all data?',
      message:
        'Every project, preset, clip and export that Overpulse keeps on this device is deleted, along with your progress and settings. This can’t be undone.',
      confirmTitle: 'Delete all',
      onConfirm: deleteAllData,
    });
  }

  return (
    <Card title="Your data" icon={Database}>
      <SettingRow
        title="Reset learn progress"
        description="Start the course and practice afresh"
        onPress={confirmReset}
      />
      <Divider />
      <SettingRow
        title="Delete all data"
        description="Projects, presets, exports, progress and settings"
        color="error"
        onPress={confirmDeletion}
      />
    </Card>
  );
}
