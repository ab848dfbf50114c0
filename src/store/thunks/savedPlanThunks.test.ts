import { createPlanDetail } from '@test/factories/plan';
import { createSavedPlanList, DEFAULT_COLLECTION } from '@test/factories/savedPlan';
import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { flushPromises, startStore } from '@test/support/testStore';

import { refetchActiveQueries } from '@/store/api/baseApi';
import { collectionsApi, selectSavedPlanIds } from '@/store/api/collectionsApi';
import type { AppStore } from '@/store/createStore';
import { signedOut } from '@/store/slices/sessionSlice';

import { deleteCollection, renameCollection } from './collectionThunks';
import { removeSavedPlan, savePlan, saveToDefaultCollection } from './savedPlanThunks';
import { startSession } from './sessionThunks';

const plan = createPlanDetail({ id: 'plan-1' });
const savedList = createSavedPlanList({ plan });
const emptyList = { ...savedList, items: [] };
const [savedPlan] = savedList.items;

const LIST_ROUTE = 'GET /me/saved-plans';
const COLLECTION_PATH = `/collections/${DEFAULT_COLLECTION.id}`;
const SAVE_PATH = `${COLLECTION_PATH}/plans/${plan.id}`;

let api: FakeApi;
let store: AppStore;

beforeEach(async () => {
  api = new FakeApi()
    .setData('GET /collections', { items: [DEFAULT_COLLECTION] })
    .setData(LIST_ROUTE, emptyList)
    .setData(`PUT ${SAVE_PATH}`, savedPlan)
    .setData(`DELETE ${SAVE_PATH}`, '');
  store = await startStore({ api, session: createSession() });
});

async function listSavedPlanIds(): Promise<string[]> {
  await flushPromises();
  return [...selectSavedPlanIds(store.getState())];
}

it.each([
  ['save', savePlan(savedPlan), emptyList, [plan.id]],
  ['removal', removeSavedPlan(savedPlan), savedList, []],
])(
  'keeps a %s when an older list arrives after it',
  async (_name, write, olderList, expectedIds) => {
    const resolveList = api.deferResponse(LIST_ROUTE);
    store.dispatch(refetchActiveQueries());
    void store.dispatch(write);
    await flushPromises();

    resolveList(olderList);

    expect(await listSavedPlanIds()).toEqual(expectedIds);
  },
);

it("does not add a save that outlives its session to the next user's list", async () => {
  const resolveSave = api.deferResponse(`PUT ${SAVE_PATH}`);
  const result = store.dispatch(savePlan(savedPlan)).catch(() => undefined);
  await flushPromises();
  store.dispatch(signedOut('requested'));
  await flushPromises();
  await store.dispatch(startSession(createSession()));

  resolveSave(savedPlan);
  await result;

  expect(await listSavedPlanIds()).toEqual([]);
});

it.each([
  [`PUT ${SAVE_PATH}`, savePlan(savedPlan)],
  [`DELETE ${SAVE_PATH}`, removeSavedPlan(savedPlan)],
  [`PATCH ${COLLECTION_PATH}`, renameCollection(DEFAULT_COLLECTION.id, 'Sundays')],
  [`DELETE ${COLLECTION_PATH}`, deleteCollection(DEFAULT_COLLECTION.id)],
])('drops a collection deleted on another phone when %s returns 404', async (route, write) => {
  api.setError(route, 404, 'NOT_FOUND').setData('GET /collections', { items: [] });

  await expect(store.dispatch(write)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await flushPromises();

  const { data } = collectionsApi.endpoints.listCollections.select()(store.getState());
  expect(data).toEqual({ items: [] });
});

it('reports one calendar add when one date is added to the app plans twice', async () => {
  api.setData(`PUT /me/saved-plans/${plan.id}`, savedPlan);

  await store.dispatch(saveToDefaultCollection(savedPlan));
  await store.dispatch(saveToDefaultCollection(savedPlan));
  await flushPromises();

  expect(api.getRequests(`POST /plans/${plan.id}/stats`)).toHaveLength(1);
});
