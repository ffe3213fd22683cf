import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface PlayButtonProps {
  isPlaying: boolean;
  /** Completes the label: "Play <subject>". The transport's own button has none. */
  subject?: string;
  /** Amber even while stopped. */
  isProminent?: boolean;
  size?: number;
  onPress(): void;
}

export function PlayButton({
  isPlaying,
  subject,
  isProminent = false,
  size = MIN_TOUCH_SIZE,
  onPress,
}: PlayButtonProps) {
  const styles = useStyles();
  const isAccented = isPlaying || isProminent;
  const action = isPlaying ? 'Stop' : 'Play';
  return (
    <Touchable
      label={subject ? `${action} ${subject}` : action}
      onPress={onPress}
      style={[
        styles.button,
        isAccented && styles.accented,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Icon
        icon={isPlaying ? Square : Play}
        size={Math.round(size * 0.38)}
        color={isAccented ? 'onAccent' : 'textPrimary'}
        isFilled
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  accented: { backgroundColor: colors.accent },
}));
