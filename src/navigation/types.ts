import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

export type HomeTabParamList = {
  Lab: undefined;
  Compose: NavigatorScreenParams<ParamListBase> | undefined;
  Learn: NavigatorScreenParams<ParamListBase> | undefined;
  Settings: undefined;
};

export type HomeTabName = keyof HomeTabParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends HomeTabParamList {}
  }
}
