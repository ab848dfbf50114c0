import type { Translations } from '../en';

export const creator: Translations['creator'] = {
  followerCount_one: '<bold>{{count, number}}</bold>\u00A0seguidor',
  followerCount_other: '<bold>{{count, number}}</bold>\u00A0seguidores',
  noFollowers: 'Aún sin seguidores',
  planCount_one: '<bold>{{count, number}}</bold>\u00A0plan',
  planCount_other: '<bold>{{count, number}}</bold>\u00A0planes',
  manage: 'Gestionar',
  new: 'Nuevo',
  newPlan: 'Nuevo plan',
  unavailable: {
    title: 'Esta página ya no existe',
    message: 'Quien la creó ya no está en Eixim, pero hay más gente de aquí con planes para ti.',
  },
  plans: {
    title: 'Planes publicados',
    emptyTitle: 'Ahora mismo no hay planes',
    emptyMessage: 'Los nuevos aparecerán aquí en cuanto se publiquen.',
    ownEmptyMessage: 'Tus planes aparecen aquí cuando se aprueban.',
  },
  follow: {
    notFollowing: {
      label: 'Seguir',
      description: 'Seguir a {{name}}',
    },
    following: {
      label: 'Siguiendo',
      description: 'Siguiendo a {{name}}',
    },
    unfollowed: 'Ya no sigues a {{name}}',
  },
  following: {
    emptyTitle: 'Aún no sigues a nadie',
    emptyMessage: '¿Te gusta un plan? Sigue a quien lo firma y tendrás su página aquí.',
  },
  edit: {
    title: 'Edita tu página',
    nameHint: 'Puedes cambiar tu nombre en Perfil.',
    bio: 'Biografía',
    bioPlaceholder: '¿Quién eres y qué València conoces mejor?',
    submit: 'Guardar cambios',
    saved: 'Página actualizada',
    creatorsOnlyTitle: 'Solo para creadores',
    creatorsOnlyMessage: 'Envía tu solicitud para tener tu propia página.',
    apply: 'Solicitarlo',
  },
  links: {
    title: 'Enlaces',
    hint: 'Hasta {{limit}}: tus redes sociales o tu web.',
    label: 'Enlace {{position}}',
    placeholder: '@tunombre o un enlace',
    handleHint: 'Abre {{link}}. Para otra red, pega su enlace.',
    add: 'Añadir enlace',
    remove: 'Quitar el enlace {{position}}',
    incomplete: 'Escribe el enlace entero, como instagram.com/tunombre.',
  },
  stats: {
    title: 'Últimos 30 días',
    onlyYou: 'Solo tú',
    figure: '{{value, number}}',
    metrics: {
      views: 'Visitas',
      saves: 'Guardados',
      calendarAdds: 'Calendario',
    },
    counts: {
      views_one: '{{count, number}} visita',
      views_other: '{{count, number}} visitas',
      saves_one: '{{count, number}} guardado',
      saves_other: '{{count, number}} guardados',
      calendarAdds_one: '{{count, number}} añadido al calendario',
      calendarAdds_other: '{{count, number}} añadidos al calendario',
    },
    empty: {
      views: 'Sin visitas en este periodo. Se cuentan cuando alguien abre un plan tuyo.',
      saves: 'Nadie ha guardado tus planes en este periodo.',
      calendarAdds: 'Nadie ha añadido tus planes al calendario en este periodo.',
    },
    chartSummary: '{{metric}}, día a día. Mejor día: {{peak}}',
    byPlan: 'Datos de cada plan',
    archived: 'Archivado',
  },
};
