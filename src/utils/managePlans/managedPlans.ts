import type { MyPlanDto, PhotoDto, PlanCategory, PlanStatus } from '@/store/api/api.generated';
import type { PlanForm } from '@/utils/editor/planForm';
import { listUploadedPhotos } from '@/utils/editor/planValues';

/** The statuses that await the creator come first. */
const STATUS_ORDER: PlanStatus[] = ['rejected', 'draft', 'pending', 'published', 'archived'];

interface LocalChanges {
  planId: string;
  updatedAt: string;
  values: Pick<PlanForm, 'title' | 'category' | 'photos'>;
}

/** A creator's plan on the server, on the phone, or on both. */
export interface ManagedPlan {
  id: string;
  status: PlanStatus;
  title: string | null;
  category: PlanCategory | null;
  coverPhoto: PhotoDto | null;
  updatedAt: string;
  hasLocalChanges: boolean;
  /** Undefined for a draft that exists only on the phone. */
  serverPlan: MyPlanDto | undefined;
}

export type PlanRemoval = 'discardLocalChanges' | 'discardRevision' | 'archive' | 'delete';

function describeServerPlan(serverPlan: MyPlanDto): ManagedPlan {
  const { id, status, title, category, photos, updatedAt } = serverPlan;
  const coverPhoto = photos.at(0) ?? null;
  return { id, status, title, category, coverPhoto, updatedAt, hasLocalChanges: false, serverPlan };
}

function describeLocalChanges(
  { planId, updatedAt, values }: LocalChanges,
  serverPlan: MyPlanDto | undefined,
): ManagedPlan {
  return {
    id: planId,
    status: serverPlan?.status ?? 'draft',
    title: values.title.trim() || null,
    category: values.category,
    coverPhoto: listUploadedPhotos(values.photos).at(0) ?? null,
    updatedAt,
    hasLocalChanges: true,
    serverPlan,
  };
}

/** Lists each plan once, by status and then most recently changed first. */
export function mergeManagedPlans(
  serverPlans: MyPlanDto[],
  localDrafts: LocalChanges[],
): ManagedPlan[] {
  const plansById = new Map(serverPlans.map((plan) => [plan.id, describeServerPlan(plan)]));
  for (const draft of localDrafts) {
    plansById.set(
      draft.planId,
      describeLocalChanges(draft, plansById.get(draft.planId)?.serverPlan),
    );
  }
  return [...plansById.values()].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** Omits empty groups. A live plan with an edit is under both `published` and the edit's status. */
export function groupPlansByStatus(
  plans: ManagedPlan[],
): { status: PlanStatus; plans: ManagedPlan[] }[] {
  return STATUS_ORDER.map((status) => ({
    status,
    plans: plans.filter((plan) =>
      status === 'published' ? plan.serverPlan?.isLive : plan.status === status,
    ),
  })).filter((group) => group.plans.length > 0);
}

/** Lists what the creator can remove, least destructive first. A plan that was published is never deleted. */
export function listPlanRemovals({ serverPlan, hasLocalChanges }: ManagedPlan): PlanRemoval[] {
  if (!serverPlan) return ['delete'];

  const wasPublished = serverPlan.isLive || serverPlan.isArchived;
  const removals: PlanRemoval[] = [];
  if (hasLocalChanges) removals.push('discardLocalChanges');
  if (wasPublished && serverPlan.revisionId) removals.push('discardRevision');
  if (serverPlan.isLive) removals.push('archive');
  if (!wasPublished) removals.push('delete');
  return removals;
}
