import {
  CommonActions,
  getActionFromState,
  type LinkingOptions,
  type Route,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { shallowEqual } from 'react-redux';
import { NIL as NIL_UUID, validate as isUuid } from 'uuid';

import { subscribeToLinks } from '@/services/incomingLinks';
import type { NotificationAccess } from '@/services/notifier';
import { DEEP_LINK_PREFIX } from '@/utils/links/deepLinks';

import type { RootStackParamList } from './routeTypes';

/** An id goes into a request's path, so any text but a UUID becomes an id that nothing has. */
function parseId(text: string): string {
  return isUuid(text) ? text : NIL_UUID;
}

const config: LinkingOptions<RootStackParamList>['config'] = {
  // Keeps the tabs under a screen opened by a link, so that Back has a destination.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Map: 'map',
        Collections: 'collections',
        Calendar: 'calendar',
        Profile: 'profile',
      },
    },
    PlanDetail: { path: 'plans/:planId', parse: { planId: parseId } },
    Collection: 'collections/:collectionId',
    Upcoming: 'upcoming',
    Creator: { path: 'creators/:creatorId', parse: { creatorId: parseId } },
    EditCreator: 'profile/creator',
    Following: 'profile/following',
    Blocked: 'profile/blocked',
    About: 'about',
    Application: 'apply',
    ManagePlans: 'my-plans',
    Editor: { path: 'editor/:planId?', parse: { planId: parseId } },
    ReviewQueue: 'review-queue',
    RevisionReview: 'review-queue/:revisionId',
  },
};

type RouteTarget = Pick<Route<string>, 'name' | 'params'>;

/** By default a link reuses the top screen, which would drop a review that is being written. */
function wouldReplaceOpenPlan(linkRoute: RouteTarget, topRoute: RouteTarget | undefined): boolean {
  return (
    linkRoute.name === 'PlanDetail' &&
    topRoute?.name === 'PlanDetail' &&
    !shallowEqual(linkRoute.params, topRoute.params)
  );
}

/** Routes both deep links and presses on reminders, at a cold start and while the app runs. */
export function createLinking(
  notificationAccess: NotificationAccess,
  getOpenRoutes: () => Route<string>[],
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config,
    getInitialURL: async () => (await notificationAccess.getLaunchUrl()) ?? Linking.getInitialURL(),
    subscribe: (openUrl) => subscribeToLinks(notificationAccess, openUrl),
    getActionFromState: (linkState, options) => {
      const openRoutes = getOpenRoutes();
      const linkRoute = linkState.routes[linkState.routes.length - 1];
      return wouldReplaceOpenPlan(linkRoute, openRoutes.at(-1))
        ? CommonActions.reset({ routes: [...openRoutes, linkRoute] })
        : getActionFromState(linkState, options);
    },
  };
}
