import { fireEvent, screen } from '@testing-library/react-native';

import type { PlanDetailDto } from '@/store/api/api.generated';
import {
  createSignedInPhone,
  launchApp,
  setUpServer,
  testApi,
  type SignedInPhone,
} from '@test/support/acceptance';
import { confirmDialog } from '@test/support/confirmDialog';
import {
  createCreatorPhone,
  launchEditor,
  listServerPlans,
  openStep,
  saveDraft,
  submitPlan,
} from '@test/support/editorSteps';
import {
  enterText,
  openTab,
  pickValue,
  pressButton,
  pressControl,
} from '@test/support/interactions';
import { createDraft, createSubmission } from '@test/support/publishingRequests';
import { quitApp } from '@test/support/quitApp';

setUpServer();

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createCreatorPhone();
});

it('check 8: a submitted plan appears on Home and the Map only after a reviewer approves it', async () => {
  const { id } = await createDraft(phone.session, {
    title: 'Pottery class',
    category: 'activity',
    priceMin: 25,
  });
  await launchEditor(phone, id);
  await submitPlan();
  await quitApp();

  expect(await testApi.sendRequest('GET', '/plans')).toMatchObject({ items: [] });
  expect(await testApi.sendRequest('GET', '/plans/pins')).toMatchObject({ items: [] });
  await expect(testApi.sendRequest('GET', `/plans/${id}`)).rejects.toThrow('returned 404');

  await launchApp(await createSignedInPhone({ role: 'reviewer' }));
  await openTab('Profile');
  await pressButton(/^Review queue/);
  await pressButton(/^Pottery class/);
  await pressButton('Approve');
  await confirmDialog('Publish this plan?', 'Approve');
  await screen.findByText('Plan published');
  await quitApp();

  await launchApp();
  expect(await screen.findByText('Pottery class')).toBeOnTheScreen();
  await openTab('Map');
  expect(await screen.findByRole('button', { name: /^Activity, 25\s€/ })).toBeOnTheScreen();
});

describe('a new plan', () => {
  it('is written in four steps and submitted', async () => {
    await launchEditor(phone);

    await enterText('Title', ' Rooftop jazz ');
    await pressControl('radio', 'Event');
    await enterText('Description', 'Two sets.');
    await enterText('Your tip', 'Come early.');
    await pressButton(/^Next/);
    await enterText('Address', 'c/ sueca 21');
    await pressButton(/^Carrer de Sueca, 21/);
    await enterText('Per person', " 14'99 € ");
    await pressButton(/^Next/);
    await pressButton('Add a date');
    await pickValue(/^Date,/, '2027-03-21');
    await pickValue(/^Starts,/, '10:00');
    await pressControl('switch', 'Repeat weekly');
    await pickValue(/^Until,/, '2027-03-28');
    await pressButton('Add 2 dates');
    await screen.findByText('Sunday 28 March');
    await submitPlan();

    expect(await listServerPlans(phone)).toMatchObject([
      {
        status: 'pending',
        title: 'Rooftop jazz',
        category: 'event',
        address: 'Carrer de Sueca, 21',
        area: 'l-eixample',
        priceMin: 14.99,
        occurrences: [
          { startsAt: '2027-03-21T09:00:00.000Z' },
          { startsAt: '2027-03-28T08:00:00.000Z' },
        ],
      },
    ]);
  });

  it('takes a pin set by hand for an unknown address, and fills in its area', async () => {
    await launchEditor(phone);
    await openStep('place');
    await enterText('Address', 'Xyzzy 3');
    await screen.findByText(/We don't know that address/);

    const center = { lat: 39.4755, lon: -0.3751 };
    fireEvent(screen.getByTestId('basemap'), 'cameraChange', { center, zoom: 15 });
    await saveDraft();

    expect(await listServerPlans(phone)).toMatchObject([
      { ...center, address: 'Xyzzy 3', area: 'ciutat-vella' },
    ]);
  });

  it('takes opening hours past midnight and copies them to another day', async () => {
    await launchEditor(phone);
    await openStep('schedule');
    await pressControl('radio', 'Opening hours');

    await pressButton('Friday, Closed');
    await pickValue(/^Opens,/, '20:00');
    await pickValue(/^Closes,/, '02:00');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Done');
    await screen.findByLabelText('Saturday, 20:00–02:00');
    await saveDraft();

    const [{ openingHours }] = await listServerPlans(phone);
    expect(openingHours).toEqual(
      [5, 6].map((weekday) => ({ weekday, opens: '20:00', closes: '02:00' })),
    );
  });
});

describe('Submit', () => {
  it('leads to the first field in error', async () => {
    const { id } = await createDraft(phone.session, { priceMin: null, occurrences: [] });
    await launchEditor(phone, id);
    await openStep('preview');

    await pressButton('Submit for review');

    expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
    expect(await screen.findByText('Enter a price, or choose Free.')).toBeOnTheScreen();
  });

  it('leads to a field that only the server refuses, and keeps its text', async () => {
    await launchEditor(phone, (await createDraft(phone.session)).id);
    await enterText('Title', 'Jazz\u0007');
    await openStep('preview');

    await pressButton('Submit for review');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Jazz\u0007');
    expect(await screen.findByText(/characters we can't save/)).toBeOnTheScreen();
  });
});

describe('a live plan', () => {
  let livePlan: PlanDetailDto;

  beforeEach(async () => {
    livePlan = await testApi.createPublishedPlan({
      creatorId: phone.session.user.id,
      occurrences: [{ startsAt: '2027-02-13T20:00:00Z' }],
    });
    await launchEditor(phone, livePlan.id);
    await openStep('schedule');
  });

  it('gets no revision from being opened and saved unchanged', async () => {
    await openStep('place');
    await openStep('preview');

    await pressButton('Save draft');

    await screen.findByText('No changes to save');
    expect(await listServerPlans(phone)).toMatchObject([{ status: 'published', revisionId: null }]);
  });

  it('keeps the id of a moved date', async () => {
    await pressButton(/^Saturday 13 February/);
    await pickValue(/^Starts,/, '19:00');
    await pressButton('Done');
    await screen.findByLabelText('Remove Saturday 13 February, 19:00');
    await submitPlan();

    const [{ occurrences }] = await listServerPlans(phone);
    expect(occurrences).toMatchObject([
      { id: livePlan.occurrences[0].id, startsAt: '2027-02-13T18:00:00.000Z' },
    ]);
  });

  it('is unchanged after the removal of a date is undone', async () => {
    await pressButton(/^Remove Saturday 13 February/);
    await screen.findByText('No dates yet');

    await pressButton('Undo');

    await openStep('preview');
    expect(await screen.findByRole('button', { name: 'No changes yet' })).toBeDisabled();
  });
});

describe('saving a change to a pending plan', () => {
  beforeEach(async () => {
    await launchEditor(phone, (await createSubmission(phone.session)).id);
    await enterText('Title', 'Rooftop swing');
    await pressButton('Save draft');
    await screen.findByText('Withdraw it from review?');
  });

  it('leaves it pending when the creator cancels', async () => {
    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Save draft', disabled: false });
    expect(await listServerPlans(phone)).toMatchObject([
      { status: 'pending', title: 'Pottery class' },
    ]);
  });

  it('withdraws it when the creator confirms', async () => {
    await pressButton('Withdraw and save');

    await screen.findByText('Draft saved');
    expect(await listServerPlans(phone)).toMatchObject([
      { status: 'draft', title: 'Rooftop swing' },
    ]);
  });
});
