/** The 19 districts of València, in the order of their district codes. */
export const AREAS = [
  {
    id: 'ciutat-vella',
    name: 'Ciutat Vella',
    neighbourhoods: ['El Carme', 'La Seu', 'El Mercat'],
    center: { lat: 39.4745, lon: -0.3765 },
  },
  {
    id: 'l-eixample',
    name: "L'Eixample",
    neighbourhoods: ['Russafa', 'Gran Via', 'El Pla del Remei'],
    center: { lat: 39.464, lon: -0.3705 },
  },
  {
    id: 'extramurs',
    name: 'Extramurs',
    neighbourhoods: ['El Botànic', 'Arrancapins', 'La Petxina'],
    center: { lat: 39.469, lon: -0.386 },
  },
  {
    id: 'campanar',
    name: 'Campanar',
    neighbourhoods: ['Sant Pau', 'Les Tendetes', 'El Calvari'],
    center: { lat: 39.485, lon: -0.404 },
  },
  {
    id: 'la-saidia',
    name: 'La Saïdia',
    neighbourhoods: ['Marxalenes', 'Morvedre', 'Trinitat'],
    center: { lat: 39.485, lon: -0.375 },
  },
  {
    id: 'el-pla-del-real',
    name: 'El Pla del Real',
    neighbourhoods: ['Mestalla', 'Exposició', 'Jaume Roig'],
    center: { lat: 39.475, lon: -0.3605 },
  },
  {
    id: 'l-olivereta',
    name: "L'Olivereta",
    neighbourhoods: ['Nou Moles', 'Soternes', 'Tres Forques'],
    center: { lat: 39.469, lon: -0.404 },
  },
  {
    id: 'patraix',
    name: 'Patraix',
    neighbourhoods: ['Sant Isidre', 'Safranar', 'Vara de Quart'],
    center: { lat: 39.457, lon: -0.401 },
  },
  {
    id: 'jesus',
    name: 'Jesús',
    neighbourhoods: ['La Raiosa', 'Sant Marcel·lí', 'La Creu Coberta'],
    center: { lat: 39.449, lon: -0.39 },
  },
  {
    id: 'quatre-carreres',
    name: 'Quatre Carreres',
    neighbourhoods: ['Ciutat de les Arts', 'Montolivet', 'Malilla'],
    center: { lat: 39.45, lon: -0.359 },
  },
  {
    id: 'poblats-maritims',
    name: 'Poblats Marítims',
    neighbourhoods: ['El Cabanyal', 'La Malva-rosa', 'El Grau'],
    center: { lat: 39.466, lon: -0.329 },
  },
  {
    id: 'camins-al-grau',
    name: 'Camins al Grau',
    neighbourhoods: ['Aiora', 'Penya-roja', 'La Creu del Grau'],
    center: { lat: 39.463, lon: -0.347 },
  },
  {
    id: 'algiros',
    name: 'Algirós',
    neighbourhoods: ['Ciutat Jardí', "L'Amistat", 'La Carrasca'],
    center: { lat: 39.476, lon: -0.343 },
  },
  {
    id: 'benimaclet',
    name: 'Benimaclet',
    neighbourhoods: ['Camí de Vera'],
    center: { lat: 39.486, lon: -0.357 },
  },
  {
    id: 'rascanya',
    name: 'Rascanya',
    neighbourhoods: ['Orriols', 'Torrefiel', 'Sant Llorenç'],
    center: { lat: 39.496, lon: -0.368 },
  },
  {
    id: 'benicalap',
    name: 'Benicalap',
    neighbourhoods: ['Ciutat Fallera'],
    center: { lat: 39.494, lon: -0.391 },
  },
  {
    id: 'pobles-del-nord',
    name: 'Pobles del Nord',
    neighbourhoods: ['Carpesa', 'Borbotó', 'Poble Nou'],
    center: { lat: 39.515, lon: -0.385 },
  },
  {
    id: 'pobles-de-l-oest',
    name: "Pobles de l'Oest",
    neighbourhoods: ['Benimàmet', 'Beniferri'],
    center: { lat: 39.5, lon: -0.42 },
  },
  {
    id: 'pobles-del-sud',
    name: 'Pobles del Sud',
    neighbourhoods: ['El Saler', 'El Palmar', 'Pinedo'],
    center: { lat: 39.383, lon: -0.333 },
  },
] as const;

export type Area = (typeof AREAS)[number];
export type AreaId = Area['id'];

export const AREA_IDS: AreaId[] = AREAS.map((area) => area.id);

/** The ids in the shape of an enum, for validation and OpenAPI. */
export const AreaId: Record<string, AreaId> = Object.fromEntries(AREA_IDS.map((id) => [id, id]));
