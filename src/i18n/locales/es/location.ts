import type { Translations } from '../en';

export const location: Translations['location'] = {
  failures: {
    denied: 'Permite la ubicación para ver planes cerca de ti.',
    noFix: 'No te encontramos. Comprueba que la ubicación está activada y vuelve a intentarlo.',
    outsideCity: 'Estás lejos de València, así que te mostramos toda la ciudad.',
  },
  openSettings: 'Ajustes',
};
