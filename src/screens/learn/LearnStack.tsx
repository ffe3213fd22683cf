import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CourseScreen } from './course/CourseScreen';
import { ModuleScreen } from './course/ModuleScreen';
import { PracticeScreen } from './practice/PracticeScreen';
import { SkillPracticeScreen } from './practice/SkillPracticeScreen';
import { ThresholdScreen } from './practice/ThresholdScreen';
import { QuizScreen } from './questions/QuizScreen';
import type { LearnStackParamList } from './routes';

const Stack = createNativeStackNavigator<LearnStackParamList>();

/** From iOS 26 a swipe anywhere goes back by default, which would take a drag from a rate slider. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function LearnStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="Module" component={ModuleScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="SkillPractice" component={SkillPracticeScreen} />
      <Stack.Screen name="Threshold" component={ThresholdScreen} />
    </Stack.Navigator>
  );
}
