import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/controls/Slider';
import { Toggle } from '@/components/controls/Toggle';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { GAIN_RANGE_DB, type NumberRange } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { formatDecibels, formatNumber } from '@/domain/common/format';
import { getNearestPulsesPerBeat } from '@/domain/music/pulsesPerBeat';
import { getInitialRateHz } from '@/domain/patch/patches';
import {
  type ClipLocation,
  moveClip,
  moveClipHandle,
  setClipGain,
  setClipPatch,
  setPulsesPerBeat,
} from '@/domain/project/clipEdits';
import { type ClipHandle, getTrimBounds, MIN_CLIP_BEATS } from '@/domain/project/clipTiming';
import { getClipEndBeat } from '@/domain/project/mixing';
import { formatBeatCount, formatPosition } from '@/domain/project/positions';
import { getMaxBeat } from '@/domain/project/projectLimits';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField, getNumberField, getPulsesPerBeatField } from '@/modals/promptPresets';
import { Sheet } from '@/modals/Sheet';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useProject } from '@/store/compose/sessionHooks';

import { getPositionField } from './positionField';
import { TrackChips } from './TrackChips';
import { useProjectEdit } from './useProjectEdit';
import { useClipLocation } from './useSelectedItem';
import { ValueRow } from './ValueRow';

interface ClipSettingsSheetProps {
  session: ProjectSession;
  clipId: string | null;
  isOpen: boolean;
  onClose(): void;
}

/** A clip's gain and "Follow tempo", and a typed value for everything that can be dragged. */
export function ClipSettingsSheet({ session, clipId, isOpen, onClose }: ClipSettingsSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Adjust clip" icon={SlidersHorizontal} onClose={onClose}>
      <ClipSettings session={session} clipId={clipId} />
    </Sheet>
  );
}

function ClipSettings({ session, clipId }: Pick<ClipSettingsSheetProps, 'session' | 'clipId'>) {
  const location = useClipLocation(session, clipId);
  if (!location) return null;
  return (
    <View style={styles.sections}>
      <SoundRows session={session} location={location} />
      <Divider />
      <TimingRows session={session} location={location} />
    </View>
  );
}

interface RowsProps {
  session: ProjectSession;
  location: ClipLocation;
}

function SoundRows({ session, location: { clip } }: RowsProps) {
  const dialogs = useDialogs();
  const applyEdit = useProjectEdit(session);
  const { beginGesture, endGesture } = session.history.getState();
  const { id, patch, gainDb, pulsesPerBeat } = clip;
  const changeGain = (value: number) => applyEdit((project) => setClipGain(project, id, value));
  const changePulsesPerBeat = (value: number | undefined) =>
    applyEdit((project) => setPulsesPerBeat(project, id, value));

  const promptForName = () =>
    dialogs.prompt({
      ...getNameField(patch.name),
      title: 'Rename clip',
      onSubmit: (name) => applyEdit((project) => setClipPatch(project, id, { ...patch, name })),
    });
  const promptForGain = () =>
    dialogs.prompt({
      ...getNumberField(gainDb, GAIN_RANGE_DB, 'dB'),
      title: patch.name,
      label: 'Gain',
      onSubmit: changeGain,
    });
  const promptForPulsesPerBeat = (value: number) =>
    dialogs.prompt({
      ...getPulsesPerBeatField(value),
      title: 'Follow tempo',
      onSubmit: changePulsesPerBeat,
    });

  function toggleFollowTempo(isOn: boolean) {
    const { tempoBpm } = session.getProject();
    changePulsesPerBeat(
      isOn ? getNearestPulsesPerBeat(getInitialRateHz(patch), tempoBpm) : undefined,
    );
  }

  return (
    <View>
      <ValueRow title="Name" value={patch.name} onPress={promptForName} />
      <ValueRow title="Gain" value={formatDecibels(gainDb)} onPress={promptForGain} />
      <Slider
        label="Clip gain"
        value={gainDb}
        valueText={formatDecibels(gainDb)}
        range={GAIN_RANGE_DB}
        step={0.5}
        onChange={changeGain}
        onGestureStart={beginGesture}
        onGestureEnd={endGesture}
      />
      <SettingRow title="Follow tempo" description="Puts the clip’s pulses on the grid">
        <Toggle
          label="Follow tempo"
          value={pulsesPerBeat !== undefined}
          onChange={toggleFollowTempo}
        />
      </SettingRow>
      {pulsesPerBeat !== undefined && (
        <ValueRow
          title="Pulses per beat"
          value={formatNumber(pulsesPerBeat, 3)}
          onPress={() => promptForPulsesPerBeat(pulsesPerBeat)}
        />
      )}
    </View>
  );
}

function TimingRows({ session, location }: RowsProps) {
  const dialogs = useDialogs();
  const applyEdit = useProjectEdit(session);
  const tracks = useProject(session, (project) => project.tracks);
  const maxBeat = useProject(session, getMaxBeat);
  const { clip, clipIndex, track, trackIndex } = location;
  const { id, startBeat, lengthBeats, fadeInBeats, fadeOutBeats } = clip;
  const bounds = getTrimBounds(track.clips, clipIndex, maxBeat);
  const endBeat = getClipEndBeat(clip);
  const move = (toTrackIndex: number, beat: number) =>
    applyEdit((project) => moveClip(project, id, toTrackIndex, beat));
  const moveHandleTo = (handle: ClipHandle, beat: number) =>
    applyEdit((project) => moveClipHandle(project, id, handle, beat));

  function getPositionRowProps(
    title: string,
    range: NumberRange,
    onSubmit: (beat: number) => void,
  ) {
    const onPress = () =>
      dialogs.prompt({ ...getPositionField(startBeat, range), title, onSubmit });
    return { title, value: formatPosition(startBeat), onPress };
  }

  function getBeatRowProps(
    title: string,
    beats: number,
    range: NumberRange,
    onSubmit: (beats: number) => void,
  ) {
    const field = getNumberField(beats, range, 'beats');
    const onPress = () => dialogs.prompt({ ...field, title, label: 'Beats', onSubmit });
    return { title, value: formatBeatCount(beats), onPress };
  }

  const positionRange = { min: 0, max: maxBeat - lengthBeats };
  const trimRange = { min: bounds.startBeat, max: endBeat - MIN_CLIP_BEATS };
  const lengthRange = { min: MIN_CLIP_BEATS, max: bounds.endBeat - startBeat };
  const fadeInRange = { min: 0, max: lengthBeats - fadeOutBeats };
  const fadeOutRange = { min: 0, max: lengthBeats - fadeInBeats };
  return (
    <View>
      <ValueRow
        {...getPositionRowProps('Position', positionRange, (beat) => move(trackIndex, beat))}
      />
      <ValueRow
        {...getPositionRowProps('Trim start', trimRange, (beat) => moveHandleTo('start', beat))}
      />
      <ValueRow
        {...getBeatRowProps('Length', lengthBeats, lengthRange, (beats) =>
          moveHandleTo('end', startBeat + beats),
        )}
      />
      <ValueRow
        {...getBeatRowProps('Fade in', fadeInBeats, fadeInRange, (beats) =>
          moveHandleTo('fadeIn', startBeat + beats),
        )}
      />
      <ValueRow
        {...getBeatRowProps('Fade out', fadeOutBeats, fadeOutRange, (beats) =>
          moveHandleTo('fadeOut', endBeat - beats),
        )}
      />
      <SettingRow title="Track" />
      <TrackChips
        tracks={tracks}
        selectedIndex={trackIndex}
        onSelect={(_track, index) => move(index, startBeat)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.gap },
});
