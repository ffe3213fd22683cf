import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@/components/layout/Card';
import { VoiceList } from '@/components/patchEditor/VoiceList';
import { SPACING } from '@/constants/tokens';
import { useContainerSize } from '@/hooks/useContainerSize';
import { createThemedStyles } from '@/theme/theme';

import { MidiVoiceCaption } from './MidiVoiceCaption';
import { OutputModeControl, OutputSettings, PitchBendNote } from './OutputControls';
import { PluginRateCard, PluginRings } from './PluginRate';
import { PluginSections } from './PluginSections';
import { StatusLine } from './StatusLine';

const MIN_TWO_COLUMN_WIDTH = 660;
const MIN_THREE_COLUMN_WIDTH = 960;
/** In a lower window the rings of a scrolling column come after the controls. */
const MIN_HEIGHT_WITH_RINGS_FIRST = 520;
const COLUMN_RINGS_HEIGHT = 210;

/** A compact Lab in one, two or three columns, above a status line that is always in view. */
export function PluginView() {
  const styles = useStyles();
  const [{ width, height }, onLayout] = useContainerSize();
  const areRingsFirst = height >= MIN_HEIGHT_WITH_RINGS_FIRST;

  function renderColumns() {
    if (width >= MIN_THREE_COLUMN_WIDTH) return <ThreeColumns />;
    const rings = (
      <View style={styles.columnRings}>
        <PluginRings />
      </View>
    );
    const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
    return (
      <View style={styles.columns}>
        <Column>
          <OutputModeControl />
          <PitchBendNote />
          {areRingsFirst && rings}
          <PluginRateCard />
          {!hasTwoColumns && <VoiceList Caption={MidiVoiceCaption} />}
          <Card style={styles.settingsCard}>
            <OutputSettings isInline={false} />
          </Card>
          <PluginSections />
          {!areRingsFirst && rings}
        </Column>
        {hasTwoColumns && <VoiceColumn />}
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <View onLayout={onLayout} style={styles.content}>
        {width > 0 && renderColumns()}
      </View>
      <StatusLine />
    </SafeAreaView>
  );
}

function ThreeColumns() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.topBar}>
        <View style={styles.modeControl}>
          <OutputModeControl />
        </View>
        <OutputSettings isInline />
      </View>
      <View style={styles.columns}>
        <View style={styles.ringsColumn}>
          <PluginRings />
        </View>
        <Column>
          <PitchBendNote />
          <PluginRateCard />
          <PluginSections />
        </Column>
        <VoiceColumn />
      </View>
    </>
  );
}

function VoiceColumn() {
  return (
    <Column>
      <VoiceList Caption={MidiVoiceCaption} />
    </Column>
  );
}

function Column({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <ScrollView contentContainerStyle={styles.columnContent}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flex: 1,
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.screen,
  },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  modeControl: { width: 352 },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.screen },
  column: { flex: 1 },
  columnContent: { gap: SPACING.gap, paddingBottom: SPACING.xs },
  ringsColumn: { flex: 0.78 },
  columnRings: { height: COLUMN_RINGS_HEIGHT },
  settingsCard: { gap: 0, paddingVertical: SPACING.xs },
}));
