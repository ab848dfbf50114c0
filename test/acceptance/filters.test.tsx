import { createSignedInPhone, launchApp, setUpServer, testApi } from '@test/support/acceptance';
import { pressButton, pressControl } from '@test/support/interactions';
import { fireEvent, screen, within } from '@testing-library/react-native';

setUpServer();

async function openFiltersSheet(): Promise<void> {
  await launchApp();
  await pressButton('Filters');
}

it('check 2: the Free filter shows a member only free plans, each labelled "Free"', async () => {
  await testApi.createPublishedPlan({ title: 'Open-air cinema', priceMin: 0 });
  await testApi.createPublishedPlan({ title: 'Garden walk', priceMin: 0 });
  await testApi.createPublishedPlan({ title: 'Tower visit', priceMin: 0.5 });
  await launchApp(await createSignedInPhone({ role: 'member' }));
  await screen.findByText('Tower visit');

  await pressButton('Filters');
  await pressControl('radio', 'Free');
  await pressButton('Show 2 plans');

  for (const name of [/^Open-air cinema/, /^Garden walk/]) {
    const card = await screen.findByRole('button', { name });
    expect(within(card).getByText('Free')).toBeOnTheScreen();
  }
  expect(screen.queryByText('Tower visit')).toBeNull();
});

describe('with plans at 14.99, 15 and 15.01 €', () => {
  beforeEach(async () => {
    for (const priceMin of [14.99, 15, 15.01]) {
      await testApi.createPublishedPlan({ title: `Costs ${priceMin}`, priceMin });
    }
    await openFiltersSheet();
    await screen.findByRole('button', { name: 'Show 3 plans' });
  });

  it('leaves 15 € out of Under 15 €', async () => {
    await pressControl('radio', 'Under 15 €');
    await pressButton('Show 1 plan');

    expect(await screen.findByText('Costs 14.99')).toBeOnTheScreen();
  });

  it('keeps 15 € within a custom maximum of 15', async () => {
    fireEvent(screen.getByLabelText('Maximum price'), 'slidingComplete', 15);
    await pressButton('Show 2 plans');

    expect(await screen.findByText('Costs 15')).toBeOnTheScreen();
  });

  it('restores the full count on Reset', async () => {
    await pressControl('radio', 'Free');
    await screen.findByRole('button', { name: 'No plans match' });

    await pressButton('Reset');

    expect(await screen.findByRole('button', { name: 'Show 3 plans' })).toBeOnTheScreen();
  });

  it('discards the edits when the sheet is dismissed', async () => {
    await pressControl('radio', 'Free');
    await screen.findByRole('button', { name: 'No plans match' });

    fireEvent(screen.getByRole('heading', { name: 'Filters' }), 'accessibilityEscape');
    await pressButton('Filters');

    expect(screen.getByRole('radio', { name: 'Any' })).toBeChecked();
  });
});

it('removes one category with its chip and keeps the other', async () => {
  await testApi.createPublishedPlan({ title: 'Puppet show', category: 'kids' });
  await testApi.createPublishedPlan({ title: 'Kite day', category: 'beach' });
  await testApi.createPublishedPlan({ title: 'Book fair', category: 'market' });
  await openFiltersSheet();
  await pressControl('checkbox', 'Kids');
  await pressControl('checkbox', 'Beach');
  await pressButton('Show 2 plans');

  await pressButton('Remove Kids');

  expect(await screen.findByText('Kite day')).toBeOnTheScreen();
  expect(screen.queryByText(/Puppet show|Book fair/)).toBeNull();
});

it('replaces Today with a date range', async () => {
  for (const day of ['09', '17', '25']) {
    const occurrences = [{ startsAt: `2027-02-${day}T18:00:00Z` }];
    await testApi.createPublishedPlan({ title: `On day ${day}`, occurrences });
  }
  await launchApp();
  await pressButton('Today');
  await pressButton('Filters');

  await pressButton(/^From/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-15');
  await pressButton(/^To,/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-17');
  await pressButton('Show 1 plan');

  expect(await screen.findByText(/On day/)).toHaveTextContent('On day 17');
  expect(screen.getByRole('button', { name: 'Today' })).not.toBeSelected();
});

it('keeps only open venues under Open now', async () => {
  await testApi.createPublishedPlan({
    title: 'Lunch venue',
    openingHours: [{ weekday: 2, opens: '10:00', closes: '16:00' }],
  });
  await testApi.createPublishedPlan({
    title: 'Night venue',
    openingHours: [{ weekday: 2, opens: '20:00', closes: '02:00' }],
  });
  await openFiltersSheet();

  await pressControl('switch', 'Open now');
  await pressButton('Show 1 plan');

  expect(await screen.findByText(/venue$/)).toHaveTextContent('Lunch venue');
});
