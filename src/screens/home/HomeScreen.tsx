import type { ReactElement } from 'react';

import { HomeHeader } from '@/components/home/HomeHeader';
import { PlanFeed } from '@/components/home/PlanFeed';
import { Screen } from '@/components/ui/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen isTab header={<HomeHeader />}>
      <PlanFeed />
    </Screen>
  );
}
