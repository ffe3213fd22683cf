import { StyleSheet, View } from 'react-native';

import { CHORDS, findChord } from '@/domain/music/chords';
import { applyChord, setVoicing } from '@/domain/patch/edits';
import type { Voicing } from '@/domain/patch/types';
import { useDialogs } from '@/modals/dialogStore';
import { usePatchEditor, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

import { Chip } from '../controls/Chip';
import { SegmentedControl, type SegmentOption } from '../controls/SegmentedControl';

const VOICING_OPTIONS: SegmentOption<Voicing>[] = [
  { value: 'close', label: 'Close' },
  { value: 'open', label: 'Open' },
];

export function ChordChips() {
  const edit = usePatchEditor((state) => state.edit);
  const activeChord = usePatchEditor(({ patch }) => findChord(patch.voices, patch.voicing));
  return (
    <View role="radiogroup" aria-label="Chord" style={styles.chips}>
      {CHORDS.map((chord) => (
        <Chip
          key={chord.name}
          role="radio"
          title={chord.label}
          label={chord.name}
          isActive={chord === activeChord}
          onPress={() => edit((patch) => applyChord(patch, chord))}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

export function VoicingControl() {
  const dialogs = useDialogs();
  const store = usePatchEditorStore();
  const voicing = usePatchEditor(({ patch }) => patch.voicing);

  function changeVoicing(nextVoicing: Voicing) {
    const { patch, edit } = store.getState();
    const result = setVoicing(patch, nextVoicing);
    if (result.ok) edit(() => result.value);
    else dialogs.showToast(result.message);
  }

  return (
    <SegmentedControl
      label="Voicing"
      options={VOICING_OPTIONS}
      value={voicing}
      onChange={changeVoicing}
      style={styles.voicing}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { flexGrow: 1 },
  voicing: { width: 132 },
});
