import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Skill } from '@/domain/learn/types';

export type LearnStackParamList = {
  /** `moduleId` selects the module that a wide layout shows beside the list. */
  Course: { moduleId: string } | undefined;
  Module: { moduleId: string };
  Quiz: { moduleId: string };
  Practice: undefined;
  SkillPractice: { skill: Skill };
  Threshold: undefined;
};

export type LearnNavigation = NativeStackNavigationProp<LearnStackParamList>;

export type LearnScreenProps<Name extends keyof LearnStackParamList> = NativeStackScreenProps<
  LearnStackParamList,
  Name
>;
