import type { Translations } from '../en';

export const about: Translations['about'] = {
  title: 'Privacitat i normes',
  tagline: 'Plans a València, triats per gent que viu ací.',
  badges: {
    free: 'Gratis',
    noAds: 'Sense anuncis',
    noTracking: 'Sense rastreig',
  },
  sections: {
    privacy: 'Què guardem i per què',
    terms: 'Normes per a publicar',
    credits: 'Fonts de les dades',
  },
  topics: {
    account: {
      title: 'El teu compte',
      body: "El teu correu, per a enviar-te els codis d'accés, i un identificador aleatori per cada mòbil on inicies sessió. El teu nom, els ajustos, les col·leccions i a qui seguixes o bloqueges, perquè ho tingues en qualsevol mòbil. Els altres mai veuen el teu correu.",
    },
    posts: {
      title: 'El que publiques',
      body: 'Les teues ressenyes, els plans publicats i la teua pàgina són públics i porten el teu nom. Les sol·licituds i les denúncies només les llig el nostre equip.',
    },
    location: {
      title: 'La teua ubicació',
      body: "Només s'usa amb el teu permís, per a mostrar-te el que tens a prop. S'arredonix a uns 100 metres abans d'arribar-nos i mai la guardem.",
    },
    statistics: {
      title: 'Sense anuncis ni rastreig',
      body: 'No et seguim per altres apps ni venem les teues dades. Qui crea plans veu totals diaris de visites, guardats i afegits al calendari, sense saber de qui són.',
    },
    mapbox: {
      title: 'Què rep Mapbox',
      body: 'Mapbox dibuixa el mapa, així que rep la teua adreça IP, la zona que mires, dades bàsiques del mòbil i un identificador per a comptar sessions. En desactivem la telemetria i no rep res del teu compte ni de les teues cerques.',
    },
    phone: {
      title: 'En el teu mòbil',
      body: "Els plans recents i els guardats es queden en el mòbil perquè els lliges sense connexió. Quan tanques la sessió, els plans guardats i els recordatoris s'esborren del mòbil.",
    },
    deletion: {
      title: "Ves-te'n quan vulgues",
      body: "Elimina el compte des de Perfil i les teues dades s'esborren a l'instant. Els plans que hages publicat s'arxiven sense el teu nom.",
    },
    honesty: {
      title: 'Que siga cert i teu',
      body: 'Escriu des de la teua experiència i usa només textos i fotos que tingues dret a compartir. Continuen sent teus; permets que Eixim els mostre.',
    },
    respect: {
      title: 'Amb respecte',
      body: "No tolerem l'assetjament, l'odi, el contingut sexual o il·legal, l'spam ni les dades personals d'altres persones.",
    },
    moderation: {
      title: 'Revisem el que es publica',
      body: "Cada pla es revisa abans d'aparéixer. Pots denunciar una ressenya o bloquejar qui la va escriure, i retirem el que incomplisca estes normes.",
    },
    cityData: {
      title: 'Carrers i districtes',
      body: "Font de les dades: Ajuntament de València – Dades Obertes, CC BY 4.0. Carrers d'octubre de 2026 i districtes de 2024, modificats per a Eixim.",
    },
    mapData: {
      title: 'Mapa',
      body: "© Mapbox, © col·laboradors d'OpenStreetMap.",
    },
  },
  support: 'Escriu-nos',
  noMailApp: 'No hi ha cap app de correu. Escriu a {{email}}',
  version: 'Versió {{version}}',
};
