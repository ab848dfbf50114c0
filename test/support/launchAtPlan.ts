import { screen } from '@testing-library/react-native';

import type { PlanDetailDto } from '@/store/api/api.generated';
import { buildPlanDeepLink } from '@/utils/links/deepLinks';

import { createPhone, launchApp } from './acceptance';
import type { FakeServices } from './fakeServices';

/** Cold-starts the app by the plan's deep link, and waits for the whole detail. */
export async function launchAtPlan(
  plan: PlanDetailDto,
  { phone = createPhone(), occurrenceId }: { phone?: FakeServices; occurrenceId?: string } = {},
): Promise<FakeServices> {
  phone.notificationAccess.launchUrl = buildPlanDeepLink(plan.id, occurrenceId);
  await launchApp(phone);
  await screen.findByText(plan.body);
  return phone;
}
