import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/controls/PlayButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { LearnPlayer } from '@/store/learn/learnPlayer';

import { ListeningDisc } from '../common/ListeningDisc';
import { PlayerRings } from '../common/PlayerRings';

const BUTTON_SIZE_FRACTION = 0.38;
/** Smaller rings stand beside the question, which leaves a small phone room for four choices. */
const MIN_STACKED_RING_SIZE = 72;

interface QuestionPromptProps {
  text: string;
  player: LearnPlayer;
  ringSize: number;
  /** The rings show the answer, so they appear only after it is chosen. */
  isAnswered: boolean;
}

export function QuestionPrompt({ text, player, ringSize, isAnswered }: QuestionPromptProps) {
  const isPlaying = useStore(player, (state) => state.isPlaying);
  const togglePlayback = () => player.getState().toggle(player.getState().sound);
  const isInline = ringSize < MIN_STACKED_RING_SIZE;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <AppText variant="title" role="heading" isCentered={!isInline} isCompact style={styles.text}>
        {text}
      </AppText>
      {isAnswered ? (
        <PlayerRings player={player} size={ringSize} />
      ) : (
        <ListeningDisc size={ringSize}>
          <PlayButton
            subject="the question"
            isPlaying={isPlaying}
            isProminent
            size={Math.max(MIN_TOUCH_SIZE, Math.round(ringSize * BUTTON_SIZE_FRACTION))}
            onPress={togglePlayback}
          />
        </ListeningDisc>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.xs },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    paddingLeft: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
