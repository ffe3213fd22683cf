import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
import { getModule, LEARN_MODULES } from '@/domain/learn/modules';
import { getModuleScore, getUnfinishedModules, isPerfect } from '@/domain/learn/progress';
import type { LearnModule } from '@/domain/learn/types';
import { useContainerSize } from '@/hooks/useContainerSize';
import { useLearn } from '@/store/learn/learnStore';
import { useFontScale } from '@/theme/fontScale';

import { ProgressRow, ScoreLine } from '../common/ProgressRow';
import { PracticeList } from '../practice/PracticeList';
import type { LearnScreenProps } from '../routes';
import { ModuleView } from './ModuleView';

const LIST_WIDTH = 330;
const MIN_MODULE_WIDTH = 400;
/** A phone in landscape is wide enough for both panes, but too low. */
const MIN_SPLIT_HEIGHT = 480;

export function CourseScreen({ navigation, route }: LearnScreenProps<'Course'>) {
  const [{ width, height }, onLayout] = useContainerSize();
  const results = useLearn((state) => state.quizResults);
  const [firstUnfinishedModule] = useState(getUnfinishedModules(results)[0] ?? LEARN_MODULES[0]);
  // Titles may wrap, so the list widens by less than the text grows.
  const listWidth = LIST_WIDTH * Math.sqrt(useFontScale());
  const isSplit = width >= listWidth + MIN_MODULE_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const selectedModule = route.params ? getModule(route.params.moduleId) : firstUnfinishedModule;

  function openModule(moduleId: string) {
    if (isSplit) navigation.setParams({ moduleId });
    else navigation.navigate('Module', { moduleId });
  }

  return (
    <View onLayout={onLayout} style={styles.panes}>
      {width > 0 && (
        <View style={isSplit ? { width: listWidth } : styles.fill}>
          <PageTitle title="Learn">
            <Chip
              title="Practice"
              label="Practice"
              icon={Target}
              color="accentText"
              onPress={() => navigation.navigate('Practice')}
              style={styles.practice}
            />
          </PageTitle>
          <ScrollColumn contentStyle={styles.list}>
            {LEARN_MODULES.map((module) => (
              <ModuleRow
                key={module.id}
                module={module}
                isSelected={isSplit && module === selectedModule}
                onPress={() => openModule(module.id)}
              />
            ))}
            {isSplit && <PracticeList />}
          </ScrollColumn>
        </View>
      )}
      {isSplit && selectedModule && (
        <View style={styles.modulePane}>
          <ModuleView
            key={selectedModule.id}
            module={selectedModule}
            onStartQuiz={() => navigation.navigate('Quiz', { moduleId: selectedModule.id })}
          />
        </View>
      )}
    </View>
  );
}

interface ModuleRowProps {
  module: LearnModule;
  isSelected: boolean;
  onPress(): void;
}

function ModuleRow({ module, isSelected, onPress }: ModuleRowProps) {
  const results = useLearn((state) => state.quizResults);
  const score = getModuleScore(module, results);
  const { correctCount, totalCount } = score;
  const title = `${module.order}. ${module.title}`;
  const status = isPerfect(score) ? 'complete' : `${correctCount} of ${totalCount} correct`;
  return (
    <ProgressRow
      title={title}
      label={`${title}, ${status}${isSelected ? ', selected' : ''}`}
      artworkNumerators={module.artworkNumerators}
      isComplete={isPerfect(score)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <ScoreLine score={score} text={`${correctCount}/${totalCount}`} />
    </ProgressRow>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { maxWidth: '100%' },
  modulePane: { flex: 1, paddingTop: SPACING.xs },
  practice: { marginRight: SPACING.gap },
});
