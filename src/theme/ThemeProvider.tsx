import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import { COLORS } from '@/constants/tokens';
import type { Appearance } from '@/store/settingsStore';

import { ColorSchemeContext } from './theme';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Applies the appearance to the app, to the system bars, and to the window behind a rotation. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barStyle} />
      <SystemBars style={{ navigationBar: barStyle }} />
      {children}
    </ColorSchemeContext>
  );
}
