import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(createStyles(COLORS.dark)),
    light: StyleSheet.create(createStyles(COLORS.light)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}

/** The colour of the voice or track at `index`. */
export function getPaletteColor(colors: Colors, index: number): string {
  return colors.palette[index % colors.palette.length] ?? colors.accent;
}

/** `color` is #RRGGBB; `alpha` is 0–1. */
export function addAlpha(color: string, alpha: number): string {
  const alphaHex = Math.round(alpha * 255).toString(16);
  return `${color}${alphaHex.padStart(2, '0')}`;
}
