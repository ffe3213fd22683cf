import Layers from 'lucide-react-native/icons/layers';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { type Size, useContainerSize } from '@/hooks/useContainerSize';
import { useFontScale } from '@/theme/fontScale';

import { Card } from '../layout/Card';
import { FadingScrollView } from '../layout/FadingScrollView';
import type { Motion } from '../rings/RingMotion';
import { ChordChips, VoicingControl } from './ChordControls';
import { RateCard } from './RateCard';
import { ReverbControls } from './ReverbControls';
import { RingsPane } from './RingsPane';
import { VoiceList } from './VoiceList';

const MIN_TWO_COLUMN_WIDTH = 720;
const MIN_SIDE_BY_SIDE_WIDTH = 520;
/** Below this height the rings take the whole left pane, and the rate card moves to the right. */
const MIN_HEIGHT_WITH_RATE_UNDER_RINGS = 480;
const STACKED_RINGS_HEIGHT_FRACTION = 0.43;
const MIN_RINGS_SIZE = 176;

interface PatchEditorProps {
  /** From `usePatchMotion`. */
  motion: Motion;
  /** The rate that the rings and strips show, for a patch that follows a tempo. */
  syncedRateHz?: number;
  /** Replaces the rate card and hides Record, for a patch that follows a tempo. */
  rateCard?: ReactNode;
  /** Above the rate card. */
  header?: ReactNode;
  /** Below the reverb card. */
  footer?: ReactNode;
}

/** Edits the patch of the `PatchEditorContext` store. The layout follows the container's size. */
export function PatchEditor(props: PatchEditorProps) {
  const [size, onLayout] = useContainerSize();
  const isSideBySide = size.width > size.height && size.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const Layout = isSideBySide ? SideBySideLayout : StackedLayout;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {size.width > 0 && <Layout {...props} size={size} />}
    </View>
  );
}

type LayoutProps = PatchEditorProps & { size: Size };

function StackedLayout({ size, ...props }: LayoutProps) {
  const hasTwoColumns = size.width / useFontScale() >= MIN_TWO_COLUMN_WIDTH;
  const ringsHeight = Math.max(MIN_RINGS_SIZE, size.height * STACKED_RINGS_HEIGHT_FRACTION);
  return (
    <FadingScrollView contentStyle={styles.scrollContent}>
      <View style={{ height: ringsHeight }}>
        <RingsSection {...props} />
      </View>
      <RateSection {...props} />
      <View style={hasTwoColumns ? styles.columns : styles.stack}>
        <View style={hasTwoColumns && styles.fill}>
          <VoiceList baseRateHz={props.syncedRateHz} />
        </View>
        <View style={[styles.stack, hasTwoColumns && styles.secondColumn]}>
          <SoundCards {...props} />
        </View>
      </View>
    </FadingScrollView>
  );
}

function SideBySideLayout({ size, ...props }: LayoutProps) {
  const isTall = size.height / useFontScale() >= MIN_HEIGHT_WITH_RATE_UNDER_RINGS;
  return (
    <View style={styles.panes}>
      <View style={[styles.leftPane, { flex: isTall ? 1.3 : 0.75 }]}>
        <RingsSection {...props} />
        {isTall && <RateSection {...props} />}
      </View>
      <FadingScrollView contentStyle={styles.scrollContent}>
        {!isTall && <RateSection {...props} />}
        <VoiceList baseRateHz={props.syncedRateHz} />
        <SoundCards {...props} />
      </FadingScrollView>
    </View>
  );
}

function RingsSection({ motion, syncedRateHz, rateCard }: PatchEditorProps) {
  return <RingsPane motion={motion} rateHz={syncedRateHz} canRecord={!rateCard} />;
}

function RateSection({ header, rateCard }: PatchEditorProps) {
  return (
    <>
      {header}
      {rateCard ?? <RateCard />}
    </>
  );
}

function SoundCards({ footer }: PatchEditorProps) {
  return (
    <>
      <Card title="Chord" icon={Layers} accessory={<VoicingControl />}>
        <ChordChips />
      </Card>
      <Card title="Reverb" icon={Waves}>
        <ReverbControls />
      </Card>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { paddingHorizontal: SPACING.screen },
  stack: { gap: SPACING.gap },
  columns: { flexDirection: 'row', gap: SPACING.screen },
  secondColumn: { flex: 1, paddingTop: SPACING.xs },
  panes: { flex: 1, flexDirection: 'row' },
  leftPane: { gap: SPACING.gap, paddingLeft: SPACING.screen, paddingBottom: SPACING.gap },
});
