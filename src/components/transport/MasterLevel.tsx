import type { StyleProp, ViewStyle } from 'react-native';

import { useSettings } from '@/store/settingsStore';

import { MasterFader } from './MasterFader';

/** The fader of the app's stored master level. */
export function MasterLevel({ style }: { style?: StyleProp<ViewStyle> }) {
  const level = useSettings((state) => state.masterLevel);
  const setSetting = useSettings((state) => state.setSetting);
  return (
    <MasterFader
      level={level}
      onChange={(value) => setSetting('masterLevel', value)}
      style={style}
    />
  );
}
