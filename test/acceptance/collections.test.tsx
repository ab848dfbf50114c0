import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  testApi,
  type SignedInPhone,
} from '@test/support/acceptance';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import { quitApp } from '@test/support/quitApp';
import { stallRequests } from '@test/support/stallRequests';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PlanDetailDto, SavedPlanDto, SavedPlanListDto } from '@/store/api/api.generated';

setUpServer();

/** Launches the app for a member whose only collection, "Weekend", holds `savedPlans`. */
async function launchWithCollection(...savedPlans: PlanDetailDto[]): Promise<SignedInPhone> {
  const phone = await createSignedInPhone();
  await testApi.createCollection(phone.session, 'Weekend', savedPlans);
  await launchApp(phone);
  return phone;
}

async function fetchSavedPlans({ session }: SignedInPhone): Promise<SavedPlanDto[]> {
  return (await testApi.sendRequest<SavedPlanListDto>('GET', '/me/saved-plans', { session })).items;
}

async function openWeekendCollection(): Promise<void> {
  await openTab('Collections');
  await pressButton(/^Weekend, \d/);
}

describe('the collection picker', () => {
  it('check 4: saves a plan into a new collection, which has a count of 1', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz' });
    await launchApp(await createSignedInPhone());

    await pressButton('Save Jazz');
    await enterText('Collection name', 'weekend');
    await pressButton('Create and save');
    await pressButton('Done');
    await openTab('Collections');

    expect(await screen.findByRole('button', { name: /^weekend, 1 plan,/ })).toBeOnTheScreen();
  });

  it('creates another collection beside an existing one', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz' });
    await launchWithCollection();

    await pressButton('Save Jazz');
    await pressButton('New collection');
    await enterText('Collection name', 'Concerts');
    await pressButton('Create and save');

    expect(
      await screen.findByRole('checkbox', { name: /Concerts/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('stores one save, with its reminder id, for a double tap', async () => {
    const plan = await testApi.createPublishedPlan({ title: 'Jazz' });
    const phone = await launchWithCollection();
    await pressButton('Save Jazz');
    const checkbox = await screen.findByRole('checkbox', { name: /Weekend/ });

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);

    await screen.findByText(/We'll remind you/);
    expect(await fetchSavedPlans(phone)).toMatchObject([
      { reminderId: `reminder-${plan.occurrences[0].id}` },
    ]);
  });

  it('saves the date that the user chooses', async () => {
    const plan = await testApi.createPublishedPlan({
      title: 'Jazz',
      occurrences: [{ startsAt: '2027-02-13T20:00:00Z' }, { startsAt: '2027-02-20T20:00:00Z' }],
    });
    const phone = await launchWithCollection();

    await pressButton('Save Jazz');
    await pressButton('Sat 20 Feb · 21:00');
    await pressControl('checkbox', /Weekend/);

    await waitFor(async () =>
      expect(await fetchSavedPlans(phone)).toMatchObject([
        { occurrenceId: plan.occurrences[1].id },
      ]),
    );
  });

  it('marks the card as saved before the server answers', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz' });
    const phone = await launchWithCollection();
    stallRequests(phone, ({ method }) => method === 'put');

    await pressButton('Save Jazz');
    await pressControl('checkbox', /Weekend/);
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Saved: Jazz' })).toBeOnTheScreen();
  });

  it('rolls back a save that the server refuses', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz' });
    const phone = await createSignedInPhone();
    const collection = await testApi.createCollection(phone.session, 'Weekend');
    await launchApp(phone);
    await pressButton('Save Jazz');
    await screen.findByRole('checkbox', { name: /Weekend/ });
    await testApi.sendRequest('DELETE', `/collections/${collection.id}`, {
      session: phone.session,
    });

    await pressControl('checkbox', /Weekend/);
    await pressButton('Done');

    await screen.findByText('This is no longer available.');
    expect(await screen.findByRole('button', { name: 'Save Jazz' })).toBeOnTheScreen();
  });
});

describe('the Collections tab', () => {
  it.each([
    ['  ', 'Fill in this field.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' WEEKEND ', 'You already have a collection with that name.'],
  ])('refuses the name "%s" beside the field', async (name, expectedMessage) => {
    await launchWithCollection();
    await openTab('Collections');

    await pressButton('New collection');
    await enterText('Collection name', name);
    await pressButton('Create');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('counts two plans with one title as two', async () => {
    await launchWithCollection(
      await testApi.createPublishedPlan({ title: 'Jazz' }),
      await testApi.createPublishedPlan({ title: 'Jazz' }),
    );

    await openTab('Collections');

    expect(await screen.findByRole('button', { name: /^Weekend, 2 plans/ })).toBeOnTheScreen();
  });

  it('renames a collection', async () => {
    await launchWithCollection();
    await openWeekendCollection();

    await pressButton('Collection options');
    await pressButton('Rename');
    await enterText('Collection name', 'Sundays');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Sundays' })).toBeOnTheScreen();
  });

  it('restores a removed plan with Undo', async () => {
    const phone = await launchWithCollection(await testApi.createPublishedPlan({ title: 'Jazz' }));
    await openWeekendCollection();
    await pressButton('Remove Jazz from this collection');
    await screen.findByText('Nothing saved here yet');

    await pressButton('Undo');

    expect(await screen.findByText('Jazz')).toBeOnTheScreen();
    await waitFor(async () => expect(await fetchSavedPlans(phone)).toHaveLength(1));
  });

  it("shows a collection's plans as price pins", async () => {
    await launchWithCollection(
      await testApi.createPublishedPlan({ category: 'market', priceMin: 0 }),
    );
    await openWeekendCollection();

    await pressControl('radio', 'Map');

    expect(await screen.findByRole('button', { name: /^Market, Free/ })).toBeOnTheScreen();
  });

  it('check 10: shows the collections offline and blocks Save', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz' });
    const phone = await launchWithCollection(
      await testApi.createPublishedPlan({ title: 'Market' }),
    );
    await screen.findByRole('button', { name: 'Saved: Market' });

    await setOnline(phone, false);
    await openTab('Collections');
    expect(await screen.findByRole('button', { name: /^Weekend, 1 plan/ })).toBeOnTheScreen();
    await openTab('Home');
    await pressButton('Save Jazz');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it("opens a saved plan's detail after an offline cold start", async () => {
    const phone = await launchWithCollection(
      await testApi.createPublishedPlan({ title: 'Jazz', body: 'Two sets.' }),
    );
    await screen.findByRole('button', { name: 'Saved: Jazz' });
    await quitApp();
    phone.networkMonitor.isOnline = false;

    await launchApp(phone);
    await openWeekendCollection();
    await pressButton(/^Jazz/);

    expect(await screen.findByText('Two sets.')).toBeOnTheScreen();
  });
});
