import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Orbit from 'lucide-react-native/icons/orbit';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { formatPosition } from '@/domain/project/positions';
import { formatMultiplier } from '@/domain/project/rateLane';
import type { RatePoint } from '@/domain/project/types';
import type { ProjectSession } from '@/store/compose/projectSession';
import { createThemedStyles } from '@/theme/theme';

import type { ClipActions } from './useClipActions';
import { useRatePointActions } from './useRatePointActions';
import type { SelectedItem } from './useSelectedItem';

const BAR_HEIGHT = 52;
/** The height that the bar covers at the bottom of the timeline. */
export const SELECTION_BAR_CLEARANCE = BAR_HEIGHT + 2 * SPACING.gap;

interface SelectionBarProps {
  session: ProjectSession;
  selectedItem: SelectedItem;
  clipActions: ClipActions;
}

/** The actions of the selected clip or rate point. */
export function SelectionBar({ session, selectedItem, clipActions }: SelectionBarProps) {
  const styles = useStyles();
  const { location, ratePoint } = selectedItem;
  if (!location && !ratePoint) return null;
  return (
    <View style={styles.layer}>
      <View role="toolbar" style={styles.bar}>
        {location && <ClipButtons clipId={location.clip.id} actions={clipActions} />}
        {ratePoint && <RatePointButtons session={session} point={ratePoint} />}
        <View style={styles.separator} />
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label="Deselect"
          onPress={() => session.selection.setState({ selectedId: null })}
        />
      </View>
    </View>
  );
}

function ClipButtons({ clipId, actions }: { clipId: string; actions: ClipActions }) {
  const bind = (action: keyof ClipActions) => () => actions[action](clipId);
  return (
    <>
      <BarButton icon={Orbit} title="Edit" label="Edit clip" onPress={bind('openEditor')} />
      <BarButton
        icon={SlidersHorizontal}
        title="Adjust"
        label="Adjust clip"
        onPress={bind('openSettings')}
      />
      <BarButton icon={Scissors} title="Split" label="Split clip" onPress={bind('split')} />
      <BarButton icon={Copy} title="Duplicate" label="Duplicate clip" onPress={bind('duplicate')} />
      <BarButton
        icon={Trash}
        title="Delete"
        label="Delete clip"
        isDestructive
        onPress={bind('remove')}
      />
    </>
  );
}

function RatePointButtons({ session, point }: { session: ProjectSession; point: RatePoint }) {
  const { promptForMultiplier, promptForPosition, removePoint } = useRatePointActions(session);
  const multiplierText = formatMultiplier(point.multiplier);
  const positionText = formatPosition(point.beat);
  return (
    <>
      <BarButton
        icon={Gauge}
        title={multiplierText}
        label={`Multiplier, ${multiplierText}`}
        onPress={() => promptForMultiplier(point)}
      />
      <BarButton
        icon={MoveHorizontal}
        title={positionText}
        label={`Position, ${positionText}`}
        onPress={() => promptForPosition(point)}
      />
      <BarButton
        icon={Trash}
        title="Delete"
        label="Delete rate point"
        isDestructive
        onPress={() => removePoint(point)}
      />
    </>
  );
}

interface BarButtonProps {
  icon: LucideIcon;
  title: string;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

function BarButton({ icon, title, isDestructive, ...touchableProps }: BarButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon icon={icon} size={19} color={isDestructive ? 'error' : 'textPrimary'} />
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.gap,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.card + 2,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.35)',
  },
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    height: BAR_HEIGHT,
    paddingHorizontal: 6,
  },
  separator: {
    width: 1,
    height: 28,
    marginLeft: 2,
    backgroundColor: colors.textSecondary,
    opacity: 0.3,
  },
}));
