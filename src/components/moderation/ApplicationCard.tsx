import type { ReactElement } from 'react';

import { ApplicationSummary } from '@/components/application/ApplicationSummary';
import { useDecision } from '@/hooks/moderation/useDecision';
import type { ApplicationDto } from '@/store/api/api.generated';

import { DecisionButtons } from './DecisionButtons';

export function ApplicationCard({ application }: { application: ApplicationDto }): ReactElement {
  const { id, name } = application;
  const decision = useDecision({ subject: 'application', id, name });

  return (
    <ApplicationSummary application={application}>
      <DecisionButtons decision={decision} />
    </ApplicationSummary>
  );
}
