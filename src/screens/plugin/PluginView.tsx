import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@/components/layout/Card';
import { FadingScrollView } from '@/components/layout/FadingScrollView';
import { SPACING } from '@/constants/tokens';
import { type Size, useContainerSize } from '@/hooks/useContainerSize';
import { createThemedStyles } from '@/theme/theme';

import { OutputModeControl, OutputSettings, PitchBendNote } from './OutputControls';
import { PluginRateCard, PluginRings } from './PluginRate';
import { PluginSections } from './PluginSections';
import { PluginVoiceList } from './PluginVoiceList';
import { StatusLine } from './StatusLine';

const MIN_TWO_COLUMN_WIDTH = 660;
const MIN_WIDTH_WITH_TOP_BAR = 960;
const MIN_TALL_HEIGHT = 520;
const COLUMN_RINGS_HEIGHT = 210;

/** A compact Lab, laid out for the host's window, above a status line that is always in view. */
export function PluginView() {
  const styles = useStyles();
  const [size, onLayout] = useContainerSize();
  const Layout = size.width >= MIN_WIDTH_WITH_TOP_BAR ? WideLayout : NarrowLayout;
  return (
    <SafeAreaView style={styles.screen}>
      <View onLayout={onLayout} style={styles.content}>
        {size.width > 0 && <Layout {...size} />}
      </View>
      <StatusLine />
    </SafeAreaView>
  );
}

/** One or two scrolling columns. In a low window the rings come after the controls. */
function NarrowLayout({ width, height }: Size) {
  const styles = useStyles();
  const isTall = height >= MIN_TALL_HEIGHT;
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const rings = (
    <View style={styles.columnRings}>
      <PluginRings />
    </View>
  );
  return (
    <View style={styles.columns}>
      <FadingScrollView>
        <OutputModeControl />
        <PitchBendNote />
        {isTall && rings}
        <PluginRateCard />
        {!hasTwoColumns && <PluginVoiceList />}
        <Card style={styles.settingsCard}>
          <OutputSettings isInline={false} />
        </Card>
        <PluginSections />
        {!isTall && rings}
      </FadingScrollView>
      {hasTwoColumns && (
        <FadingScrollView>
          <PluginVoiceList />
        </FadingScrollView>
      )}
    </View>
  );
}

/** A top bar over three columns, or over two with large rings in a tall window. */
function WideLayout({ height }: Size) {
  const styles = useStyles();
  const isTall = height >= MIN_TALL_HEIGHT;
  const rateControls = (
    <>
      <PitchBendNote />
      <PluginRateCard />
    </>
  );
  return (
    <>
      <View style={styles.topBar}>
        <View style={styles.modeControl}>
          <OutputModeControl />
        </View>
        <OutputSettings isInline />
      </View>
      <View style={styles.columns}>
        <View style={[styles.ringsColumn, { flex: isTall ? 1.25 : 0.78 }]}>
          <PluginRings />
          {isTall && rateControls}
        </View>
        {!isTall && (
          <FadingScrollView>
            {rateControls}
            <PluginSections />
          </FadingScrollView>
        )}
        <FadingScrollView>
          <PluginVoiceList />
          {isTall && <PluginSections />}
        </FadingScrollView>
      </View>
    </>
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
  ringsColumn: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  columnRings: { height: COLUMN_RINGS_HEIGHT },
  settingsCard: { gap: 0, paddingVertical: SPACING.xs },
}));
