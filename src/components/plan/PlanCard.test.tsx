import { createPlanDetail, createPlanSummary, createVenueDetail } from '@test/factories/plan';
import { renderWithProviders } from '@test/support/renderWithProviders';
import { screen } from '@testing-library/react-native';

import { PlanCard } from './PlanCard';
import { PlanDetailPreview } from './PlanDetailPreview';
import { PlanRow } from './PlanRow';

it.each([
  ['PlanCard', PlanCard],
  ['PlanRow', PlanRow],
])('%s shows the title, category, price, schedule and creator', async (_name, Component) => {
  const venue = createVenueDetail({
    title: 'Paella by the sea',
    category: 'restaurant',
    priceMin: 18,
    priceMax: 26,
    openStatus: { isOpen: true, changesAt: null },
    creator: { id: 'creator-1', displayName: 'Pau Soler' },
  });

  await renderWithProviders(<Component plan={venue} />);

  for (const text of ['Paella by the sea', 'Restaurant', '18–26 €', 'Open all day', /Pau Soler/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the distance of a plan from a Near me list', async () => {
  await renderWithProviders(<PlanCard plan={createPlanSummary({ distanceMeters: 340 })} />);

  expect(screen.getByText('350 m')).toBeOnTheScreen();
});

it('renders the preview of a card without controls', async () => {
  await renderWithProviders(<PlanCard plan={createPlanSummary()} isPreview />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('renders the preview of a detail without the social and save parts', async () => {
  await renderWithProviders(<PlanDetailPreview plan={createPlanDetail({ body: 'A draft.' })} />);

  expect(screen.getByText('A draft.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Follow|Save|review/ })).toBeNull();
});
