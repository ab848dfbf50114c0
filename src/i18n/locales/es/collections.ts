import type { Translations } from '../en';

export const collections: Translations['collections'] = {
  title: 'Colecciones',
  new: 'Nueva colección',
  rename: 'Cambiar nombre',
  options: 'Opciones de la colección',
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} planes',
  nextDay: 'próximo:\u00a0{{day}}',
  saved: 'Guardado',
  savePlan: 'Guardar {{title}}',
  savedPlan: 'Guardado: {{title}}',
  removePlan: 'Quitar {{title}} de esta colección',
  planRemoved: 'Has quitado el plan',
  addedToAppPlans: 'Añadido a tus planes',
  view: 'Ver',
  anyDate: 'Cualquier fecha',
  statuses: {
    cancelled: 'Cancelado',
    unavailable: 'Ya no está disponible',
  },
  sections: {
    upcoming: 'Próximamente',
    venues: 'Sitios para cualquier día',
    past: 'Pasados y cancelados',
  },
  views: {
    label: 'Vista',
    list: 'Lista',
    map: 'Mapa',
  },
  form: {
    name: 'Nombre de la colección',
    placeholder: 'Para dos, Con los peques…',
    create: 'Crear',
  },
  picker: {
    title: 'Guardar en una colección',
    firstCollection: 'Ponle nombre a tu primera colección.',
    createAndSave: 'Crear y guardar',
    otherDateSaved: 'otra fecha guardada',
  },
  deletion: {
    action: 'Eliminar colección',
    title: '¿Eliminar «{{name}}»?',
    message_zero: 'Está vacía, así que no perderás ningún plan.',
    message_one:
      'Perderás el plan guardado y su recordatorio, salvo que también esté en otra colección.',
    message_other:
      'Perderás los {{count}} planes guardados y sus recordatorios, salvo que también estén en otra colección.',
    done: 'Colección eliminada',
  },
  empty: {
    title: 'Reúne tus planes',
    message: 'Crea una colección para el finde, para salir en pareja o para cuando tengas visita.',
    action: 'Crear una colección',
  },
  noPlans: {
    title: 'Aún no hay nada guardado',
    message: 'Toca el marcador de cualquier plan para añadirlo a esta colección.',
  },
  missing: {
    title: 'No encontramos esta colección',
    message: 'Puede que se haya eliminado.',
    action: 'Ver mis colecciones',
  },
  upcoming: {
    title: 'Próximos planes',
    button: 'Planes',
    buttonLabel_one: 'Planes, {{count}} próximo',
    buttonLabel_other: 'Planes, {{count}} próximos',
    next: 'El próximo: {{date}}',
    inMinutes: 'en {{minutes}} min',
    inHours: 'en {{hours}} h',
    emptyTitle: 'Nada a la vista',
    emptyMessage: 'Guarda un plan con fecha y aparecerá aquí.',
  },
};
