import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ICON_STROKE_WIDTH } from '@/constants/tokens';
import { useColors } from '@/theme/theme';

import type { TextColor } from './AppText';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'textPrimary', isFilled }: IconProps) {
  const value = useColors()[color];
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Glyph
        size={size}
        color={value}
        fill={isFilled ? value : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
        absoluteStrokeWidth
      />
    </View>
  );
}
