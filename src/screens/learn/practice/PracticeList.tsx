import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/tokens';
import { formatPercent } from '@/domain/common/format';
import { SKILL_DEFINITIONS } from '@/domain/learn/practiceItems';
import { getSkillScore } from '@/domain/learn/progress';
import { type Skill, SKILLS } from '@/domain/learn/types';
import { useLearn } from '@/store/learn/learnStore';
import { useSettings } from '@/store/settingsStore';

import { ProgressRow, ScoreLine } from '../common/ProgressRow';
import type { LearnNavigation } from '../routes';

const TONE_ARTWORK_RATE_HZ = 220;

/** The exercises, each with the listener's result so far. */
export function PracticeList() {
  const navigation = useNavigation<LearnNavigation>();
  const thresholdHz = useSettings((state) => state.toneThresholdHz);
  const thresholdText =
    thresholdHz === null
      ? 'Where do pulses become a tone for you?'
      : `You hear a tone from ${thresholdHz} Hz`;

  return (
    <>
      <Section
        title="Train your ear"
        text="Questions never run out, and the sounds you miss come back more often."
      />
      {SKILLS.map((skill) => (
        <SkillRow
          key={skill}
          skill={skill}
          onPress={() => navigation.navigate('SkillPractice', { skill })}
        />
      ))}
      <Section title="Explore your hearing" text="There is no right answer to this one." />
      <ProgressRow
        title="Find your threshold"
        label={`Find your threshold. ${thresholdText}`}
        artworkNumerators={[1]}
        artworkRateHz={TONE_ARTWORK_RATE_HZ}
        onPress={() => navigation.navigate('Threshold')}
      >
        <Caption text={thresholdText} />
      </ProgressRow>
    </>
  );
}

function Section({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.section}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

function SkillRow({ skill, onPress }: { skill: Skill; onPress(): void }) {
  const { title, description, artworkNumerators } = SKILL_DEFINITIONS[skill];
  const results = useLearn((state) => state.practiceResults);
  const score = getSkillScore(skill, results);
  const { correctCount, totalCount } = score;
  const isStarted = totalCount > 0;
  const accuracy = formatPercent(correctCount / totalCount);
  return (
    <ProgressRow
      title={title}
      label={`${title}, ${isStarted ? `${accuracy} of ${totalCount} correct` : description}`}
      artworkNumerators={artworkNumerators}
      artworkRateHz={skill === 'ratio' ? undefined : TONE_ARTWORK_RATE_HZ}
      onPress={onPress}
    >
      {isStarted ? (
        <ScoreLine score={score} text={`${accuracy} • ${correctCount}/${totalCount}`} />
      ) : (
        <Caption text={description} />
      )}
    </ProgressRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, padding: SPACING.xs, paddingTop: SPACING.screen },
});
