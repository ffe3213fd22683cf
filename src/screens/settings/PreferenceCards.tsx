import AudioLines from 'lucide-react-native/icons/audio-lines';
import Palette from 'lucide-react-native/icons/palette';
import Piano from 'lucide-react-native/icons/piano';
import { StyleSheet } from 'react-native';

import { BUFFER_SIZES } from '@/audio/types';
import { SegmentedControl, type SegmentOption } from '@/components/controls/SegmentedControl';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { REVERB_OPTIONS } from '@/domain/patch/patches';
import { type Appearance, useSettings } from '@/store/settingsStore';

const BUFFER_OPTIONS = BUFFER_SIZES.map((value) => ({ value, label: String(value) }));
const APPEARANCE_OPTIONS: SegmentOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AudioCard() {
  const bufferFrames = useSettings((state) => state.bufferFrames);
  const defaultReverb = useSettings((state) => state.defaultReverb);
  const setSetting = useSettings((state) => state.setSetting);
  return (
    <Card title="Audio" icon={AudioLines}>
      <SettingRow title="Buffer size" description="Raise it if sound crackles">
        <SegmentedControl
          label="Buffer size"
          options={BUFFER_OPTIONS}
          value={bufferFrames}
          onChange={(value) => setSetting('bufferFrames', value)}
          style={styles.bufferControl}
        />
      </SettingRow>
      <Divider />
      <SettingRow title="Default reverb" description="For each new patch in the Lab" />
      <SegmentedControl
        label="Default reverb"
        options={REVERB_OPTIONS}
        value={defaultReverb}
        onChange={(value) => setSetting('defaultReverb', value)}
      />
    </Card>
  );
}

export function MidiCard() {
  return (
    <Card title="MIDI" icon={Piano}>
      <SettingRow
        title="Pitch-bend range: ±2 semitones"
        description="Each voice is tuned by pitch bend on its own channel. Set the receiving instrument to ±2 and keep its MIDI channels separate."
      />
    </Card>
  );
}

export function AppearanceCard() {
  const appearance = useSettings((state) => state.appearance);
  const setSetting = useSettings((state) => state.setSetting);
  return (
    <Card title="Appearance" icon={Palette}>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => setSetting('appearance', value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bufferControl: { width: 152 },
});
