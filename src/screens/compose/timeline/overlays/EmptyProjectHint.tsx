import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useProject } from '@/store/compose/sessionHooks';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { useScrollYStyle } from '../viewport';

/** Stands in the first lane until the project has a clip. */
export function EmptyProjectHint() {
  const styles = useStyles();
  const { session, layout, viewport } = useTimeline();
  const scrollStyle = useScrollYStyle(viewport);
  const firstTrackId = useProject(session, ({ tracks }) =>
    tracks.every((track) => track.clips.length === 0) ? tracks[0]?.id : undefined,
  );
  if (firstTrackId === undefined) return null;
  return (
    <View style={[styles.frame, { left: layout.headerWidth }]}>
      <Animated.View style={[styles.lane, { height: layout.laneHeight }, scrollStyle]}>
        <Touchable
          label="Add your first clip"
          onPress={() => session.openClipPicker(firstTrackId)}
          style={styles.target}
        >
          <View style={styles.placeholder}>
            <Icon icon={Plus} size={18} color="accentText" />
            <AppText variant="label" color="accentText" isCompact style={styles.text}>
              Add your first clip
            </AppText>
          </View>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', top: RULER_HEIGHT, overflow: 'hidden', pointerEvents: 'box-none' },
  lane: { pointerEvents: 'box-none', paddingVertical: SPACING.gap, paddingLeft: SPACING.card + 2 },
  target: { flex: 1, width: 184 },
  placeholder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: addAlpha(colors.accentText, 0.6),
    backgroundColor: addAlpha(colors.accent, 0.07),
  },
  text: { flexShrink: 1 },
}));
