import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl, type SegmentOption } from '@/components/controls/SegmentedControl';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { PatchRow } from '@/components/library/PatchRow';
import { ChordChips, VoicingControl } from '@/components/patchEditor/ChordControls';
import { ReverbControls } from '@/components/patchEditor/ReverbControls';
import { MasterFader } from '@/components/transport/MasterFader';
import { formatPercent } from '@/domain/common/format';
import { findChord } from '@/domain/music/chords';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import { createPatch, REVERB_LABELS } from '@/domain/patch/patches';
import type { Patch } from '@/domain/patch/types';
import type { InputMode } from '@/plugin/types';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';
import { usePlugin } from '@/store/plugin/pluginStore';

import { Disclosure } from './Disclosure';

const INPUT_MODES: Record<InputMode, SegmentOption<InputMode> & { description: string }> = {
  patch: {
    value: 'patch',
    label: 'Whole patch',
    description: 'The latest incoming note sets the base rate of the whole patch.',
  },
  voicePerNote: {
    value: 'voicePerNote',
    label: 'Voice per note',
    description:
      'Each incoming note plays one voice with its channel’s bend, so recorded Pitched MIDI is in tune.',
  },
};

function describeReverb({ reverbType, reverbMix }: Patch): string {
  const label = REVERB_LABELS[reverbType];
  return reverbType === 'off' ? label : `${label} ${formatPercent(reverbMix)}`;
}

/** The controls that are set less often, each folded into one row. */
export function PluginSections() {
  const chordName = usePatchEditor(({ patch }) => findChord(patch.voices, patch.voicing)?.name);
  const reverbSummary = usePatchEditor(({ patch }) => describeReverb(patch));
  const patchName = usePatchEditor(({ patch }) => patch.name);
  const inputMode = usePlugin((state) => state.settings.inputMode);
  const masterLevel = usePlugin((state) => state.settings.masterLevel);
  const changeSettings = usePlugin((state) => state.changeSettings);

  return (
    <Card style={styles.card}>
      <Disclosure title="Chord" icon={Layers} summary={chordName}>
        <ChordChips />
        <SettingRow title="Voicing">
          <VoicingControl />
        </SettingRow>
      </Disclosure>
      <Divider />
      <Disclosure title="Reverb" icon={Waves} summary={reverbSummary}>
        <ReverbControls />
      </Disclosure>
      <Divider />
      <Disclosure title="Presets" icon={Library} summary={patchName}>
        <PresetList />
      </Disclosure>
      <Divider />
      <Disclosure title="MIDI input" icon={Piano} summary={INPUT_MODES[inputMode].label}>
        <SegmentedControl
          label="Input mode"
          options={Object.values(INPUT_MODES)}
          value={inputMode}
          onChange={(mode) => changeSettings({ inputMode: mode })}
        />
        <AppText variant="caption" color="textSecondary">
          {INPUT_MODES[inputMode].description}
        </AppText>
      </Disclosure>
      <Divider />
      <Disclosure title="Level" icon={Volume2} summary={formatPercent(masterLevel)}>
        <MasterFader
          level={masterLevel}
          onChange={(level) => changeSettings({ masterLevel: level })}
        />
      </Disclosure>
    </Card>
  );
}

/** Reads the app's presets anew each time that it opens. */
function PresetList() {
  const adapter = usePlugin((state) => state.adapter);
  const [userPresets] = useState(() => adapter.readPresets());
  return (
    <>
      {userPresets.length > 0 && <PresetGroup title="Yours" presets={userPresets} />}
      <PresetGroup title="Factory" presets={FACTORY_PRESETS} />
    </>
  );
}

function PresetGroup({ title, presets }: { title: string; presets: readonly Patch[] }) {
  const edit = usePatchEditor((state) => state.edit);
  return (
    <View>
      <AppText variant="caption" color="textSecondary" role="heading">
        {title}
      </AppText>
      {presets.map((preset) => (
        <PatchRow
          key={preset.id}
          patch={preset}
          actionName="Load"
          onPress={() => edit(() => createPatch(preset))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
