import type { Translations } from '../en';

export const creator: Translations['creator'] = {
  followerCount_one: '<bold>{{count, number}}</bold>\u00A0seguidor',
  followerCount_other: '<bold>{{count, number}}</bold>\u00A0seguidors',
  noFollowers: 'Encara sense seguidors',
  planCount_one: '<bold>{{count, number}}</bold>\u00A0pla',
  planCount_other: '<bold>{{count, number}}</bold>\u00A0plans',
  manage: 'Gestiona',
  new: 'Nou',
  newPlan: 'Nou pla',
  unavailable: {
    title: 'Esta pàgina ja no existix',
    message: "Qui la va crear ja no està en Eixim, però hi ha més gent d'ací amb plans per a tu.",
  },
  plans: {
    title: 'Plans publicats',
    emptyTitle: 'Ara mateix no hi ha plans',
    emptyMessage: 'Els nous apareixeran ací quan es publiquen.',
    ownEmptyMessage: "Els teus plans apareixen ací quan s'aproven.",
  },
  follow: {
    notFollowing: {
      label: 'Seguix',
      description: 'Seguix {{name}}',
    },
    following: {
      label: 'Seguint',
      description: 'Seguint {{name}}',
    },
    unfollowed: 'Ja no seguixes {{name}}',
  },
  following: {
    emptyTitle: 'Encara no seguixes ningú',
    emptyMessage: "T'agrada un pla? Seguix qui el firma i tindràs la seua pàgina ací.",
  },
  edit: {
    title: 'Edita la teua pàgina',
    nameHint: 'Pots canviar el teu nom en Perfil.',
    bio: 'Biografia',
    bioPlaceholder: 'Qui eres i quina València coneixes millor?',
    submit: 'Guarda els canvis',
    saved: 'Pàgina actualitzada',
    creatorsOnlyTitle: 'Només per a creadors',
    creatorsOnlyMessage: 'Envia la teua sol·licitud per a tindre una pàgina pròpia.',
    apply: 'Sol·licita-ho',
  },
  links: {
    title: 'Enllaços',
    hint: 'Fins a {{limit}}: les teues xarxes socials o la teua web.',
    label: 'Enllaç {{position}}',
    placeholder: '@elteunom o un enllaç',
    handleHint: 'Obri {{link}}. Per a una altra xarxa, apega el seu enllaç.',
    add: 'Afig un enllaç',
    remove: "Lleva l'enllaç {{position}}",
    incomplete: "Escriu l'enllaç sencer, com instagram.com/elteunom.",
  },
  stats: {
    title: 'Últims 30 dies',
    onlyYou: 'Només tu',
    figure: '{{value, number}}',
    metrics: {
      views: 'Visites',
      saves: 'Guardats',
      calendarAdds: 'Calendari',
    },
    counts: {
      views_one: '{{count, number}} visita',
      views_other: '{{count, number}} visites',
      saves_one: '{{count, number}} guardat',
      saves_other: '{{count, number}} guardats',
      calendarAdds_one: '{{count, number}} afegit al calendari',
      calendarAdds_other: '{{count, number}} afegits al calendari',
    },
    empty: {
      views: 'Sense visites en este període. Es compten quan algú obri un pla teu.',
      saves: 'Ningú ha guardat els teus plans en este període.',
      calendarAdds: 'Ningú ha afegit els teus plans al calendari en este període.',
    },
    chartSummary: '{{metric}}, dia a dia. Millor dia: {{peak}}',
    byPlan: 'Dades de cada pla',
    archived: 'Arxivat',
  },
};
