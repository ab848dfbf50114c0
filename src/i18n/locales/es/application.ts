import type { Translations } from '../en';

export const application: Translations['application'] = {
  title: 'Crea tus planes',
  form: {
    title: 'Comparte la València que conoces',
    message: 'Cada plan de Eixim lo firma alguien de aquí. Cuéntanos quién eres.',
    name: 'Nombre',
    nameHint: 'Con este nombre firmarás tus planes.',
    areaFocus: 'Tu especialidad',
    areaFocusPlaceholder: 'P. ej., conciertos en Russafa',
    pitch: 'Presentación',
    pitchPlaceholder: '¿Qué planes compartirías y cómo los descubres?',
    submit: 'Enviar solicitud',
  },
  pending: {
    title: 'Estamos leyendo tu solicitud',
    message: 'Verás la respuesta aquí mismo.',
  },
  approved: {
    title: 'Ya puedes crear planes',
    message: 'Tu página está lista. Escribe un plan y lo publicamos en cuanto esté revisado.',
    action: 'Escribir un plan',
  },
  rejected: {
    title: 'Esta vez no ha podido ser',
    message: 'Lee nuestra respuesta y vuelve a probar cuando quieras.',
    reason: 'Nuestra respuesta',
  },
  revoked: {
    title: 'Ya no puedes crear planes',
    message: 'Para volver a escribirlos, envía una nueva solicitud.',
  },
  reviewer: {
    title: 'Solo para miembros',
    message: 'Tu cuenta revisa planes, así que no puede escribirlos.',
  },
  applyAgain: 'Volver a solicitarlo',
  sentAt: 'Enviada {{time}}',
};
