import { ScrollView, StyleSheet, View } from 'react-native';

import { PageTitle } from '@/components/layout/PageTitle';
import { SPACING } from '@/constants/tokens';
import { useFontScale } from '@/theme/fontScale';

import { AboutCard } from './AboutCard';
import { DataCard } from './DataCard';
import { AppearanceCard, AudioCard, MidiCard } from './PreferenceCards';

/** The two columns stack when each would be narrower than this. */
const MIN_COLUMN_WIDTH = 340;

export function SettingsScreen() {
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * useFontScale() }];
  return (
    <>
      <PageTitle title="Settings" />
      <ScrollView contentContainerStyle={styles.columns}>
        <View style={columnStyle}>
          <AudioCard />
          <MidiCard />
          <AppearanceCard />
        </View>
        <View style={columnStyle}>
          <DataCard />
          <AboutCard />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
  },
  column: { flexGrow: 1, flexShrink: 1, gap: SPACING.gap },
});
