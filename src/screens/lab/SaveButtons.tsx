import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useSaveAsClipFlow } from '@/screens/compose/useSaveAsClipFlow';
import { useLab } from '@/store/lab';

export function SaveButtons() {
  const lab = useLab();
  const dialogs = useDialogs();
  const saveAsClip = useSaveAsClipFlow();

  function promptForPresetName() {
    dialogs.prompt({
      ...getNameField(lab.history.getState().present.name),
      title: 'Save preset',
      icon: Bookmark,
      onSubmit(name) {
        lab.saveCopy('preset', name);
        dialogs.showToast(`Saved “${name}” to your presets`);
      },
    });
  }

  return (
    <ButtonRow>
      <Button title="Save preset" icon={Bookmark} variant="tinted" onPress={promptForPresetName} />
      <Button title="Save as clip" icon={ChartNoAxesGantt} variant="tinted" onPress={saveAsClip} />
    </ButtonRow>
  );
}
