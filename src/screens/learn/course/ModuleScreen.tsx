import { getModule } from '@/domain/learn/modules';

import type { LearnScreenProps } from '../routes';
import { ModuleView } from './ModuleView';

export function ModuleScreen({ navigation, route }: LearnScreenProps<'Module'>) {
  const { moduleId } = route.params;
  return (
    <ModuleView
      key={moduleId}
      module={getModule(moduleId)}
      onBack={() => navigation.popTo('Course', { moduleId })}
      onStartQuiz={() => navigation.navigate('Quiz', { moduleId })}
    />
  );
}
