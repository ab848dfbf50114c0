import { randomUUID } from 'node:crypto';

import type {
  ApplicationDto,
  MyPlanDto,
  SavePlanDraftDto,
  SignInResultDto,
} from '@/store/api/api.generated';

import { testApi } from './acceptance';

const COMPLETE_DRAFT: SavePlanDraftDto = {
  title: 'Pottery class',
  category: 'activity',
  language: 'en',
  body: 'Two hours at the wheel.',
  recommendation: 'Wear old clothes.',
  address: 'Carrer de Sueca, 21',
  area: 'l-eixample',
  lat: 39.462,
  lon: -0.374,
  priceMin: 25,
  occurrences: [{ startsAt: '2027-02-13T10:00:00Z' }, { startsAt: '2027-02-20T10:00:00Z' }],
};

export function getMyPlan(session: SignInResultDto, planId: string): Promise<MyPlanDto> {
  return testApi.sendRequest('GET', `/me/plans/${planId}`, { session });
}

/** Saves a complete draft. The `id` of an existing plan makes it an edit. */
export function createDraft(
  session: SignInResultDto,
  { id = randomUUID(), ...content }: SavePlanDraftDto & { id?: string } = {},
): Promise<MyPlanDto> {
  const body = { ...COMPLETE_DRAFT, ...content };
  return testApi.sendRequest('PUT', `/me/plans/${id}`, { session, body });
}

export async function createSubmission(
  session: SignInResultDto,
  content?: SavePlanDraftDto,
): Promise<MyPlanDto> {
  const { id } = await createDraft(session, content);
  return testApi.sendRequest('POST', `/me/plans/${id}/submit`, { session });
}

export async function createLivePlan(
  session: SignInResultDto,
  content?: SavePlanDraftDto,
): Promise<MyPlanDto> {
  const { id, revisionId } = await createSubmission(session, content);
  await postAsReviewer(`/review-queue/revisions/${revisionId}/approve`);
  return getMyPlan(session, id);
}

export function createApplication(session: SignInResultDto): Promise<ApplicationDto> {
  const body = { name: 'Pau Soler', links: [], pitch: 'I run a studio.', areaFocus: 'Crafts' };
  return testApi.sendRequest('POST', '/applications', { session, body });
}

export function getMyApplication(session: SignInResultDto): Promise<ApplicationDto> {
  return testApi.sendRequest('GET', '/me/application', { session });
}

/** Sends a decision as a new reviewer. */
export async function postAsReviewer(path: string, reason?: string): Promise<void> {
  const session = await testApi.createSession({ role: 'reviewer' });
  await testApi.sendRequest('POST', path, { session, body: { reason } });
}
