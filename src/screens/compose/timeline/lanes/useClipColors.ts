import { use } from 'react';

import { COLORS } from '@/constants/tokens';
import { addAlpha, ColorSchemeContext, getPaletteColor } from '@/theme/theme';

const FILL_ALPHA = { dark: 0.22, light: 0.36 };

export interface ClipColors {
  stroke: string;
  /** A translucent tint. */
  fill: string;
}

/** Both schemes tint with the bright palette, since the light scheme's turns grey when diluted. */
export function useClipColors(trackIndex: number): ClipColors {
  const scheme = use(ColorSchemeContext);
  return {
    stroke: getPaletteColor(COLORS[scheme], trackIndex),
    fill: addAlpha(getPaletteColor(COLORS.dark, trackIndex), FILL_ALPHA[scheme]),
  };
}
