import { useWindowDimensions } from 'react-native';

import { useIsInExtension } from './extension';

export const MAX_FONT_SCALE = 2;
/** For text inside a control of fixed size, whose value a screen reader also speaks. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The factor by which text is enlarged; layouts divide their width by it. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useIsInExtension() ? 1 : Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
