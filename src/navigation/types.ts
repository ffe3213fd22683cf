import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ComposeStackParamList } from '@/screens/compose/routes';
import type { LearnStackParamList } from '@/screens/learn/routes';

export type HomeTabParamList = {
  Lab: undefined;
  Compose: NavigatorScreenParams<ComposeStackParamList> | undefined;
  Learn: NavigatorScreenParams<LearnStackParamList> | undefined;
  Settings: undefined;
};

export type HomeTabName = keyof HomeTabParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends HomeTabParamList {}
  }
}
