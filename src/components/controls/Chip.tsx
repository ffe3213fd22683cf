import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { AppText, type TextColor } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  title?: string;
  icon?: LucideIcon;
  /** The colour of the content while not active. */
  color?: TextColor;
}

/** A compact button, amber while `isActive`. It is drawn 38 points high in a 44-point target. */
export function Chip({ title, icon, color = 'textPrimary', style, ...touchableProps }: ChipProps) {
  const styles = useStyles();
  const { isActive } = touchableProps;
  const contentColor = isActive ? 'onAccent' : color;
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, isActive && styles.active]}>
        {icon && <Icon icon={icon} size={18} color={contentColor} />}
        {title !== undefined && (
          <AppText variant="label" color={contentColor} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  active: { backgroundColor: colors.accent },
}));
