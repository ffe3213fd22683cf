import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
import { formatPercent } from '@/domain/common/format';
import { SKILL_DEFINITIONS } from '@/domain/learn/practiceItems';
import { getSkillScore } from '@/domain/learn/progress';
import { type Skill, SKILLS } from '@/domain/learn/types';
import { useLearn } from '@/store/learn/learnStore';
import { useSettings } from '@/store/settingsStore';

import { ProgressRow, ScoreLine } from '../common/ProgressRow';
import type { LearnScreenProps } from '../routes';

const TONE_ARTWORK_RATE_HZ = 220;

export function PracticeScreen({ navigation }: LearnScreenProps<'Practice'>) {
  const thresholdHz = useSettings((state) => state.toneThresholdHz);
  const thresholdText =
    thresholdHz === null
      ? 'Where do pulses become a tone for you?'
      : `You hear a tone from ${thresholdHz} Hz`;

  return (
    <>
      <ScreenHeader title="Practice" onBack={navigation.goBack} />
      <ScrollColumn>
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
      </ScrollColumn>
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
  const isStarted = score.totalCount > 0;
  const accuracy = `${formatPercent(score.correctCount / score.totalCount)} of ${score.totalCount}`;
  return (
    <ProgressRow
      title={title}
      label={`${title}, ${isStarted ? `${accuracy} correct` : description}`}
      artworkNumerators={artworkNumerators}
      artworkRateHz={skill === 'ratio' ? undefined : TONE_ARTWORK_RATE_HZ}
      onPress={onPress}
    >
      {isStarted ? <ScoreLine score={score} text={accuracy} /> : <Caption text={description} />}
    </ProgressRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, padding: SPACING.xs, paddingTop: SPACING.screen },
});
