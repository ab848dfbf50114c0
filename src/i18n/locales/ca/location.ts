import type { Translations } from '../en';

export const location: Translations['location'] = {
  failures: {
    denied: 'Permet la ubicació per a vore plans prop de tu.',
    noFix: 'No et trobem. Comprova que la ubicació està activada i torna a provar.',
    outsideCity: 'Estàs lluny de València, així que et mostrem tota la ciutat.',
  },
  openSettings: 'Ajustos',
};
