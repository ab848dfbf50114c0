import type { Translations } from '../en';

export const reminders: Translations['reminders'] = {
  channelName: 'Recordatorios de planes',
  starts: 'Empieza {{time}}',
  notice: 'Te avisaremos {{date}}',
  timeLabel: 'Recordatorio: {{time}}',
  allow: 'Permitir',
  openSettings: 'Ajustes',
  restrictions: {
    unrequested: 'Permite las notificaciones para recibir recordatorios.',
    denied: 'Las notificaciones están desactivadas y no podemos avisarte.',
    inexact: 'Si no permites las alarmas, el aviso puede retrasarse hasta una hora.',
  },
};
