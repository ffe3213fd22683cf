import Ear from 'lucide-react-native/icons/ear';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
import { LEARN_MODULES } from '@/domain/learn/modules';
import type { Example, LearnModule } from '@/domain/learn/types';
import { useContainerSize } from '@/hooks/useContainerSize';
import type { LearnSound } from '@/store/learn/learnPlayer';
import { COMPACT_MAX_FONT_SCALE, useFontScale } from '@/theme/fontScale';

import { useLearnPlayer } from '../common/useLearnPlayer';
import { ExampleCard } from './ExampleCard';
import { ExampleMonitor } from './ExampleMonitor';
import { LessonParagraph } from './LessonParagraph';

/** From this width the rings stand beside the lesson, not above it. */
const MIN_TWO_COLUMN_WIDTH = 540;

interface ModuleViewProps {
  module: LearnModule;
  /** Absent beside the list. */
  onBack?(): void;
  onStartQuiz(): void;
}

function getExampleSound({ order }: LearnModule, { patch }: Example): LearnSound {
  return { title: patch.name, subtitle: `Learn • Module ${order}`, patch };
}

/** A lesson. The rings and the rate control stay in view while its text scrolls. */
export function ModuleView({ module, onBack, onStartQuiz }: ModuleViewProps) {
  const [size, onLayout] = useContainerSize();
  const player = useLearnPlayer(getExampleSound(module, module.examples[0]));
  const hasTwoColumns = size.width >= MIN_TWO_COLUMN_WIDTH;
  const hasLargeText = useFontScale() > COMPACT_MAX_FONT_SCALE;

  return (
    <View style={styles.fill}>
      <ScreenHeader
        title={module.title}
        subtitle={`Module ${module.order} of ${LEARN_MODULES.length}`}
        onBack={onBack}
      >
        {hasLargeText ? (
          <IconButton icon={Ear} label="Quiz" color="accentText" onPress={onStartQuiz} />
        ) : (
          <Button
            title="Quiz"
            icon={Ear}
            variant="plain"
            onPress={onStartQuiz}
            style={styles.quiz}
          />
        )}
      </ScreenHeader>
      <View onLayout={onLayout} style={[styles.fill, hasTwoColumns && styles.columns]}>
        {size.width > 0 && (
          <>
            <ExampleMonitor player={player} containerSize={size} isBesideLesson={hasTwoColumns} />
            <View style={styles.fill}>
              <ScrollColumn contentStyle={styles.lesson}>
                <LessonParagraph text={module.introduction} />
                {module.examples.map((example) => (
                  <Fragment key={example.id}>
                    <LessonParagraph text={example.guide} />
                    <ExampleCard
                      player={player}
                      sound={getExampleSound(module, example)}
                      caption={example.caption}
                      hasArtwork={!hasLargeText}
                    />
                  </Fragment>
                ))}
                <LessonParagraph text={module.closing} />
                <Button title="Take the quiz" icon={Ear} onPress={onStartQuiz} />
              </ScrollColumn>
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  quiz: { paddingHorizontal: SPACING.screen },
  lesson: { gap: SPACING.card, paddingTop: SPACING.xs },
});
