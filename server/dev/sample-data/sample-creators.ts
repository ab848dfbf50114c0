import type { Language } from '../../src/common/enums';
import { TEST_LOGINS } from './test-logins';

export const CREATOR_KEYS = ['neus', 'pau', 'ana', 'vicent', 'marta', 'hannah'] as const;
export type CreatorKey = (typeof CREATOR_KEYS)[number];

export interface SampleCreator {
  email: string;
  displayName: string;
  /** The language of all of the creator's plans. */
  language: Language;
  bio: string;
  socialLinks: string[];
  areaFocus: string;
}

export const SAMPLE_CREATORS: Record<CreatorKey, SampleCreator> = {
  neus: {
    email: TEST_LOGINS.creator,
    displayName: 'Neus Ferrer',
    language: 'ca',
    bio: "Del Cabanyal de tota la vida. Plans d'aigua, horta i bicicleta.",
    socialLinks: ['https://www.instagram.com/neusalmar'],
    areaFocus: 'Poblats Marítims',
  },
  pau: {
    email: 'pau.soler@example.com',
    displayName: 'Pau Soler',
    language: 'es',
    bio: 'Fui cocinero diez años. Ahora busco buenas barras, libros viejos y gente que trabaja con las manos.',
    socialLinks: ['https://example.com/pau-soler'],
    areaFocus: 'Ciutat Vella',
  },
  ana: {
    email: 'ana.ruiz@example.com',
    displayName: 'Ana Ruiz',
    language: 'en',
    bio: 'Born in Leeds to Valencian parents, back for good. Small stages, second-hand everything and late nights.',
    socialLinks: ['https://example.com/ana-after-dark', 'https://example.org/russafa-radio'],
    areaFocus: 'Russafa',
  },
  vicent: {
    email: 'vicent.alabau@example.com',
    displayName: 'Vicent Alabau',
    language: 'ca',
    bio: 'Mestre jubilat. Esmorze cada dia en un bar diferent i no em perd cap festa on hi haja pólvora.',
    socialLinks: [],
    areaFocus: 'Mercats i pedanies',
  },
  marta: {
    email: 'marta.benlloch@example.com',
    displayName: 'Marta Benlloch',
    language: 'es',
    bio: 'Madre de tres. Solo recomiendo planes que han superado una rabieta, un carrito y una siesta perdida.',
    socialLinks: ['https://example.com/con-tres-a-cuestas'],
    areaFocus: 'Jardí del Túria',
  },
  hannah: {
    email: 'hannah.okafor@example.com',
    displayName: 'Hannah Okafor',
    language: 'en',
    bio: 'Came for one semester, stayed for the mornings. Landscape architect, usually outdoors with two children in tow.',
    socialLinks: ['https://example.com/hannah-outdoors'],
    areaFocus: 'Parks and beaches',
  },
};
