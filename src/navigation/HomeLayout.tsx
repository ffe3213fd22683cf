import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/rings/BrandMark';
import { RailTransport } from '@/components/transport/RailTransport';
import { StatusBanners } from '@/components/transport/StatusBanners';
import { TransportBar } from '@/components/transport/TransportBar';
import { SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { TabButton } from './TabButton';
import type { HomeTabName } from './types';

const RAIL_WIDTH = 76;
/** In a lower window the transport moves into the rail. */
const MIN_HEIGHT_WITH_TRANSPORT_BAR = 500;

interface HomeLayoutProps {
  tabNames: readonly HomeTabName[];
  activeTabName: HomeTabName;
  onSelectTab(name: HomeTabName): void;
  children: ReactNode;
}

/** The frame around every screen: tabs or a side rail, the transport, and the safe area. */
export function HomeLayout({ tabNames, activeTabName, onSelectTab, children }: HomeLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasRail = width > height;
  const hasTransportBar = !hasRail || height >= MIN_HEIGHT_WITH_TRANSPORT_BAR;

  const tabs = (
    <View role="tablist" style={hasRail ? hasTransportBar && styles.spacedTabs : styles.tabBar}>
      {tabNames.map((name) => (
        <TabButton
          key={name}
          name={name}
          isActive={name === activeTabName}
          onPress={() => onSelectTab(name)}
          style={!hasRail && styles.fill}
        />
      ))}
    </View>
  );

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, hasRail && hasTransportBar ? SPACING.gap : 0),
    paddingLeft: insets.left,
  };

  // The screens keep their position in this tree, so that a rotation does not remount them.
  return (
    <View style={[styles.root, safeAreaStyle]}>
      {hasRail && (
        <View style={[styles.rail, !hasTransportBar && styles.railWithTransport]}>
          {hasTransportBar && (
            <View style={styles.mark}>
              <BrandMark size={46} />
            </View>
          )}
          {tabs}
          {!hasTransportBar && <RailTransport />}
        </View>
      )}
      <View style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        <StatusBanners />
        {hasTransportBar && <TransportBar />}
        {!hasRail && tabs}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  tabBar: { flexDirection: 'row', paddingTop: 2 },
  rail: { width: RAIL_WIDTH },
  railWithTransport: {
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
    paddingBottom: SPACING.gap,
  },
  mark: { alignItems: 'center', paddingTop: SPACING.screen, paddingBottom: SPACING.card },
  spacedTabs: { gap: SPACING.screen },
}));
