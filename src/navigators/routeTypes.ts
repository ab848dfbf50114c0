import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Map: undefined;
  Collections: undefined;
  Calendar: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlanDetail: { planId: string; occurrenceId?: string };
  Collection: { collectionId: string };
  Upcoming: undefined;
  Creator: { creatorId: string };
  EditCreator: undefined;
  Following: undefined;
  Blocked: undefined;
  About: undefined;
  Application: undefined;
  ManagePlans: undefined;
  /** Without `planId`, the editor starts a new plan. */
  Editor: { planId?: string } | undefined;
  ReviewQueue: undefined;
  RevisionReview: { revisionId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
