import type { Translations } from '../en';

export const calendar: Translations['calendar'] = {
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes següent',
  today: 'Hui',
  weekdayInitials: 'Dl Dt Dc Dj Dv Ds Dg',
  scopeLabel: 'Plans que es mostren',
  scopes: { all: 'Tots', saved: 'Els meus plans' },
  planCount_one: '{{count}} pla',
  planCount_other: '{{count}} plans',
  venues: 'Llocs que obrin',
  onlyVenues: 'No hi ha res programat, però estos llocs obrin.',
  monthFailed: 'No s’han pogut carregar els dies amb plans.',
  empty: {
    all: {
      title: 'Un dia tranquil',
      message: 'Este dia no hi ha res. Els dies amb punts tenen plans.',
      action: 'Mira els plans',
    },
    saved: {
      title: 'Res guardat per a este dia',
      message: 'Guarda un pla i apareixerà ací en la seua data.',
      action: 'Mira què hi ha',
    },
  },
  add: {
    title: 'Afig al calendari',
    appPlans: 'Plans de l’app',
    appPlansHint: 'Entre els teus pròxims plans',
    appPlansOnly: 'Afig només en l’app',
    deviceCalendar: 'Calendari del mòbil',
    deviceCalendarHint: 'Adreça, preu i enllaç',
    visitPrompt: 'Quan vols anar-hi?',
    day: 'Dia',
    time: 'Hora',
    addVisit: 'Afig al calendari del mòbil',
    pastTime: 'Eixa hora ja ha passat. Tria’n una altra.',
    nonexistentTime: 'Eixa nit s’avança el rellotge, així que eixa hora no existix.',
    eventPrice: 'Preu: {{price}}',
    added: 'Afegit al teu calendari',
    alreadyAdded: 'Ja està en el teu calendari',
    openSettings: 'Obri la configuració',
    failures: {
      denied: 'Eixim necessita el teu permís per a afegir plans al calendari.',
      blocked:
        'L’accés al calendari està desactivat. Pots activar-lo en la configuració del mòbil.',
      noWritableCalendar: 'Este mòbil no té cap calendari on puguem afegir-lo.',
      writeFailed: 'No hem pogut afegir-lo al teu calendari.',
    },
  },
};
