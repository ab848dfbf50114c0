import type { Translations } from '../en';

export const tabs: Translations['tabs'] = {
  Home: 'Inici',
  Map: 'Mapa',
  Collections: 'Col·leccions',
  Calendar: 'Calendari',
  Profile: 'Perfil',
};
