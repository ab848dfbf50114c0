export const DEEP_LINK_PREFIX = 'eixim://';

export function buildPlanDeepLink(planId: string, occurrenceId?: string): string {
  const query = occurrenceId ? `?occurrenceId=${occurrenceId}` : '';
  return `${DEEP_LINK_PREFIX}plans/${planId}${query}`;
}
