import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { ClipLocation } from '@/domain/project/clipEdits';
import { CLIP_HANDLES, type ClipHandle, getHandleBeat } from '@/domain/project/clipTiming';
import { addAlpha, createThemedStyles, useColors } from '@/theme/theme';

import { getBoxPath, getFadePath } from '../drawing/shapes';
import type { DragState } from '../gestures/dragController';
import type { ClipDragKind, ClipFrame } from '../gestures/types';
import { type ClipColors, useClipColors } from '../lanes/useClipColors';
import { CLIP_INSET, CLIP_RADIUS } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';
import { AnimatedPath, EMPTY_PATH } from './AnimatedPath';
import { ClipDragPreview } from './ClipDragPreview';
import { getSpanStyle, spanStyles } from './spanStyle';

const FADE_HANDLE_SIZE = 13;
const TRIM_HANDLE = { width: 7, height: 26 };

type SharedFrame = Readonly<SharedValue<ClipFrame>>;

interface ClipSelectionProps {
  location: ClipLocation;
  dragKind: ClipDragKind | null;
  dragState: DragState;
}

/** The selected clip's outline and handles. During a drag they show where the clip will land. */
export function ClipSelection({ location, dragKind, dragState }: ClipSelectionProps) {
  const styles = useStyles();
  const { layout, viewport } = useTimeline();
  const { clip, trackIndex } = location;
  const { startBeat, lengthBeats, fadeInBeats, fadeOutBeats } = clip;
  const { draft } = dragState;
  const frame = useDerivedValue<ClipFrame>(() => {
    const current = draft.get();
    if (current && 'frame' in current) return current.frame;
    return { trackIndex, startBeat, lengthBeats, fadeInBeats, fadeOutBeats };
  });
  const laneStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: frame.get().trackIndex * layout.laneHeight }],
  }));
  const coverStyle = useAnimatedStyle(() =>
    getSpanStyle(viewport, layout.viewWidth, { startBeat, endBeat: startBeat + lengthBeats }),
  );
  const coverFrame = { top: trackIndex * layout.laneHeight + 1, height: layout.laneHeight - 2 };
  const colors = useClipColors(trackIndex);

  return (
    <>
      {dragKind && (
        <Animated.View style={[spanStyles.span, styles.cover, coverFrame, coverStyle]} />
      )}
      {dragKind === 'move' && <ClipDragPreview location={location} offset={dragState.offset} />}
      <Animated.View aria-hidden style={[styles.lane, { height: layout.laneHeight }, laneStyle]}>
        <Outline frame={frame} colors={dragKind && dragKind !== 'move' ? colors : null} />
        {dragKind !== 'move' &&
          CLIP_HANDLES.map((handle) => <Handle key={handle} handle={handle} frame={frame} />)}
      </Animated.View>
    </>
  );
}

/** With `colors` it also draws the body and fades that the drag gives the clip. */
function Outline({ frame, colors }: { frame: SharedFrame; colors: ClipColors | null }) {
  const { textPrimary } = useColors();
  const { layout, viewport } = useTimeline();
  const band = { width: layout.viewWidth, top: CLIP_INSET, bottom: layout.laneHeight - CLIP_INSET };
  const hasFades = colors !== null;

  const boxProps = useAnimatedProps(() => {
    const startX = getBeatX(viewport, getHandleBeat(frame.get(), 'start'));
    const endX = getBeatX(viewport, getHandleBeat(frame.get(), 'end'));
    return { d: getBoxPath(band, startX, endX, CLIP_RADIUS) || EMPTY_PATH };
  });
  const fadeProps = useAnimatedProps(() => {
    if (!hasFades) return { d: EMPTY_PATH };
    const getX = (handle: ClipHandle) => getBeatX(viewport, getHandleBeat(frame.get(), handle));
    const fadeIn = getFadePath(band, getX('start'), getX('fadeIn'));
    return { d: fadeIn + getFadePath(band, getX('end'), getX('fadeOut')) || EMPTY_PATH };
  });

  return (
    <Svg width={layout.viewWidth} height={layout.laneHeight} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={boxProps}
        fill={colors?.fill ?? 'none'}
        stroke={textPrimary}
        strokeWidth={1.5}
      />
      <AnimatedPath
        animatedProps={fadeProps}
        fill="none"
        stroke={colors?.stroke ?? 'none'}
        strokeWidth={2}
      />
    </Svg>
  );
}

function Handle({ handle, frame }: { handle: ClipHandle; frame: SharedFrame }) {
  const styles = useStyles();
  const { layout, viewport } = useTimeline();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getBeatX(viewport, getHandleBeat(frame.get(), handle)) }],
  }));
  const shapeStyle =
    handle === 'start' || handle === 'end'
      ? [styles.trimHandle, { top: (layout.laneHeight - TRIM_HANDLE.height) / 2 }]
      : styles.fadeHandle;
  return (
    <Animated.View
      testID={`clip-handle-${handle}`}
      style={[styles.handle, shapeStyle, positionStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { position: 'absolute', top: 0, left: 0, right: 0 },
  cover: { backgroundColor: addAlpha(colors.surfaceInset, 0.66) },
  handle: { position: 'absolute', borderRadius: 7, backgroundColor: colors.textPrimary },
  trimHandle: { ...TRIM_HANDLE, left: -TRIM_HANDLE.width / 2 },
  fadeHandle: {
    top: 0,
    left: -FADE_HANDLE_SIZE / 2,
    width: FADE_HANDLE_SIZE,
    height: FADE_HANDLE_SIZE,
  },
}));
