import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import SkipBack from 'lucide-react-native/icons/skip-back';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '@/components/controls/IconButton';
import { SPACING } from '@/constants/tokens';
import { type MenuAction, useDialogs } from '@/modals/dialogStore';
import { useLoop } from '@/store/compose/sessionHooks';

import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX, revealBeats, type ScrollLimits, zoomBy, zoomToFit } from '../viewport';

const ZOOM_STEP = 2;

interface ViewButtonsProps {
  limits: ScrollLimits;
  playheadBeat: SharedValue<number>;
}

/** Rewind and zoom, beside the ruler. Narrow headers have room for a zoom menu only. */
export function ViewButtons({ limits, playheadBeat }: ViewButtonsProps) {
  const { session, layout, viewport } = useTimeline();
  const dialogs = useDialogs();
  const startBeat = useLoop(session)?.startBeat ?? 0;

  function seekToStart() {
    session.seek(startBeat);
    scheduleOnUI(revealBeats, viewport, limits, { startBeat, endBeat: startBeat });
  }

  /** Keeps the playhead in place if it is in view, and otherwise the left edge. */
  function zoomTimeline(factor: number) {
    const playheadX = getBeatX(viewport, playheadBeat.get());
    const focalX = playheadX > 0 && playheadX < limits.viewWidth ? playheadX : 0;
    scheduleOnUI(zoomBy, viewport, limits, factor, focalX);
  }

  const zoomActions: MenuAction[] = [
    { title: 'Zoom out', icon: ZoomOut, onPress: () => zoomTimeline(1 / ZOOM_STEP) },
    { title: 'Zoom in', icon: ZoomIn, onPress: () => zoomTimeline(ZOOM_STEP) },
    {
      title: 'Show the whole project',
      icon: MoveHorizontal,
      onPress: () => scheduleOnUI(zoomToFit, viewport, limits),
    },
  ];
  const showZoomMenu = () => dialogs.showMenu({ title: 'Zoom', actions: zoomActions });
  const actions = [
    { title: 'Go to start', icon: SkipBack, onPress: seekToStart },
    ...(layout.hasWideHeaders
      ? zoomActions
      : [{ title: 'Zoom', icon: ZoomIn, onPress: showZoomMenu }]),
  ];

  return (
    <View style={styles.row}>
      {actions.map(({ title, icon, onPress }) => (
        <IconButton
          key={title}
          icon={icon}
          size={19}
          color="textSecondary"
          label={title}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: RULER_HEIGHT, paddingLeft: SPACING.gap },
});
