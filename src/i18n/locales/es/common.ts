import type { Translations } from '../en';

export const common: Translations['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  choose: 'Elige',
  clearField: 'Borrar «{{label}}»',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  removeItem: 'Quitar {{label}}',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  crash: {
    title: 'Algo ha fallado',
    message: 'Eixim no ha podido mostrar esta pantalla. Tus planes guardados siguen ahí.',
  },
};
