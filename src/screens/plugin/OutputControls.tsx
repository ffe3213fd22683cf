import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl, type SegmentOption } from '@/components/controls/SegmentedControl';
import { Toggle } from '@/components/controls/Toggle';
import { Icon } from '@/components/Icon';
import { MIDI_CHANNEL_COUNT } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import type { OutputMode } from '@/plugin/types';
import { usePlugin } from '@/store/plugin/pluginStore';
import { createThemedStyles } from '@/theme/theme';

const OUTPUT_MODE_OPTIONS: SegmentOption<OutputMode>[] = [
  { value: 'internal', label: 'Internal sound', shortLabel: 'Internal' },
  { value: 'rhythmicMidi', label: 'Rhythmic MIDI', shortLabel: 'Rhythmic' },
  { value: 'pitchedMidi', label: 'Pitched MIDI', shortLabel: 'Pitched' },
];

export function OutputModeControl() {
  const outputMode = usePlugin((state) => state.settings.outputMode);
  const changeSettings = usePlugin((state) => state.changeSettings);
  return (
    <SegmentedControl
      label="Output mode"
      options={OUTPUT_MODE_OPTIONS}
      value={outputMode}
      onChange={(mode) => changeSettings({ outputMode: mode })}
    />
  );
}

export function PitchBendNote() {
  const styles = useStyles();
  const isPitched = usePlugin((state) => state.settings.outputMode === 'pitchedMidi');
  if (!isPitched) return null;
  return (
    <View style={styles.note}>
      <Icon icon={Info} size={18} color="accentText" />
      <AppText variant="caption" style={styles.noteText}>
        Set the receiving instrument to a pitch-bend range of ±2 semitones, and keep each MIDI
        channel separate.
      </AppText>
    </View>
  );
}

/** Monitor, tempo sync and the first channel: side by side in a bar, or as the rows of a card. */
export function OutputSettings({ isInline }: { isInline: boolean }) {
  const styles = useStyles();
  const sendsMidi = usePlugin((state) => state.settings.outputMode !== 'internal');
  const monitor = usePlugin((state) => state.settings.monitor);
  const syncTempo = usePlugin((state) => state.settings.syncTempo);
  const changeSettings = usePlugin((state) => state.changeSettings);

  return (
    <View style={isInline && styles.bar}>
      <LabelledControl title="Monitor internal sound">
        <Toggle
          label="Monitor internal sound"
          value={monitor || !sendsMidi}
          isDisabled={!sendsMidi}
          onChange={(value) => changeSettings({ monitor: value })}
        />
      </LabelledControl>
      <LabelledControl title="Tempo sync">
        <Toggle
          label="Tempo sync"
          value={syncTempo}
          onChange={(value) => changeSettings({ syncTempo: value })}
        />
      </LabelledControl>
      <LabelledControl title="Channel">
        <ChannelStepper />
      </LabelledControl>
    </View>
  );
}

function LabelledControl({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={useStyles().labelledControl}>
      <AppText variant="detail" aria-hidden>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function ChannelStepper() {
  const styles = useStyles();
  const channelBase = usePlugin((state) => state.settings.channelBase);
  const changeSettings = usePlugin((state) => state.changeSettings);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={16}
        label="Lower the first channel"
        isDisabled={channelBase === 1}
        onPress={() => changeSettings({ channelBase: channelBase - 1 })}
      />
      <AppText
        variant="label"
        aria-label={`First channel ${channelBase}`}
        isNumeric
        isCentered
        style={styles.channel}
      >
        {channelBase}
      </AppText>
      <IconButton
        icon={Plus}
        size={16}
        label="Raise the first channel"
        isDisabled={channelBase === MIDI_CHANNEL_COUNT}
        onPress={() => changeSettings({ channelBase: channelBase + 1 })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap + 2,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  noteText: { flex: 1 },
  bar: { flexDirection: 'row', gap: SPACING.card + 2 },
  labelledControl: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap + 2,
    minHeight: MIN_TOUCH_SIZE + 4,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  channel: { width: 18 },
}));
