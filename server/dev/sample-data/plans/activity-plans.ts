import { EVERY_DAY, type SamplePlanDefinition } from '../sample-plan';

// January to December.
// prettier-ignore
const SUNSET_DEPARTURE_TIMES = [
  '17:15', '17:50', '18:20', '19:50', '20:20', '20:45',
  '20:40', '20:10', '19:25', '18:35', '17:00', '16:55',
];

function getSunsetDepartureTime(day: string): string {
  return SUNSET_DEPARTURE_TIMES[new Date(day).getUTCMonth()];
}

export const ACTIVITY_PLANS: SamplePlanDefinition[] = [
  {
    cover: 'activity-albufera',
    gallery: ['beach-dunes', 'activity-horta', 'beach-sailing'],
    creator: 'neus',
    title: "Posta de sol en barca per l'Albufera",
    recommendation: 'Seu a proa i porta jaqueta: els últims deu minuts valen el viatge.',
    body: "Eixim amb barca de vela llatina i creuem el llac just quan cau el sol. El barquer s'arrima al senill perquè vegem els agrons tornar a les mates, i conta com es pesca l'anguila des de fa set segles.\n\nEl passeig dura una hora escassa. Des del centre s'hi arriba amb l'autobús del Palmar; els xiquets paguen 8 €.",
    venueName: 'Embarcador de la Gola de Pujol',
    websiteUrl: 'https://example.com/barques-del-llac',
    address: 'Embarcador de la Gola de Pujol',
    position: { area: 'pobles-del-sud', lat: 39.3452, lon: -0.3227 },
    priceMin: 8,
    priceMax: 12,
    recurrence: { weekdays: EVERY_DAY, starts: getSunsetDepartureTime },
  },
  {
    cover: 'activity-arts-city',
    gallery: ['kids-aquarium', 'activity-turia-cycling'],
    creator: 'hannah',
    title: 'The City of Arts before the crowds',
    recommendation:
      'Crouch at the edge of the pool: the Hemisfèric and its reflection close into a perfect eye.',
    body: "An architecture student walks you from the opera house to the Assut de l'Or bridge while the pools are still and the tour buses are still parked. You will learn why everything is clad in broken white tile, what it cost, and what locals really think of it.\n\nOutdoors only, with no steps. Pay what you like at the end.",
    venueName: 'Ciutat de les Arts i les Ciències',
    address: 'Avinguda del Professor López Piñero, 7',
    position: { area: 'quatre-carreres', lat: 39.4553, lon: -0.3531 },
    priceMin: 0,
    priceMax: 10,
    recurrence: { weekdays: ['tue', 'sat'], starts: '09:00', ends: '10:30' },
  },
  {
    cover: 'activity-botanic-garden',
    creator: 'hannah',
    title: 'A slow hour in the Botanic Garden',
    recommendation:
      'Take a book to the benches by the shade house. One of the resident cats will join you.',
    body: 'Five minutes from the Quart towers, the traffic simply stops. The university has been planting here since 1802, so the palms are enormous and the paths are cool even in August.\n\nDo not miss the iron shade house, the cactus beds at the far end, or the little greenhouse of carnivorous plants.',
    venueName: 'Jardí Botànic',
    address: 'Carrer de Quart, 80',
    position: { area: 'extramurs', lat: 39.4757, lon: -0.3864 },
    priceMin: 4,
    hours: [{ weekdays: EVERY_DAY, opens: '10:00', closes: '18:00' }],
  },
  {
    cover: 'activity-cabanyal-walk',
    gallery: ['restaurant-seafood', 'beach-kites'],
    creator: 'neus',
    title: 'Les façanes del Cabanyal, taulell a taulell',
    recommendation: 'Mira sempre davall dels balcons: els taulells més bonics estan amagats allí.',
    body: "Els pescadors del meu barri no tenien arquitecte, però sí molt bon gust. Recorrem els carrers de la Barraca, del Progrés i de la Reina buscant façanes de ceràmica verda, blava i groga, i parlem de com el veïnat les va salvar de l'enderrocament.\n\nAcabem amb un tast de titaina, inclòs en el preu.",
    venueName: 'Plaça del Rosari',
    address: 'Plaça del Rosari, s/n',
    position: { area: 'poblats-maritims', lat: 39.4663, lon: -0.3315 },
    priceMin: 6.5,
    recurrence: { weekdays: ['wed', 'sat'], starts: '11:00', ends: '13:00' },
  },
  {
    cover: 'activity-horta',
    creator: 'neus',
    title: "L'horta en bicicleta",
    recommendation:
      'Porta alforges: pel camí hi ha alqueries que venen el que han collit eixe mateix matí.',
    body: "En cinc minuts de pedaleig s'acaba la ciutat i comencen els camps de xufa i carxofa. Fem quinze quilòmetres plans entre séquies i barraques, fins a l'ermita de Vera i Alboraia, a ritme de conversa.\n\nCal portar bici i aigua. Poden vindre xiquets a partir de huit anys, i no deixem mai ningú arrere.",
    venueName: 'Plaça de Benimaclet',
    address: 'Plaça de Benimaclet, s/n',
    position: { area: 'benimaclet', lat: 39.4866, lon: -0.3592 },
    priceMin: 0,
    recurrence: { weekdays: ['sun'], starts: '10:00', ends: '13:00' },
  },
  {
    cover: 'activity-pottery',
    creator: 'pau',
    title: 'Torno para principiantes',
    recommendation:
      'Ve con las uñas cortas y sin expectativas. El segundo cuenco siempre sale mejor.',
    body: 'Seis tornos, una ceramista formada en Manises y dos horas sin poder tocar el móvil. Aprendes a centrar el barro, abrirlo y levantar las paredes de tu primer cuenco.\n\nEl precio incluye delantal, material y cocción. La pieza se recoge esmaltada a las tres semanas.',
    venueName: 'Taller Barro Lento',
    websiteUrl: 'https://example.com/barro-lento',
    address: 'Plaça de Patraix, 6',
    position: { area: 'patraix', lat: 39.4627, lon: -0.3922 },
    priceMin: 25,
    recurrence: { weekdays: ['sat'], starts: '11:00', ends: '13:00' },
  },
  {
    cover: 'activity-serrans-towers',
    creator: 'vicent',
    title: 'Llegendes de nit a les Torres de Serrans',
    recommendation: 'Pregunta per la campana mellada de la façana. És la millor història de totes.',
    body: "Qui arribava tard a la ciutat es trobava el portal tancat i dormia a la lluna de València. D'ací ix una ruta amb fanalet pels carrerons del Carme: la presó dels nobles, el portal de la Valldigna i el drac del Patriarca.\n\nÉs una hora i mitja a peu, amb més rialles que esglais.",
    venueName: 'Torres de Serrans',
    address: 'Plaça dels Furs, s/n',
    position: { area: 'ciutat-vella', lat: 39.4791, lon: -0.376 },
    priceMin: 10,
    recurrence: { weekdays: ['mon', 'thu', 'sat'], starts: '22:00', ends: '23:30' },
  },
  {
    cover: 'activity-turia-cycling',
    creator: 'hannah',
    title: 'Cycle the river that became a park',
    recommendation:
      'Ride upstream first. The way back is very slightly downhill, and you will notice.',
    body: 'After the 1957 flood the Túria was diverted, and residents fought off a motorway to get a garden instead. It is now nine car-free kilometres of pines, orange trees and medieval bridges.\n\nThis small workshop rents well-kept bikes by the half day or day. Locks, helmets and child seats are included.',
    venueName: 'Bicis La Riuà',
    address: 'Passeig de la Petxina, 15',
    position: { area: 'extramurs', lat: 39.478, lon: -0.3876 },
    priceMin: 9,
    priceMax: 14,
    hours: [
      { weekdays: EVERY_DAY, opens: '09:30', closes: '14:00' },
      { weekdays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat'], opens: '16:00', closes: '20:00' },
    ],
  },
];
