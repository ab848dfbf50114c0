import type { Translations } from '../en';

export const tabs: Translations['tabs'] = {
  Home: 'Inicio',
  Map: 'Mapa',
  Collections: 'Colecciones',
  Calendar: 'Calendario',
  Profile: 'Perfil',
};
