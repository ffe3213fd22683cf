import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Valid path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';
