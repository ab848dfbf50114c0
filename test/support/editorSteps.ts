import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';
import type { MyPlanDto, MyPlanListDto } from '@/store/api/api.generated';
import type { EditorStep } from '@/utils/editor/planFields';
import { DEEP_LINK_PREFIX } from '@/utils/links/deepLinks';

import { createSignedInPhone, launchApp, testApi, type SignedInPhone } from './acceptance';
import type { FakeServices } from './fakeServices';
import { pressButton, pressControl } from './interactions';

export function createCreatorPhone(): Promise<SignedInPhone> {
  return createSignedInPhone({ role: 'creator' });
}

/** Cold-starts the app in the editor of `planId`, or of a new plan. */
export async function launchEditor(phone: FakeServices, planId = ''): Promise<void> {
  phone.notificationAccess.launchUrl = `${DEEP_LINK_PREFIX}editor/${planId}`;
  await launchApp(phone);
  await screen.findByLabelText('Title');
  phone.notificationAccess.launchUrl = null;
}

export function openStep(step: EditorStep): Promise<void> {
  return pressControl('tab', i18n.t(`editor.steps.${step}.title`));
}

export async function saveDraft(): Promise<void> {
  await pressButton('Save draft');
  await screen.findByText('Draft saved');
}

export async function submitPlan(): Promise<void> {
  await openStep('preview');
  await pressButton('Submit for review');
  await screen.findByText('Submitted for review');
}

export async function listServerPlans({ session }: SignedInPhone): Promise<MyPlanDto[]> {
  return (await testApi.sendRequest<MyPlanListDto>('GET', '/me/plans', { session })).items;
}
