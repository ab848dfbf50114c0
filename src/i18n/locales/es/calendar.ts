import type { Translations } from '../en';

export const calendar: Translations['calendar'] = {
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  today: 'Hoy',
  weekdayInitials: 'L M X J V S D',
  scopeLabel: 'Planes que se muestran',
  scopes: { all: 'Todos', saved: 'Mis planes' },
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} planes',
  venues: 'Sitios abiertos',
  onlyVenues: 'No hay nada programado, pero estos sitios abren.',
  monthFailed: 'No hemos podido cargar los días con planes.',
  empty: {
    all: {
      title: 'Un día tranquilo',
      message: 'Este día no hay nada. Los días con puntos tienen planes.',
      action: 'Explorar planes',
    },
    saved: {
      title: 'Nada guardado para este día',
      message: 'Guarda un plan y aparecerá aquí en su fecha.',
      action: 'Ver qué hay',
    },
  },
  add: {
    title: 'Añadir al calendario',
    appPlans: 'Planes de la app',
    appPlansHint: 'Entre tus próximos planes',
    appPlansOnly: 'Añadir solo en la app',
    deviceCalendar: 'Calendario del móvil',
    deviceCalendarHint: 'Dirección, precio y enlace',
    visitPrompt: '¿Cuándo quieres ir?',
    day: 'Día',
    time: 'Hora',
    addVisit: 'Añadir al calendario del móvil',
    pastTime: 'Esa hora ya ha pasado. Elige otra.',
    nonexistentTime: 'Esa noche se adelanta el reloj, así que esa hora no existe.',
    eventPrice: 'Precio: {{price}}',
    added: 'Añadido a tu calendario',
    alreadyAdded: 'Ya está en tu calendario',
    openSettings: 'Abrir ajustes',
    failures: {
      denied: 'Eixim necesita tu permiso para añadir planes a tu calendario.',
      blocked:
        'El acceso al calendario está desactivado. Puedes activarlo en los ajustes del móvil.',
      noWritableCalendar: 'Este móvil no tiene ningún calendario al que podamos añadirlo.',
      writeFailed: 'No hemos podido añadirlo a tu calendario.',
    },
  },
};
