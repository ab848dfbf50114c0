import type { SamplePlan } from './sample-plan';
import { getSamplePlan } from './sample-plans';

export interface SampleRevision {
  /** Identifies the plan. The key of a published plan, which is its cover, makes this an edit. */
  planKey: string;
  status: 'draft' | 'pending' | 'rejected';
  rejectReason?: string;
  /** Its cover is that of a published plan by the same creator. */
  plan: SamplePlan;
}

export const SAMPLE_REVISIONS: SampleRevision[] = [
  {
    planKey: 'activity-pottery',
    status: 'pending',
    plan: {
      ...getSamplePlan('activity-pottery'),
      priceMin: 28,
      recurrence: { weekdays: ['sat'], starts: '11:30', ends: '13:30' },
    },
  },
  {
    planKey: 'short-films',
    status: 'pending',
    plan: {
      ...getSamplePlan('activity-cabanyal-walk'),
      cover: 'event-open-air-cinema',
      gallery: [],
      category: 'event',
      title: 'Nit de curts a la plaça del Rosari',
      recommendation: "Baixa la teua cadira, que les de l'organització volen.",
      body: 'Sis curtmetratges rodats als poblats marítims, projectats sobre un llençol entre dos balcons. Qui els ha fet ve a presentar-los i el públic vota el guanyador a força de palmes.',
      priceMin: 3.5,
      recurrence: { weekdays: ['thu'], starts: '21:30', intervalWeeks: 2 },
    },
  },
  {
    planKey: 'listening-club',
    status: 'pending',
    plan: {
      ...getSamplePlan('event-jazz'),
      cover: 'market-records',
      gallery: [],
      title: 'Sunday listening club: one album, no talking',
      recommendation: 'The sofa in the middle is where the speakers are aimed.',
      body: 'Phones go in a basket, the lights go down and one record plays from start to finish on a very good hi-fi. Afterwards there is vermouth, and an argument about what to play next time.',
      priceMin: 0,
      priceMax: undefined,
      recurrence: { weekdays: ['sun'], starts: '18:00', ends: '19:30', intervalWeeks: 2 },
    },
  },
  {
    planKey: 'rice-fields',
    status: 'draft',
    plan: {
      ...getSamplePlan('activity-albufera'),
      gallery: [],
      title: "Ocells d'hivern als arrossars",
      recommendation: 'Porta prismàtics.',
      body: "Quan inunden els camps, l'Albufera torna a tindre la mida de fa dos segles i s'ompli de flamencs.",
      recurrence: undefined,
    },
  },
  {
    planKey: 'beach-dinner',
    status: 'rejected',
    rejectReason:
      'Al parc natural no es pot fer foc. Lleva la foguera o canvia de platja i el publiquem.',
    plan: {
      ...getSamplePlan('beach-dunes'),
      gallery: [],
      title: 'Sopar i foguera entre les dunes',
      recommendation: 'Porta una llanterna per a tornar per la pineda.',
      body: 'Cadascú porta el seu sopar, torrem unes sardines a la vora de la mar i esperem que isca la lluna.',
      hours: undefined,
      recurrence: { weekdays: ['sat'], starts: '20:30', intervalWeeks: 2 },
    },
  },
];
