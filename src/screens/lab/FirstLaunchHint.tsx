import Ear from 'lucide-react-native/icons/ear';

import { Banner } from '@/components/layout/Banner';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';
import { useSettings } from '@/store/settingsStore';

/** Leads a new user to the app's one idea with a single tap. */
export function FirstLaunchHint() {
  const isDismissed = useSettings((state) => state.isHintDismissed);
  const setSetting = useSettings((state) => state.setSetting);
  const toggleGlide = usePatchEditor((state) => state.toggleGlide);
  if (isDismissed) return null;

  const dismissHint = () => setSetting('isHintDismissed', true);

  function startGlide() {
    dismissHint();
    void toggleGlide();
  }

  return (
    <Banner
      tone="hint"
      icon={Ear}
      title="A pulse can become a tone"
      message="All it takes is speed."
      action={{ title: 'Hear it', onPress: startGlide }}
      onDismiss={dismissHint}
    />
  );
}
