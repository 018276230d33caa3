import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NextParameters } from '../domain/next/nextLink';
import type { Report } from '../domain/records';

export type TabRoutes = {
  Garden: undefined;
  Inbox: undefined;
  Next: NextParameters | undefined;
  Feed: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignInAgain: undefined;

  /** Without `itemId`, steps through the whole inbox. */
  Clarify: { itemId: string } | undefined;
  Later: undefined;
  RecentlyClarified: undefined;

  GoalDetail: { goalId: string };
  GoalReview: undefined;
  ArchivedGoals: undefined;

  Search: undefined;

  TaskDetail: { taskId: string; commentId?: string };

  /** With `noticeId`, starts from the choices that a version conflict returned. */
  ShareReview: { taskId: string; noticeId?: string };
  Notifications: undefined;
  BlockedPeople: undefined;

  Contexts: undefined;
  /** Without `contextId`, creates a context. Places returns its result as `newPlaceId`. */
  ContextEditor: { contextId?: string; newPlaceId?: string };
  Places: { isForContextEditor: boolean } | undefined;
  Permissions: undefined;

  Reports: undefined;
  NewReport: undefined;
  Report: { report: Report };
  /** With `opensNewReport`, a subscriber continues to the picker instead of going back. */
  Paywall: { opensNewReport: boolean } | undefined;

  Settings: undefined;
  WidgetSettings: undefined;
  Passkeys: undefined;
  Feedback: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
