import type { Translations } from '../en';

export const map: Translations['map'] = {
  planCount_one: '{{count}} pla',
  planCount_other: '{{count}} plans',
  categoryCounts: {
    restaurant_one: '{{count}} restaurant',
    restaurant_other: '{{count}} restaurants',
    event_one: '{{count}} esdeveniment',
    event_other: '{{count}} esdeveniments',
    market_one: '{{count}} mercat',
    market_other: '{{count}} mercats',
    beach_one: '{{count}} de platja',
    beach_other: '{{count}} de platja',
    kids_one: '{{count}} per a xiquets',
    kids_other: '{{count}} per a xiquets',
    activity_one: '{{count}} activitat',
    activity_other: '{{count}} activitats',
  },
  areas: {
    title: 'Tria una zona',
    wholeCity: 'Tota València',
    button: 'Zona: {{name}}',
  },
  list: {
    open_one: 'Mostra {{count}} pla en una llista',
    open_other: 'Mostra {{count}} plans en una llista',
    title_one: '{{count}} pla a la vista',
    title_other: '{{count}} plans a la vista',
    sharedPosition_one: '{{count}} pla ací',
    sharedPosition_other: '{{count}} plans ací',
    elsewhere_one: '{{count}} pla en una altra zona',
    elsewhere_other: '{{count}} plans en altres zones',
  },
  savedPin: '{{label}}, guardat',
  locate: 'Mostra la meua ubicació',
  userPosition: 'La teua ubicació',
  loading: 'Buscant plans…',
  detailsUnavailable: 'No hem pogut carregar els detalls',
  notices: {
    failed: "El mapa no s'ha carregat. Ací tens els plans en una llista.",
    unavailable: 'El mapa no està disponible. Ací tens els plans en una llista.',
  },
  place: {
    label: 'Mapa amb la ubicació del pla',
    adjust: 'Mou el mapa per a ajustar',
    unavailable: 'Mapa no disponible',
  },
};
