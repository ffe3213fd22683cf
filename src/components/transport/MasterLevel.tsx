import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSettings } from '@/store/settingsStore';

import { MasterFader } from './MasterFader';

/** The fader of the app's stored master level. */
export function MasterLevel({ style }: { style?: StyleProp<ViewStyle> }) {
  // The fader moves itself during a drag, so it needs no new level until the drag ends.
  const [dragStartLevel, setDragStartLevel] = useState<number | null>(null);
  const level = useSettings((state) => dragStartLevel ?? state.masterLevel);
  const setSetting = useSettings((state) => state.setSetting);
  return (
    <MasterFader
      level={level}
      onChange={(value) => setSetting('masterLevel', value)}
      onGestureStart={() => setDragStartLevel(level)}
      onGestureEnd={() => setDragStartLevel(null)}
      style={style}
    />
  );
}
