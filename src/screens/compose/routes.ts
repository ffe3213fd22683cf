import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The timeline and the clip editor show the open project. */
export type ComposeStackParamList = {
  ProjectList: undefined;
  /** `isRestored` marks the timeline that reopens at start-up, which appears without a transition. */
  Timeline: { isRestored: true } | undefined;
  ClipEditor: { clipId: string };
};

export function useComposeNavigation() {
  return useNavigation<NativeStackNavigationProp<ComposeStackParamList>>();
}
