import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CollectionScreen } from '@/screens/collections/CollectionScreen';
import { UpcomingScreen } from '@/screens/collections/UpcomingScreen';
import { ApplicationScreen } from '@/screens/creator/ApplicationScreen';
import { CreatorScreen } from '@/screens/creator/CreatorScreen';
import { EditCreatorScreen } from '@/screens/creator/EditCreatorScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { ManagePlansScreen } from '@/screens/editor/ManagePlansScreen';
import { ReviewQueueScreen } from '@/screens/moderation/ReviewQueueScreen';
import { RevisionReviewScreen } from '@/screens/moderation/RevisionReviewScreen';
import { PlanDetailScreen } from '@/screens/plan/PlanDetailScreen';
import { AboutScreen } from '@/screens/profile/AboutScreen';
import { BlockedScreen } from '@/screens/profile/BlockedScreen';
import { FollowingScreen } from '@/screens/profile/FollowingScreen';

import type { RootStackParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere by default, which would take horizontal drags from the
// photo carousel, the maps and the statistics chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="Upcoming" component={UpcomingScreen} />
      <Stack.Screen name="Creator" component={CreatorScreen} />
      <Stack.Screen name="EditCreator" component={EditCreatorScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Application" component={ApplicationScreen} />
      <Stack.Screen name="ManagePlans" component={ManagePlansScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="RevisionReview" component={RevisionReviewScreen} />
    </Stack.Navigator>
  );
}
