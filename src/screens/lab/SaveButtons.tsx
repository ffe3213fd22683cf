import Bookmark from 'lucide-react-native/icons/bookmark';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useLab } from '@/store/lab';

export function SaveButtons() {
  const lab = useLab();
  const dialogs = useDialogs();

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
    </ButtonRow>
  );
}
