import type { Translations } from '../en';

export const home: Translations['home'] = {
  title: 'Eixim per València',
  search: {
    placeholder: 'Busca plans, llocs, creadors',
    shortPlaceholder: 'Busca plans',
  },
  seeAll: 'Mostra-ho tot',
  seeAllOpenNow: 'Mostra tot el que està obert ara',
  endOfList: 'Això és tot per ara',
  loadMoreFailed: 'No hem pogut carregar més plans.',
  empty: {
    today: {
      title: 'Hui no hi ha res així',
      message: 'Prova un altre dia o lleva algun filtre per a vore més plans.',
    },
    weekend: {
      title: 'Este cap de setmana no hi ha res així',
      message: 'Prova altres dates o lleva algun filtre per a vore més plans.',
    },
    nearMe: {
      title: 'No hi ha res així prop de tu',
      message: 'Hem buscat a menys de 2\u00A0km. Lleva algun filtre per a vore més plans.',
    },
    search: {
      title: 'No hi ha plans per a eixa cerca',
      message: 'Revisa el que has escrit o prova amb un lloc, un barri o un creador.',
    },
    filters: {
      title: 'No hi ha res així',
      message: 'Lleva algun filtre per a vore més plans.',
    },
    noPlans: {
      title: 'Encara no hi ha plans',
      message: 'Els creadors de la ciutat els estan preparant. Torna prompte.',
    },
  },
  refresh: 'Actualitza',
};
