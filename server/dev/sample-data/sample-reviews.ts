import type { Language, PlanCategory } from '../../src/common/enums';

interface FeaturedReview {
  cover: string;
  authorName: string;
  rating: number;
  text: string;
  report?: { reporterName: string; reason: string };
}

/** The newest reviews of a few plans. */
export const FEATURED_REVIEWS: FeaturedReview[] = [
  {
    cover: 'restaurant-paella',
    authorName: 'Lucía M.',
    rating: 5,
    text: 'El socarrat, perfecto. Reservad terraza con tiempo.',
  },
  {
    cover: 'restaurant-paella',
    authorName: 'Tom B.',
    rating: 4,
    text: 'Worth the forty-minute wait.',
  },
  {
    cover: 'activity-albufera',
    authorName: 'Empar',
    rating: 5,
    text: 'Tota la vida a València i no hi havia anat mai. Quan el llac es va posar de color taronja, ningú de la barca va dir ni una paraula.',
  },
  {
    cover: 'event-jazz',
    authorName: 'Priya',
    rating: 5,
    text: 'A trumpeter who looked about nineteen sat in after the break and stopped the room.',
  },
  {
    cover: 'kids-aquarium',
    authorName: 'Raúl G.',
    rating: 3,
    text: 'Precioso, pero un sábado por la tarde no se puede ni andar. Id entre semana.',
  },
  {
    cover: 'restaurant-tapas',
    authorName: 'Sergio N.',
    rating: 1,
    text: 'Ni he ido ni pienso ir. Venid a mi bar, que hay 2x1 en cañas con el código SERGIO.',
    report: {
      reporterName: 'Elena V.',
      reason: 'Es publicidad de otro local, y reconoce que no ha ido.',
    },
  },
];

/** Texts that suit any plan of a category. Each is used at most once per plan. */
export const REVIEW_TEXTS: Record<PlanCategory, Record<Language, string[]>> = {
  restaurant: {
    es: [
      'Hicimos caso a la recomendación y acertamos. Volveremos.',
      'Muy buen trato, aunque se llena enseguida.',
    ],
    ca: [
      'Bon producte i preu honrat. Dels que ja no en queden.',
      "Hi he portat tota la família i n'han eixit encantats.",
    ],
    en: [
      'We were the only non-locals, and they could not have been kinder.',
      'Went twice in one week.',
    ],
  },
  event: {
    es: [
      'Fui sin saber qué esperar y salí con la piel de gallina.',
      'Buen ambiente. Conviene llegar con tiempo.',
    ],
    ca: [
      "Se'm va fer curt. Quina sort tindre açò tan prop de casa.",
      'Molt ben organitzat. Repetirem.',
    ],
    en: ['The highlight of our month here.', 'You can enjoy this without a word of Spanish.'],
  },
  market: {
    es: [
      'Iba solo a mirar y volví con dos bolsas.',
      'Mejor a primera hora, luego hay mucha gente.',
    ],
    ca: ['Dona gust comprar a gent que sap el que ven.', "Ja s'ha convertit en un costum."],
    en: [
      'Friendly sellers and no hard sell. Bring a bag.',
      'Planned twenty minutes, stayed two hours.',
    ],
  },
  beach: {
    es: [
      'Volvimos a casa nuevos. No olvidéis la crema.',
      'Hizo algo de viento, pero mereció la pena.',
    ],
    ca: ['Fora de temporada encara és millor.', 'Res com la mar per a buidar el cap.'],
    en: ['Exactly why I moved here.', 'Easy to reach without a car. Take water.'],
  },
  kids: {
    es: ['La de cinco años ya pregunta cuándo volvemos.', 'Lo pasamos igual de bien los mayores.'],
    ca: [
      "Els xiquets no van parlar d'altra cosa en tota la setmana.",
      "S'hi pot anar amb carret sense problema.",
    ],
    en: [
      'Kept a four-year-old and a nine-year-old happy at once.',
      'Not one request for a screen.',
    ],
  },
  activity: {
    es: [
      'Llevo años viviendo aquí y ha sido todo un descubrimiento.',
      'Plan tranquilo, perfecto para desconectar.',
    ],
    ca: ['El temps passa volant. Molt recomanable.', 'Ideal per a quan venen amics de fora.'],
    en: [
      'Unhurried and well worth it. I would never have found this alone.',
      'The tip is spot on.',
    ],
  },
};
