import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelKnob } from '@/components/controls/LevelKnob';
import { PanKnob } from '@/components/controls/PanKnob';
import { SwitchTarget } from '@/components/controls/SwitchTarget';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { GAIN_RANGE_DB } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { updateTrack } from '@/domain/project/trackEdits';
import type { Track } from '@/domain/project/types';
import { createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

import { useTrackMenu } from '../../project/useTrackMenu';
import { useTimeline } from '../timelineContext';

const NAME_HEIGHT = 27;
const STRIPE_WIDTH = 3;
const CONTROLS_LEFT = 8;

interface TrackHeaderProps {
  track: Track;
  trackIndex: number;
}

export function TrackHeader({ track, trackIndex }: TrackHeaderProps) {
  const styles = useStyles();
  const { session, layout } = useTimeline();
  const { hasWideHeaders, laneHeight } = layout;
  const color = getPaletteColor(useColors(), trackIndex);
  const showTrackMenu = useTrackMenu(session);
  const { edit, beginGesture, endGesture } = session.history.getState();
  const { id, name } = track;
  const changeTrack = (changes: Partial<Track>) =>
    edit((project) => updateTrack(project, id, changes));
  const knobProps = {
    color,
    hasCaption: hasWideHeaders,
    onGestureStart: beginGesture,
    onGestureEnd: endGesture,
  };
  const top = hasWideHeaders ? (laneHeight - NAME_HEIGHT - MIN_TOUCH_SIZE) / 2 : 0;

  // The menu's target is the whole header, behind the controls.
  return (
    <View style={[styles.header, { height: laneHeight }]}>
      <Touchable
        label={`${name} options`}
        onPress={() => showTrackMenu(id)}
        style={[StyleSheet.absoluteFill, { paddingTop: top }]}
      >
        <View style={[styles.nameRow, hasWideHeaders && styles.wideNameRow]}>
          <AppText variant="label" numberOfLines={1} isCompact style={styles.name}>
            {name}
          </AppText>
          <Icon icon={EllipsisVertical} size={14} color="textSecondary" />
        </View>
      </Touchable>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={[styles.row, hasWideHeaders ? styles.wideKnobs : styles.narrowKnobs]}>
        <LevelKnob
          label={`${name} volume`}
          value={track.volumeDb}
          range={GAIN_RANGE_DB}
          onChange={(volumeDb) => changeTrack({ volumeDb })}
          {...knobProps}
        />
        <PanKnob
          label={`${name} pan`}
          value={track.pan}
          onChange={(pan) => changeTrack({ pan })}
          {...knobProps}
        />
      </View>
      <View style={[styles.row, styles.switches, { bottom: top }]}>
        <MixSwitch
          letter="M"
          label={`Mute ${name}`}
          value={track.mute}
          onChange={(mute) => changeTrack({ mute })}
        />
        <MixSwitch
          letter="S"
          label={`Solo ${name}`}
          value={track.solo}
          onChange={(solo) => changeTrack({ solo })}
        />
      </View>
    </View>
  );
}

interface MixSwitchProps {
  letter: 'M' | 'S';
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

function MixSwitch({ letter, label, value, onChange }: MixSwitchProps) {
  const styles = useStyles();
  const isMute = letter === 'M';
  const activeColor = isMute ? 'onPalette' : 'onAccent';

  return (
    <SwitchTarget label={label} value={value} onChange={onChange} style={styles.target}>
      <View style={[styles.key, value && (isMute ? styles.muted : styles.soloed)]}>
        <AppText variant="label" color={value ? activeColor : 'textSecondary'} isCompact>
          {letter}
        </AppText>
      </View>
    </SwitchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.divider },
  stripe: { position: 'absolute', top: 0, bottom: 0, width: STRIPE_WIDTH },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: NAME_HEIGHT,
    paddingTop: 6,
    paddingLeft: CONTROLS_LEFT + 4,
    paddingRight: 4,
  },
  wideNameRow: { width: 104 },
  name: { flex: 1 },
  row: { position: 'absolute', flexDirection: 'row' },
  narrowKnobs: { top: NAME_HEIGHT, left: CONTROLS_LEFT },
  wideKnobs: { right: 4 },
  switches: { left: CONTROLS_LEFT },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    paddingVertical: 7,
    // On Android a touch passes through a view without a background, to the menu's target.
    backgroundColor: colors.surface,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 1,
    backgroundColor: colors.surfaceRaised,
  },
  muted: { backgroundColor: colors.error },
  soloed: { backgroundColor: colors.accent },
}));
