import type { Language } from '../../src/common/enums';
import type { CreatorKey } from './sample-creators';

/** The members who follow creators and review plans, by the language that they write in. */
// prettier-ignore
export const MEMBER_NAMES: Record<Language, string[]> = {
  es: [
    'Carlos R.', 'Elena V.', 'Javi', 'Rocío P.', 'Diego S.', 'Inés', 'Raúl G.', 'Nuria T.',
    'Óscar', 'Paula C.', 'Andrés L.', 'Yasmina', 'Sergio N.', 'Bea', 'Camila O.', 'Iván Torres',
  ],
  ca: [
    'Empar', 'Ximo B.', 'Laia F.', 'Ferran', 'Aitana M.', 'Quique', 'Mireia S.', 'Joan P.',
    'Roser', 'Andreu C.', 'Sento', 'Carme Vidal',
  ],
  en: [
    'Tom B.', 'Priya', 'Sanne V.', 'Liam', 'Giulia R.', 'Noah K.', 'Mei', 'Freya J.', 'Olek',
    'Chloé', 'Sam W.', 'Aoife',
  ],
};

/** The creators that member@example.com follows. */
export const FOLLOWED_CREATORS: CreatorKey[] = ['pau', 'ana', 'marta'];

/** The collections of member@example.com, as the covers of their plans. */
export const SAMPLE_COLLECTIONS: Record<string, string[]> = {
  Weekend: [
    'event-jazz',
    'market-books',
    'beach-sunrise',
    'activity-albufera',
    'restaurant-tapas',
    'beach-kites',
  ],
  'Date nights': ['restaurant-rooftop', 'event-flamenco', 'restaurant-wine-bar', 'event-jazz'],
  'With the kids': [
    'kids-aquarium',
    'kids-savanna',
    'kids-storytime',
    'kids-playground',
    'kids-dinosaurs',
    'beach-parasols',
  ],
  'When Mum visits': [
    'market-central',
    'restaurant-horchata',
    'activity-arts-city',
    'restaurant-paella',
    'activity-botanic-garden',
  ],
};

/** Pending applications. Each `name` is in MEMBER_NAMES. */
export const SAMPLE_APPLICATIONS = [
  {
    name: 'Carme Vidal',
    links: ['https://example.com/carme-camina'],
    pitch:
      "Soc guia de natura i fa sis anys que organitze passejos per l'horta nord. Vull publicar rutes curtes a les quals es puga arribar amb metro, sempre amb un bon forn pel camí.",
    areaFocus: 'Pobles del Nord',
  },
  {
    name: 'Iván Torres',
    links: ['https://example.com/valencia-sobre-ruedas', 'https://example.org/ivan-torres'],
    pitch:
      'Me muevo en silla de ruedas y salgo casi cada noche. Quiero recomendar salas, bares y museos accesibles de verdad, comprobados por mí, baño incluido.',
    areaFocus: 'Benimaclet y Algirós',
  },
];
