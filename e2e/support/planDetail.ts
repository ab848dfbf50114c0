import type { Locator } from '@playwright/test';

import type { PlanDetailDto } from '@/store/api/api.generated';

import type { Scenario } from '../../dev/scenario';
import { API_URL } from './addresses';
import type { AppDriver } from './AppDriver';

/** Opens by deep link the sample plan that searchQuery finds. */
export async function openSamplePlan(
  app: AppDriver,
  searchQuery: string,
  ...scenarios: Scenario[]
): Promise<void> {
  const { id, title } = await app.findPlan(searchQuery);
  await app.openPath(`/plans/${id}`, ...scenarios);
  await app.page.getByRole('heading', { name: title }).waitFor();
}

/** Opens a sample plan with overrides applied to its response, which leaves the sample data intact. */
export async function openModifiedPlan(
  app: AppDriver,
  overrides: Partial<PlanDetailDto>,
  occurrenceId?: string,
): Promise<void> {
  const { id } = await app.findPlan('Jazz trio');
  const plan = {
    ...(await app.api.sendRequest<PlanDetailDto>('GET', `/plans/${id}`)),
    ...overrides,
  };
  await app.page.route(`${API_URL}/plans/${id}`, (route) => route.fulfill({ json: plan }));
  await app.openPath(occurrenceId ? `/plans/${id}?occurrenceId=${occurrenceId}` : `/plans/${id}`);
  await app.page.getByRole('heading', { name: plan.title }).waitFor();
}

/** Scrolls the detail until target is just below the header. */
export async function scrollDetailTo(target: Locator): Promise<void> {
  await target.evaluate((element) => {
    element.style.scrollMarginTop = '124px';
    element.scrollIntoView();
  });
}
