import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { use } from 'react';

import { DialogProvider } from '@/modals/DialogProvider';
import { ComposeStack } from '@/screens/compose/ComposeStack';
import { LabScreen } from '@/screens/lab/LabScreen';
import { LearnStack } from '@/screens/learn/LearnStack';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useAutosave } from '@/store/autosaveStore';
import { ColorSchemeContext, useColors } from '@/theme/theme';

import { createHomeNavigator } from './createHomeNavigator';

const Home = createHomeNavigator();

/** `initialMessage` is shown once, as a toast. */
export function HomeNavigation({ initialMessage }: { initialMessage: string | null }) {
  const flush = useAutosave((state) => state.flush);
  const { background } = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={flush}
    >
      <DialogProvider initialMessage={initialMessage}>
        <Home.Navigator>
          <Home.Screen name="Lab" component={LabScreen} />
          <Home.Screen name="Compose" component={ComposeStack} />
          <Home.Screen name="Learn" component={LearnStack} />
          <Home.Screen name="Settings" component={SettingsScreen} />
        </Home.Navigator>
      </DialogProvider>
    </NavigationContainer>
  );
}
