import type { Translations } from '../en';

export const profile: Translations['profile'] = {
  title: 'Perfil',
  addName: 'Afig el teu nom',
  reminders: {
    title: 'Recordatoris',
    subtitle: '2 hores abans de cada pla guardat',
  },
  language: 'Idioma',
  appearance: 'Aspecte',
  appearances: {
    system: 'Sistema',
    light: 'Clar',
    dark: 'Fosc',
  },
  following: 'Seguint',
  blocked: 'Persones bloquejades',
  application: {
    none: {
      title: 'Crea els teus plans',
      subtitle: 'Compartix la València que coneixes',
    },
    pending: {
      title: 'La teua sol·licitud',
      subtitle: "L'estem revisant",
    },
    rejected: {
      title: 'La teua sol·licitud',
      subtitle: 'Llig la resposta i torna a provar',
    },
  },
  newPlan: {
    title: 'Nou pla',
    subtitle: "Compartix el que més t'agrada",
  },
  managePlans: 'Gestiona els plans',
  creatorPage: 'Pàgina i estadístiques',
  signOut: {
    label: 'Tanca la sessió',
    title: 'Vols tancar la sessió?',
    message:
      'Deixaràs de rebre recordatoris en este mòbil. Les teues col·leccions continuaran ací quan tornes.',
  },
  deleteAccount: {
    label: 'Elimina el compte',
    title: 'Vols eliminar el compte?',
    message:
      "S'esborraran el teu correu, nom, col·leccions, recordatoris, ressenyes, sol·licituds i a qui seguixes. No es pot desfer.",
    creatorMessage:
      'També perdràs la teua pàgina, els esborranys i les fotos, i es retiraran els teus plans.',
    confirm: 'Elimina per sempre',
    success: "El teu compte s'ha eliminat",
  },
};
