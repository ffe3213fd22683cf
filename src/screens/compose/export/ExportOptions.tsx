import { StyleSheet, View } from 'react-native';

import type { MidiMode } from '@/audio/types';
import { AppText } from '@/components/AppText';
import { SegmentedControl, type SegmentOption } from '@/components/controls/SegmentedControl';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { SPACING } from '@/constants/tokens';
import { getExportRange } from '@/export/exportRange';
import { type ExportFormat, type ExportRequest, SAMPLE_RATES } from '@/export/types';
import { COMPACT_MAX_FONT_SCALE, useFontScale } from '@/theme/fontScale';

import { type ExportChoices, formatRange } from './exportChoices';
import { RangePreview } from './RangePreview';

const CONTROL_WIDTH = 228;
const LOCKED_OPACITY = 0.45;

const FORMAT_OPTIONS: SegmentOption<ExportFormat>[] = [
  { value: 'wav', label: 'WAV audio' },
  { value: 'midi', label: 'MIDI file' },
  { value: 'project', label: 'Project file' },
];
const SAMPLE_RATE_OPTIONS = SAMPLE_RATES.map((value) => ({ value, label: `${value / 1000} kHz` }));
const MIDI_MODE_OPTIONS: SegmentOption<MidiMode>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'rhythmic', label: 'Rhythmic' },
  { value: 'pitched', label: 'Pitched' },
];
const BEND_ADVICE = 'The instrument must keep channels apart and bend ±2 semitones.';
const MIDI_MODE_HELP: Record<MidiMode, string> = {
  auto: `Pulses become short notes, and tones held notes. ${BEND_ADVICE}`,
  rhythmic: 'Every pulse becomes a short note, up to 24 a second. Each voice has its own channel.',
  pitched: `Tones from 20 Hz become held notes, bent into tune. ${BEND_ADVICE}`,
};

interface ExportOptionsProps {
  request: ExportRequest;
  hasSelection: boolean;
  isLocked: boolean;
  /** Leaves out the miniature, so that the Export button fits a short window. */
  isCompact: boolean;
  onChange(changes: Partial<ExportChoices>): void;
}

export function ExportOptions({
  request,
  hasSelection,
  isLocked,
  isCompact,
  onChange,
}: ExportOptionsProps) {
  const { project, format, range } = request;
  const hasClips = project.tracks.some((track) => track.clips.length > 0);
  const flexBasis = CONTROL_WIDTH * Math.min(useFontScale(), COMPACT_MAX_FONT_SCALE);
  const controlStyle = { flexBasis, flexGrow: 1, flexShrink: 1 };
  return (
    <View aria-hidden={isLocked} style={[styles.options, isLocked && styles.locked]}>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => onChange({ format: value })}
      />
      {format === 'wav' && (
        <SettingRow title="Sample rate" description="24-bit stereo">
          <SegmentedControl
            label="Sample rate"
            options={SAMPLE_RATE_OPTIONS}
            value={request.sampleRate}
            onChange={(sampleRate) => onChange({ sampleRate })}
            style={controlStyle}
          />
        </SettingRow>
      )}
      {format === 'midi' && (
        <View style={styles.group}>
          <SettingRow title="Mode">
            <SegmentedControl
              label="MIDI mode"
              options={MIDI_MODE_OPTIONS}
              value={request.midiMode}
              onChange={(midiMode) => onChange({ midiMode })}
              style={controlStyle}
            />
          </SettingRow>
          <AppText variant="caption" color="textSecondary">
            {MIDI_MODE_HELP[request.midiMode]}
          </AppText>
        </View>
      )}
      {format === 'project' ? (
        <SettingRow
          title="The whole project, editable"
          description="Keep it as a backup, or open it on another device with Import in the project list."
        />
      ) : (
        <>
          {!isCompact && <Divider />}
          <View style={styles.group}>
            <SettingRow title="Range" description={formatRange(getExportRange(request))}>
              <SegmentedControl<ExportChoices['scope']>
                label="Range"
                options={[
                  { value: 'project', label: 'Whole project' },
                  { value: 'selection', label: 'Selection', isDisabled: !hasSelection },
                ]}
                value={range ? 'selection' : 'project'}
                onChange={(scope) => onChange({ scope })}
                style={controlStyle}
              />
            </SettingRow>
            {hasClips && !isCompact && <RangePreview project={project} range={range} />}
            {hasClips && !hasSelection && (
              <AppText variant="caption" color="textSecondary">
                To export a part, first select it with Loop.
              </AppText>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.screen },
  locked: { opacity: LOCKED_OPACITY, pointerEvents: 'none' },
  group: { gap: SPACING.gap },
});
