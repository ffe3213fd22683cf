import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ClipEditorScreen } from './clipEditor/ClipEditorScreen';
import { TimelineScreen } from './project/TimelineScreen';
import { ProjectListScreen } from './projectList/ProjectListScreen';
import type { ComposeStackParamList } from './routes';

const Stack = createNativeStackNavigator<ComposeStackParamList>();

export function ComposeStack() {
  // Horizontal drags scroll the timeline and move sliders, so only the edge swipes back.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen
        name="Timeline"
        component={TimelineScreen}
        options={({ route }) => ({ animation: route.params?.isRestored ? 'none' : 'default' })}
      />
      <Stack.Screen name="ClipEditor" component={ClipEditorScreen} />
    </Stack.Navigator>
  );
}
