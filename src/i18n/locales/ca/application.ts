import type { Translations } from '../en';

export const application: Translations['application'] = {
  title: 'Crea els teus plans',
  form: {
    title: 'Compartix la València que coneixes',
    message: "Cada pla d'Eixim el firma algú d'ací. Conta'ns qui eres.",
    name: 'Nom',
    nameHint: 'Amb este nom firmaràs els teus plans.',
    areaFocus: 'La teua especialitat',
    areaFocusPlaceholder: 'P. ex., concerts a Russafa',
    pitch: 'Presentació',
    pitchPlaceholder: 'Quins plans compartiries i com els descobrixes?',
    submit: 'Envia la sol·licitud',
  },
  pending: {
    title: 'Estem llegint la teua sol·licitud',
    message: 'Voràs la resposta ací mateix.',
  },
  approved: {
    title: 'Ja pots crear plans',
    message: 'La teua pàgina està a punt. Escriu un pla i el publiquem quan estiga revisat.',
    action: 'Escriu un pla',
  },
  rejected: {
    title: 'Esta vegada no ha pogut ser',
    message: 'Llig la nostra resposta i torna a provar quan vulgues.',
    reason: 'La nostra resposta',
  },
  revoked: {
    title: 'Ja no pots crear plans',
    message: "Per a tornar a escriure'n, envia una sol·licitud nova.",
  },
  reviewer: {
    title: 'Només per a membres',
    message: "El teu compte revisa plans, així que no pot escriure'n.",
  },
  applyAgain: 'Torna a sol·licitar-ho',
  sentAt: 'Enviada {{time}}',
};
