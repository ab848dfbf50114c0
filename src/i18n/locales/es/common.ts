import type { Translations } from '../en';

export const common: Translations['common'] = {
  back: 'Atrás',
  browsePlans: 'Explorar planes',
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
  discard: {
    title: '¿Descartar los cambios?',
    message: 'No se guardará lo que has cambiado aquí.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
