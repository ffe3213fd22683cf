import { type AccessibilityActionEvent, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { FONT_FAMILY } from '@/constants/tokens';
import { getClipEndBeat, hasCrossfade } from '@/domain/project/mixing';
import { formatBeatCount } from '@/domain/project/positions';
import { formatBarAndBeat } from '@/domain/project/time';
import type { Clip } from '@/domain/project/types';

import type { ClipActions } from '../../project/useClipActions';
import { getTileX, type Tile, TILE_WIDTH } from '../drawing/tiles';
import { CLIP_INSET } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';

const TEXT_MARGIN = 8;
const MIN_WIDTH_WITH_TEXT = 40;
/** A fade-in's curve has passed the name's line at this fraction of its width. */
const FADE_CLEARANCE_FRACTION = 0.66;
/** The curve of a longer fade passes below the name. */
const MAX_FADE_INSET = 120;
const MIN_TEXT_WIDTH = 72;

const ACCESSIBILITY_ACTIONS: { name: keyof ClipActions; label: string }[] = [
  { name: 'openSettings', label: 'Position, length and fades' },
  { name: 'moveEarlier', label: 'Move one beat earlier' },
  { name: 'moveLater', label: 'Move one beat later' },
  { name: 'split', label: 'Split at the playhead' },
  { name: 'duplicate', label: 'Duplicate' },
  { name: 'remove', label: 'Delete' },
];

interface ClipLabelProps {
  clip: Clip;
  trackName: string;
  /** From `getLabelInset`. */
  inset: number;
}

/** How far a clip's name moves right to clear the curve of its fade-in, in points. */
export function getLabelInset(clip: Clip, previous: Clip | undefined, pixelsPerBeat: number) {
  const inset = clip.fadeInBeats * pixelsPerBeat * FADE_CLEARANCE_FRACTION;
  const hasRoom = clip.lengthBeats * pixelsPerBeat - inset >= MIN_TEXT_WIDTH;
  const isCrossfade = previous !== undefined && hasCrossfade(previous, clip);
  return hasRoom && !isCrossfade && inset <= MAX_FADE_INSET ? inset : 0;
}

/** A clip's label is also its element for screen readers. Touches go to the timeline's gesture. */
function getAccessibilityProps(clip: Clip, trackName: string, actions: ClipActions): ViewProps {
  const position = formatBarAndBeat(clip.startBeat).toLowerCase();
  const openEditor = () => actions.openEditor(clip.id);
  return {
    accessible: true,
    role: 'button',
    testID: 'clip',
    'aria-label': `${clip.patch.name}, ${trackName}, ${position}, ${formatBeatCount(clip.lengthBeats)}`,
    accessibilityActions: [{ name: 'activate', label: 'Edit' }, ...ACCESSIBILITY_ACTIONS],
    onAccessibilityTap: openEditor,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (action) actions[action.name](clip.id);
      else openEditor();
    },
  };
}

export function ClipName({ name }: { name: string }) {
  return (
    <AppText variant="caption" numberOfLines={1} isCompact style={styles.name}>
      {name}
    </AppText>
  );
}

/** For a clip no wider than a tile. It has the clip's bounds. */
export function ClipLabel({ clip, trackName, inset, tile }: ClipLabelProps & { tile: Tile }) {
  const { layout, clipActions } = useTimeline();
  const width = clip.lengthBeats * tile.pixelsPerBeat;
  const frame = {
    left: getTileX(tile, clip.startBeat),
    width,
    height: layout.clipHeight,
    paddingLeft: inset,
  };
  return (
    <View style={[styles.label, frame]} {...getAccessibilityProps(clip, trackName, clipActions)}>
      {width >= MIN_WIDTH_WITH_TEXT && <ClipName name={clip.patch.name} />}
    </View>
  );
}

/** For a wider clip. It stays at the left edge of the view while the clip scrolls past. */
export function PinnedClipLabel({ clip, trackName, inset }: ClipLabelProps) {
  const { layout, viewport, clipActions } = useTimeline();
  const labelWidth = useSharedValue(0);
  const { startBeat } = clip;
  const endBeat = getClipEndBeat(clip);
  const positionStyle = useAnimatedStyle(() => {
    const pinnedX = Math.min(0, getBeatX(viewport, endBeat) - labelWidth.get());
    return {
      transform: [{ translateX: Math.max(getBeatX(viewport, startBeat) + inset, pinnedX) }],
    };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
      style={[styles.label, styles.pinned, { height: layout.clipHeight }, positionStyle]}
      {...getAccessibilityProps(clip, trackName, clipActions)}
    >
      <ClipName name={clip.patch.name} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: CLIP_INSET },
  pinned: { left: 0, maxWidth: TILE_WIDTH },
  name: {
    marginTop: 5,
    marginLeft: TEXT_MARGIN,
    marginRight: TEXT_MARGIN / 2,
    fontFamily: FONT_FAMILY.medium,
    textAlign: 'left',
  },
});
