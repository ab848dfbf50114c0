import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { subscribeToLinks } from '@/services/incomingLinks';
import type { NotificationAccess } from '@/services/notifier';
import { DEEP_LINK_PREFIX } from '@/utils/links/deepLinks';

import type { RootStackParamList } from './routeTypes';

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
    PlanDetail: 'plans/:planId',
    Collection: 'collections/:collectionId',
    Upcoming: 'upcoming',
    Creator: 'creators/:creatorId',
    EditCreator: 'profile/creator',
    Following: 'profile/following',
    Blocked: 'profile/blocked',
    About: 'about',
    Application: 'apply',
    ManagePlans: 'my-plans',
    Editor: 'editor/:planId?',
    ReviewQueue: 'review-queue',
    RevisionReview: 'review-queue/:revisionId',
  },
};

/** Routes both deep links and presses on reminders, at a cold start and while the app runs. */
export function createLinking(
  notificationAccess: NotificationAccess,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config,
    getInitialURL: async () => (await notificationAccess.getLaunchUrl()) ?? Linking.getInitialURL(),
    subscribe: (openUrl) => subscribeToLinks(notificationAccess, openUrl),
  };
}
