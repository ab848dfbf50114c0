import AsyncStorage from '@react-native-async-storage/async-storage';

import { CACHE_VERSION } from '@/services/responseCache';
import type { PlanPageDto } from '@/store/api/api.generated';
import { plansApi, type PlanListFilters } from '@/store/api/plansApi';
import type { AppStore } from '@/store/createStore';
import { signedOut } from '@/store/slices/sessionSlice';
import { appearanceSelected, selectAppearance } from '@/store/slices/settingsSlice';
import { createPlanDetail, createPlanSummary } from '@test/factories/plan';
import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { flushPromises, readStoredText, startStore } from '@test/support/testStore';

const { deleteCollection, getPlan, listCollections, listPlanPages } = plansApi.endpoints;

function createPage(...titles: string[]): PlanPageDto {
  return { items: titles.map((title) => createPlanSummary({ title })) };
}

function createListApi(...titles: string[]): FakeApi {
  return new FakeApi().setData('GET /plans', createPage(...titles));
}

async function loadTitles(
  store: AppStore,
  filters: PlanListFilters = {},
): Promise<string[] | undefined> {
  void store.dispatch(listPlanPages.initiate(filters));
  await flushPromises();
  const { data } = listPlanPages.select(filters)(store.getState());
  return data?.pages.flatMap((page) => page.items.map((plan) => plan.title));
}

describe('lists', () => {
  it('restores a list after a restart without a server', async () => {
    await loadTitles(await startStore({ api: createListApi('Jazz') }));

    const store = await startStore();

    expect(await loadTitles(store)).toEqual(['Jazz']);
  });

  it('replaces the restored list with the response', async () => {
    await loadTitles(await startStore({ api: createListApi('Jazz') }));
    const api = new FakeApi();
    const resolveList = api.deferResponse('GET /plans');
    const store = await startStore({ api });
    await loadTitles(store);

    resolveList(createPage('Flamenco'));

    expect(await loadTitles(store)).toEqual(['Flamenco']);
  });

  it("keeps Home's list while filtered lists evict each other", async () => {
    const firstStore = await startStore({ api: createListApi(...Array<string>(50).fill('Jazz')) });
    await loadTitles(firstStore);
    for (let maxPrice = 1; maxPrice <= 20; maxPrice += 1)
      await loadTitles(firstStore, { maxPrice });

    const store = await startStore();

    expect(await loadTitles(store)).toHaveLength(50);
    expect(await loadTitles(store, { maxPrice: 1 })).toBeUndefined();
  });

  it("does not store the user's position", async () => {
    const store = await startStore({ api: createListApi('Jazz') });

    await loadTitles(store, { origin: '39.123,-0.321' });

    expect(await readStoredText()).not.toContain('39.123');
  });
});

describe('a list cached on Friday 12 February', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['today', '2027-02-12T23:59:00+01:00', ['Jazz']],
    ['today', '2027-02-13T00:00:00+01:00', undefined],
    ['weekend', '2027-02-14T23:59:00+01:00', ['Jazz']],
    ['weekend', '2027-02-15T00:00:00+01:00', undefined],
  ] as const)('under %s is restored at %s as %j', async (datePreset, instant, expectedTitles) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-12T12:00:00+01:00'));
    await loadTitles(await startStore({ api: createListApi('Jazz') }), { datePreset });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

    const store = await startStore();

    expect(await loadTitles(store, { datePreset })).toEqual(expectedTitles);
  });
});

describe('details', () => {
  it('deletes a plan that the API no longer has', async () => {
    const plan = createPlanDetail();
    const route = `GET /plans/${plan.id}`;
    const firstStore = await startStore({ api: new FakeApi().setData(route, plan) });
    await firstStore.dispatch(getPlan.initiate({ id: plan.id }));
    const store = await startStore({ api: new FakeApi().setError(route, 404, 'NOT_FOUND') });
    expect(await readStoredText()).toContain(plan.title);

    await store.dispatch(getPlan.initiate({ id: plan.id }));

    expect(await readStoredText()).not.toContain(plan.title);
  });
});

describe("a member's data", () => {
  function createCollectionsApi(): FakeApi {
    return new FakeApi().setData('GET /collections', { items: [{ name: 'Date nights' }] });
  }

  it.each(['requested', 'sessionExpired', 'accountDeleted'] as const)(
    'is erased at a sign-out with reason %s',
    async (reason) => {
      const session = createSession();
      const store = await startStore({ api: createCollectionsApi(), session });
      expect(await readStoredText()).toContain('Date nights');

      store.dispatch(signedOut(reason));
      await store.dispose();

      expect(await readStoredText()).not.toMatch(new RegExp(`Date nights|${session.user.email}`));
    },
  );

  it('is erased from the public responses too when the account is deleted', async () => {
    const session = createSession({ role: 'creator' });
    const creator = { id: session.user.id, displayName: 'Marta Gil' };
    const api = new FakeApi().setData('GET /plans', { items: [createPlanSummary({ creator })] });
    const store = await startStore({ api, session });
    await loadTitles(store);

    store.dispatch(signedOut('accountDeleted'));

    expect(await readStoredText()).not.toContain('Marta Gil');
  });

  it('is written after an optimistic update once its request has settled', async () => {
    const api = createCollectionsApi();
    const resolveDeletion = api.deferResponse('DELETE /collections/1');
    const store = await startStore({ api, session: createSession() });
    void store.dispatch(deleteCollection.initiate({ id: '1' }));
    store.dispatch(
      plansApi.util.updateQueryData('listCollections', undefined, () => ({ items: [] })),
    );
    expect(await readStoredText()).toContain('Date nights');

    resolveDeletion('');

    expect(await readStoredText()).not.toContain('Date nights');
  });

  it('is not restored for another user, even if it was never erased', async () => {
    const firstStore = await startStore({ api: createCollectionsApi(), session: createSession() });
    await firstStore.dispose();
    await AsyncStorage.removeItem('persist:session');

    const store = await startStore({ session: createSession() });

    expect(listCollections.select()(store.getState()).data).toBeUndefined();
  });
});

describe('another cache version', () => {
  it('is deleted at launch, and the settings are kept', async () => {
    const firstStore = await startStore();
    firstStore.dispatch(appearanceSelected('dark'));
    const obsoleteKey = `cache:${CACHE_VERSION - 1}:public:home:`;
    await AsyncStorage.setItem(obsoleteKey, '[]');

    const store = await startStore();

    expect(await AsyncStorage.getItem(obsoleteKey)).toBeNull();
    expect(selectAppearance(store.getState())).toBe('dark');
  });
});
