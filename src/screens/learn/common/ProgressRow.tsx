import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { ProgressCapsule } from '@/components/layout/ProgressCapsule';
import { RingThumbnail } from '@/components/rings/RingThumbnail';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { Score } from '@/domain/learn/progress';
import { createThemedStyles } from '@/theme/theme';

const ARTWORK_SIZE = 56;

interface ProgressRowProps {
  title: string;
  /** What a screen reader says; it includes the progress. */
  label: string;
  artworkNumerators: readonly number[];
  /** Draws the artwork as steady rings, if it is a tone's rate. */
  artworkRateHz?: number;
  isComplete?: boolean;
  isSelected?: boolean;
  onPress(): void;
  /** The line under the title. */
  children: ReactNode;
}

/** A module or an exercise in a list. */
export function ProgressRow(props: ProgressRowProps) {
  const { title, label, isComplete, isSelected, onPress, children } = props;
  const styles = useStyles();
  const voices = props.artworkNumerators.map((numerator) => ({ numerator, denominator: 1 }));
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <RingThumbnail voices={voices} baseRateHz={props.artworkRateHz} size={ARTWORK_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
      </View>
      <Icon
        icon={isComplete ? CircleCheck : ChevronRight}
        size={20}
        color={isComplete ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

/** Hidden from screen readers, because the row's label states the score. */
export function ScoreLine({ score, text }: { score: Score; text: string }) {
  const styles = useStyles();
  const progress = score.correctCount / score.totalCount;
  return (
    <View aria-hidden style={styles.scoreLine}>
      <ProgressCapsule label={text} progress={progress} style={styles.capsule} />
      <AppText variant="caption" color="textSecondary" isNumeric>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap + 2,
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: SPACING.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
  text: { flex: 1, gap: SPACING.xs },
  scoreLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  capsule: { flex: 1 },
}));
