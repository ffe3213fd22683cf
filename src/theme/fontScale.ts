import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** For text inside a control of fixed size, whose value a screen reader also speaks. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** False inside the Audio Unit extension, where React Native reports a font scale of zero. */
export const FontScalingContext = createContext(true);

/** The factor by which text is enlarged; layouts divide their width by it. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScalingContext) ? Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) : 1;
}
