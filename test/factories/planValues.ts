import { DAY_MS } from '@/utils/dates/madridTime';
import { PlanForm } from '@/utils/editor/planForm';

/** The editor's values for a plan that can be submitted. Its one occurrence is a day from now. */
export function createPlanValues(overrides: Partial<PlanForm> = {}): PlanForm {
  return {
    ...new PlanForm(),
    title: 'Rooftop jazz',
    category: 'event',
    body: 'Two sets with vermouth in between.',
    recommendation: 'Sit by the lemon tree.',
    address: 'Carrer de Sueca, 21',
    position: { lat: 39.4622, lon: -0.3755 },
    area: 'l-eixample',
    priceMin: '12',
    occurrences: [{ startsAt: new Date(Date.now() + DAY_MS).toISOString() }],
    ...overrides,
  };
}
