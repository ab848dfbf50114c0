export const PlanStatus = {
  Draft: 'draft',
  Pending: 'pending',
  Published: 'published',
  Rejected: 'rejected',
  Archived: 'archived',
} as const;
export type PlanStatus = (typeof PlanStatus)[keyof typeof PlanStatus];

export type LiveStatus = Extract<PlanStatus, 'published' | 'archived'>;
export type CurrentRevisionStatus = Exclude<PlanStatus, LiveStatus>;

/** The revision's status takes precedence, except that an archived plan stays so until submitted. */
export function getPlanStatus(
  liveStatus: LiveStatus | null,
  revisionStatus: CurrentRevisionStatus | null,
): PlanStatus {
  if (liveStatus === 'archived' && revisionStatus === 'draft') return PlanStatus.Archived;
  return revisionStatus ?? liveStatus ?? PlanStatus.Draft;
}
