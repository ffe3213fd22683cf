import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { PlayButton } from '@/components/controls/PlayButton';
import { RingThumbnail } from '@/components/rings/RingThumbnail';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useDialogs } from '@/modals/dialogStore';
import { useLab } from '@/store/lab';
import { isPlayingPatch, type LearnPlayer, type LearnSound } from '@/store/learn/learnPlayer';
import { createThemedStyles } from '@/theme/theme';

const ARTWORK_SIZE = 56;

interface ExampleCardProps {
  player: LearnPlayer;
  sound: LearnSound;
  caption: string;
  /** False gives its width to the text. */
  hasArtwork: boolean;
}

export function ExampleCard({ player, sound, caption, hasArtwork }: ExampleCardProps) {
  const { title, patch } = sound;
  const styles = useStyles();
  const lab = useLab();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const isPlaying = useStore(player, (state) => isPlayingPatch(state, patch));

  function openInLab() {
    lab.openCopy(patch);
    navigation.navigate('Lab');
    dialogs.showToast('This copy is yours to edit');
  }

  return (
    <View style={[styles.card, isPlaying && styles.playing]}>
      {hasArtwork && (
        <RingThumbnail voices={patch.voices} baseRateHz={patch.baseRateHz} size={ARTWORK_SIZE} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <Button
          title="Open in Lab"
          label={`Open in Lab: ${title}`}
          variant="plain"
          onPress={openInLab}
          style={styles.link}
        />
      </View>
      <PlayButton
        subject={title}
        isPlaying={isPlaying}
        onPress={() => player.getState().toggle(sound)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap + 2,
    paddingHorizontal: SPACING.gap + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  playing: { borderColor: colors.accentText },
  text: { flex: 1, gap: 2, paddingTop: SPACING.screen },
  // The link's touch target overlaps the caption, which is not tappable.
  link: { alignSelf: 'flex-start', marginTop: -SPACING.gap },
}));
