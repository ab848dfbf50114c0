import type { Translations } from '../en';

export const collections: Translations['collections'] = {
  title: 'Col·leccions',
  new: 'Nova col·lecció',
  rename: 'Canvia el nom',
  options: 'Opcions de la col·lecció',
  planCount_one: '{{count}} pla',
  planCount_other: '{{count}} plans',
  nextDay: 'pròxim:\u00a0{{day}}',
  saved: 'Guardat',
  savePlan: 'Guarda {{title}}',
  savedPlan: 'Guardat: {{title}}',
  removePlan: "Lleva {{title}} d'esta col·lecció",
  planRemoved: 'Has llevat el pla',
  addedToAppPlans: 'Afegit als teus plans',
  view: 'Mostra',
  anyDate: 'Qualsevol data',
  statuses: {
    cancelled: 'Cancel·lat',
    unavailable: 'Ja no està disponible',
  },
  sections: {
    upcoming: 'Pròximament',
    venues: 'Llocs per a qualsevol dia',
    past: 'Passats i cancel·lats',
  },
  views: {
    label: 'Vista',
    list: 'Llista',
    map: 'Mapa',
  },
  form: {
    name: 'Nom de la col·lecció',
    placeholder: 'Per a dos, Amb els xiquets…',
    create: 'Crea',
  },
  picker: {
    title: 'Guarda en una col·lecció',
    firstCollection: 'Posa nom a la teua primera col·lecció.',
    createAndSave: 'Crea i guarda',
    otherDateSaved: 'una altra data guardada',
  },
  deletion: {
    action: 'Elimina la col·lecció',
    title: 'Vols eliminar «{{name}}»?',
    message_zero: 'Està buida, així que no perdràs cap pla.',
    message_one:
      'Perdràs el pla guardat i el seu recordatori, llevat que també estiga en una altra col·lecció.',
    message_other:
      'Perdràs els {{count}} plans guardats i els seus recordatoris, llevat que també estiguen en una altra col·lecció.',
    done: 'Col·lecció eliminada',
  },
  empty: {
    title: 'Reunix els teus plans',
    message:
      'Crea una col·lecció per al cap de setmana, per a eixir en parella o per a quan tingues visita.',
    action: 'Crea una col·lecció',
  },
  noPlans: {
    title: 'Encara no hi ha res guardat',
    message: 'Toca el marcador de qualsevol pla per a afegir-lo a esta col·lecció.',
  },
  missing: {
    title: 'No trobem esta col·lecció',
    message: "Pot ser que s'haja eliminat.",
    action: 'Mostra les col·leccions',
  },
  upcoming: {
    title: 'Pròxims plans',
    button: 'Plans',
    buttonLabel_one: 'Plans, {{count}} pròxim',
    buttonLabel_other: 'Plans, {{count}} pròxims',
    next: 'El pròxim: {{date}}',
    inMinutes: "d'ací a {{minutes}} min",
    inHours: "d'ací a {{hours}} h",
    emptyTitle: 'Res a la vista',
    emptyMessage: 'Guarda un pla amb data i apareixerà ací.',
  },
};
