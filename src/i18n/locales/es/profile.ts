import type { Translations } from '../en';

export const profile: Translations['profile'] = {
  title: 'Perfil',
  addName: 'Añade tu nombre',
  reminders: {
    title: 'Recordatorios',
    subtitle: '2 horas antes de cada plan guardado',
  },
  language: 'Idioma',
  appearance: 'Aspecto',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  following: 'Siguiendo',
  blocked: 'Personas bloqueadas',
  application: {
    none: {
      title: 'Crea tus planes',
      subtitle: 'Comparte la València que conoces',
    },
    pending: {
      title: 'Tu solicitud',
      subtitle: 'La estamos revisando',
    },
    rejected: {
      title: 'Tu solicitud',
      subtitle: 'Lee nuestra respuesta y vuelve a probar',
    },
  },
  newPlan: {
    title: 'Nuevo plan',
    subtitle: 'Comparte algo que te encante',
  },
  managePlans: 'Gestionar planes',
  creatorPage: 'Mi página y estadísticas',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Dejarás de recibir recordatorios en este móvil. Tus colecciones seguirán aquí cuando vuelvas.',
  },
  deleteAccount: {
    label: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se borrarán tu correo, tu nombre, tus colecciones, recordatorios, reseñas y solicitudes, y a quién sigues. No se puede deshacer.',
    creatorMessage:
      'También se borrarán tu página, tus borradores y tus fotos, y se retirarán tus planes publicados.',
    confirm: 'Eliminar para siempre',
    success: 'Tu cuenta se ha eliminado',
  },
};
