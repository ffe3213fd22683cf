import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { usePlayback } from '@/store/playback/playbackStore';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { AppText } from '../AppText';
import { PlayButton } from '../controls/PlayButton';
import { MasterLevel } from './MasterLevel';
import { selectTransportSource, useTransportButton, useTransportSubtitle } from './useTransport';

/** The floating player: play or stop, the source's name, and the master level. */
export function TransportBar() {
  const styles = useStyles();
  return (
    <View testID="transport" style={styles.bar}>
      <PlayButton isProminent {...useTransportButton()} />
      <SourceLabel />
      <MasterLevel style={styles.level} />
    </View>
  );
}

export function SourceLabel() {
  const styles = useStyles();
  const title = usePlayback((state) => selectTransportSource(state)?.title);
  const subtitle = useTransportSubtitle();
  return (
    <View accessible style={styles.source}>
      <AppText variant="bodyStrong" numberOfLines={1} isCompact>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
        {subtitle}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap + 2,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.gap,
    padding: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: addAlpha(colors.accent, 0.6),
    backgroundColor: colors.surface,
  },
  source: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: 36 },
  level: { width: '36%', maxWidth: 180, marginRight: 2 },
}));
