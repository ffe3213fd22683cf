import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import { type ProjectSession, useProject } from '@/store/compose/projectSession';
import { addAlpha, createThemedStyles } from '@/theme/theme';

interface EmptyProjectHintProps {
  session: ProjectSession;
  /** The first lane's frame in the timeline. */
  frame: { left: number; top: number; height: number };
}

/** Stands in the first lane until the project has a clip. */
export function EmptyProjectHint({ session, frame }: EmptyProjectHintProps) {
  const styles = useStyles();
  const isShown = useProject(
    session,
    ({ tracks }) => tracks.length > 0 && tracks.every((track) => track.clips.length === 0),
  );
  if (!isShown) return null;
  return (
    <View style={[styles.lane, frame]}>
      <Touchable
        label="Add your first clip"
        onPress={() => session.selection.setState({ activeTrackId: null, isClipPickerOpen: true })}
        style={styles.target}
      >
        <View style={styles.placeholder}>
          <Icon icon={Plus} size={18} color="accentText" />
          <AppText variant="label" color="accentText" isCompact style={styles.text}>
            Add your first clip
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { position: 'absolute', paddingVertical: SPACING.gap, paddingLeft: SPACING.card + 2 },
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
