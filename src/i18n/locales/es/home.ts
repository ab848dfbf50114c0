import type { Translations } from '../en';

export const home: Translations['home'] = {
  title: 'Salir por València',
  search: {
    placeholder: 'Busca planes, sitios, creadores',
    shortPlaceholder: 'Busca planes',
  },
  seeAll: 'Ver todo',
  seeAllOpenNow: 'Ver todo lo que está abierto ahora',
  endOfList: 'Eso es todo por ahora',
  loadMoreFailed: 'No hemos podido cargar más planes.',
  empty: {
    today: {
      title: 'Hoy no hay nada así',
      message: 'Prueba otro día o quita algún filtro para ver más planes.',
    },
    weekend: {
      title: 'Este fin de semana no hay nada así',
      message: 'Prueba otras fechas o quita algún filtro para ver más planes.',
    },
    nearMe: {
      title: 'No hay nada así cerca de ti',
      message: 'Hemos buscado a menos de 2\u00A0km. Quita algún filtro para ver más planes.',
    },
    search: {
      title: 'No hay planes para esa búsqueda',
      message: 'Revisa lo que has escrito o prueba con un sitio, un barrio o un creador.',
    },
    filters: {
      title: 'No hay nada así',
      message: 'Quita algún filtro para ver más planes.',
    },
    noPlans: {
      title: 'Aún no hay planes',
      message: 'Los creadores de la ciudad los están preparando. Vuelve pronto.',
    },
  },
  refresh: 'Actualizar',
};
