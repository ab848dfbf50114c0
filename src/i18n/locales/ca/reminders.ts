import type { Translations } from '../en';

export const reminders: Translations['reminders'] = {
  channelName: 'Recordatoris de plans',
  starts: 'Comença {{time}}',
  notice: "T'avisarem {{date}}",
  timeLabel: 'Recordatori: {{time}}',
  allow: 'Permet',
  openSettings: 'Ajustos',
  restrictions: {
    unrequested: 'Permet les notificacions per a rebre recordatoris.',
    denied: 'Les notificacions estan desactivades i no et podem avisar.',
    inexact: "Si no permets les alarmes, l'avís pot retardar-se fins a una hora.",
  },
};
