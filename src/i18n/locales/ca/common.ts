import type { Translations } from '../en';

export const common: Translations['common'] = {
  back: 'Arrere',
  browsePlans: 'Explora plans',
  cancel: 'Cancel·la',
  choose: 'Tria',
  clearField: 'Esborra «{{label}}»',
  clearSearch: 'Esborra la cerca',
  close: 'Tanca',
  delete: 'Elimina',
  done: 'Fet',
  edit: 'Edita',
  loading: 'Carregant',
  removeItem: 'Lleva {{label}}',
  retry: 'Reintenta',
  save: 'Guarda',
  undo: 'Desfés',
  crash: {
    title: 'Alguna cosa ha fallat',
    message: 'Eixim no ha pogut mostrar esta pantalla. No has perdut cap pla guardat.',
  },
  discard: {
    title: 'Vols descartar els canvis?',
    message: 'No es guardarà el que has canviat ací.',
    confirm: 'Descarta',
    cancel: 'Continua editant',
  },
};
