import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand';

import { SPACING } from '@/constants/tokens';
import { ColorSchemeContext, createThemedStyles } from '@/theme/theme';

import { HostContext, type HostState } from '../hostStore';
import { AutomationCard } from './AutomationCard';
import { HostTransport } from './HostTransport';
import { KeyboardCard } from './KeyboardCard';
import { MonitorCard } from './MonitorCard';
import { PluginWindows } from './PluginWindows';
import { ProjectCard } from './ProjectCard';

const MIN_CARD_WIDTH = 270;

export function HostPage({ store }: { store: StoreApi<HostState> }) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <GestureHandlerRootView style={rootStyles.root}>
      <ColorSchemeContext value={scheme}>
        <HostContext value={store}>
          <HostLayout />
        </HostContext>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}

function HostLayout() {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <HostTransport />
      <ScrollView contentContainerStyle={styles.content}>
        <PluginWindows />
        <View style={styles.cards}>
          <MonitorCard style={styles.card} />
          <KeyboardCard style={styles.card} />
          <AutomationCard style={styles.card} />
          <ProjectCard style={styles.card} />
        </View>
      </ScrollView>
    </View>
  );
}

const rootStyles = StyleSheet.create({ root: { flex: 1 } });

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surfaceInset },
  content: { gap: SPACING.screen, paddingBottom: SPACING.screen },
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
  },
  card: { flexGrow: 1, flexBasis: MIN_CARD_WIDTH },
}));
