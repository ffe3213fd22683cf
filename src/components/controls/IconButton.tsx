import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';

import type { TextColor } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

export function IconButton({ icon, size, color, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
