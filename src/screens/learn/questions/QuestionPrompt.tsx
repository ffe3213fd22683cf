import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/controls/PlayButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { LearnPlayer } from '@/store/learn/learnPlayer';

import { ListeningDisc } from '../common/ListeningDisc';
import { PlayerRings } from '../common/PlayerRings';

const BUTTON_SIZE_FRACTION = 0.38;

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
  return (
    <View style={styles.prompt}>
      <AppText variant="title" role="heading" isCentered isCompact>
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
  prompt: { alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.xs },
});
