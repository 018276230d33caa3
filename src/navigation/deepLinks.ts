import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type { RootRoutes } from './routes';

const URL_PREFIX = /^tendril:\/*/i;

/** Query parameters become route parameters. */
const PATHS: LinkingOptions<RootRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Garden: 'garden', Inbox: 'inbox', Next: 'next', Feed: 'feed' } },
    GoalDetail: 'goals/:goalId',
    TaskDetail: 'tasks/:taskId',
    Reports: 'reports',
  },
};

/** Returns the action that opens a `tendril://` URL, or undefined if no screen has its path. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  const state = getStateFromPath(url.replace(URL_PREFIX, ''), PATHS);
  return state && getActionFromState(state, PATHS);
}
