import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

/** `open` is every choice until the question is answered. */
export type ChoiceStatus = 'open' | 'correct' | 'wrong' | 'other';

const LABEL_SUFFIXES: Record<ChoiceStatus, string> = {
  open: '',
  correct: ', correct answer',
  wrong: ', your answer, wrong',
  other: '',
};

interface ChoiceRowProps {
  label: string;
  status: ChoiceStatus;
  isPlaying: boolean;
  /** For a low screen. */
  isCompact: boolean;
  onPress(): void;
}

/** An answer. Once the question is answered, a tap plays how it sounds. */
export function ChoiceRow({ label, status, isPlaying, isCompact, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  const isAnswered = status !== 'open';
  const action = isPlaying ? 'Stop' : 'Play';
  return (
    <Touchable
      testID="choice"
      label={isAnswered ? `${action} ${label}${LABEL_SUFFIXES[status]}` : label}
      onPress={onPress}
      style={[
        styles.row,
        isCompact && styles.compact,
        status === 'correct' && styles.correct,
        status === 'wrong' && styles.wrong,
      ]}
    >
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      {status === 'correct' && <Icon icon={CircleCheck} size={20} color="success" />}
      {status === 'wrong' && <Icon icon={CircleX} size={20} color="error" />}
      {isAnswered && (
        <Icon
          icon={isPlaying ? Square : Play}
          size={14}
          color={isPlaying ? 'accentText' : 'textSecondary'}
          isFilled
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.screen,
    minHeight: 52,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  correct: { borderColor: colors.success },
  wrong: { borderColor: colors.error },
  label: { flex: 1 },
}));
