import type { Translations } from '../en';

export const map: Translations['map'] = {
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} planes',
  categoryCounts: {
    restaurant_one: '{{count}} restaurante',
    restaurant_other: '{{count}} restaurantes',
    event_one: '{{count}} evento',
    event_other: '{{count}} eventos',
    market_one: '{{count}} mercado',
    market_other: '{{count}} mercados',
    beach_one: '{{count}} de playa',
    beach_other: '{{count}} de playa',
    kids_one: '{{count}} para niños',
    kids_other: '{{count}} para niños',
    activity_one: '{{count}} actividad',
    activity_other: '{{count}} actividades',
  },
  areas: {
    title: 'Elige una zona',
    wholeCity: 'Toda València',
    button: 'Zona: {{name}}',
  },
  list: {
    open_one: 'Ver {{count}} plan en una lista',
    open_other: 'Ver {{count}} planes en una lista',
    title_one: '{{count}} plan a la vista',
    title_other: '{{count}} planes a la vista',
    sharedPosition_one: '{{count}} plan aquí',
    sharedPosition_other: '{{count}} planes aquí',
    elsewhere_one: '{{count}} plan en otra zona',
    elsewhere_other: '{{count}} planes en otras zonas',
  },
  savedPin: '{{label}}, guardado',
  locate: 'Mostrar mi ubicación',
  userPosition: 'Tu ubicación',
  loading: 'Buscando planes…',
  detailsUnavailable: 'No hemos podido cargar los detalles',
  notices: {
    failed: 'El mapa no se ha cargado. Aquí tienes los planes en una lista.',
    unavailable: 'El mapa no está disponible. Aquí tienes los planes en una lista.',
  },
  place: {
    label: 'Mapa con la ubicación del plan',
    adjust: 'Mueve el mapa para ajustar',
    unavailable: 'Mapa no disponible',
  },
};
