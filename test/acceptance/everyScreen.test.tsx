import { FakeApi } from '@test/fakes/FakeApi';
import { createSignedInPhone, launchApp, setUpServer, testApi } from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { enterText, pressButton, pressControl } from '@test/support/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as savedState from '@/hooks/collections/useIsPlanSaved';
import * as planLabels from '@/hooks/plan/usePlanLabels';
import { buildPlanDeepLink } from '@/utils/links/deepLinks';

setUpServer();

/** Opens the picker from a card on Home, for a member whose only collection is "Weekend". */
async function openCollectionPicker(planTitle: string): Promise<FakeServices> {
  const phone = await createSignedInPhone();
  await testApi.createCollection(phone.session, 'Weekend');
  await launchApp(phone);
  await pressButton(`Save ${planTitle}`);
  await screen.findByRole('checkbox', { name: /Weekend/ });
  return phone;
}

it('reports a pull to refresh that fails with a 500, and keeps the list', async () => {
  await testApi.createPublishedPlan({ title: 'Jazz' });
  const phone = await launchApp();
  await screen.findByText('Jazz');
  new FakeApi().setError('GET /plans', 500, 'INTERNAL_ERROR').interceptRequests(phone.httpClient);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByText('Jazz')).toBeOnTheScreen();
});

it('closes the open sheet when a reminder opens a plan', async () => {
  const plan = await testApi.createPublishedPlan({ title: 'Jazz', body: 'Two sets.' });
  const phone = await openCollectionPicker('Jazz');

  act(() => phone.notificationAccess.pressNotification(buildPlanDeepLink(plan.id)));

  expect(await screen.findByText('Two sets.')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Weekend/ })).toBeNull();
});

it('keeps an unsent review when a reminder opens another plan', async () => {
  await testApi.createPublishedPlan({ title: 'Jazz' });
  const otherPlan = await testApi.createPublishedPlan({ title: 'Market', body: 'Fresh fruit.' });
  const phone = await launchApp(await createSignedInPhone({ displayName: 'Marta' }));
  await pressButton(/^Jazz, /);
  await pressButton('Write review');
  await enterText('Your review (optional)', 'A great band');

  act(() => phone.notificationAccess.pressNotification(buildPlanDeepLink(otherPlan.id)));
  await screen.findByText('Fresh fruit.');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('A great band')).toBeOnTheScreen();
});

it('re-renders one card when one plan is saved', async () => {
  const savedPlan = await testApi.createPublishedPlan({ title: 'Jazz' });
  await testApi.createPublishedPlan({ title: 'Market' });
  await testApi.createPublishedPlan({ title: 'Boat trip' });
  await openCollectionPicker('Jazz');
  // Each render of a card calls the first hook, and each render of its save button the second.
  const cardRenders = jest.spyOn(planLabels, 'usePlanLabels');
  const saveButtonRenders = jest.spyOn(savedState, 'useIsPlanSaved');

  await pressControl('checkbox', /Weekend/);
  await screen.findByText(/We'll remind you/);

  const renderedPlanIds = new Set([
    ...cardRenders.mock.calls.map(([plan]) => plan.id),
    ...saveButtonRenders.mock.calls.map(([planId]) => planId),
  ]);
  expect([...renderedPlanIds]).toEqual([savedPlan.id]);
});
