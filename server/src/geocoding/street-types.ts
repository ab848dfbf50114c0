/** Maps each street type's Valencian name to its normalized spellings and abbreviations. */
export const STREET_TYPE_SPELLINGS = {
  Carrer: ['carrer', 'calle', 'c', 'cl', 'cll', 'cr', 'carr'],
  Avinguda: ['avinguda', 'avenida', 'av', 'avd', 'avda', 'ave', 'avgda'],
  Plaça: ['placa', 'plaza', 'placeta', 'plazoleta', 'pl', 'plz', 'plza', 'pz', 'pza', 'pca'],
  Passeig: ['passeig', 'paseo', 'p', 'po', 'pg', 'ps', 'pso'],
  'Gran Via': ['gran via', 'granvia', 'g via', 'g v', 'gv'],
  Camí: ['cami', 'camino', 'cm', 'cmno', 'cno'],
  Carretera: ['carretera', 'ctra', 'crta', 'ct'],
  Carrera: ['carrera', 'cra'],
  Carreró: ['carrero', 'callejon', 'cro'],
  Passatge: ['passatge', 'pasaje', 'ptge', 'pje', 'psje', 'pj'],
  Travessia: ['travessia', 'travesia', 'travessera', 'trav', 'tr'],
  Entrada: ['entrada', 'entd'],
  Partida: ['partida', 'ptda', 'pda', 'pd'],
  Senda: ['senda'],
  Grup: ['grup', 'grupo', 'gr'],
  Barri: ['barri', 'barrio', 'bo'],
  Lloc: ['lloc', 'lugar', 'lg'],
} as const;

export type StreetType = keyof typeof STREET_TYPE_SPELLINGS;

export const STREET_TYPES_BY_SPELLING: ReadonlyMap<string, StreetType> = new Map(
  Object.entries(STREET_TYPE_SPELLINGS).flatMap(([streetType, spellings]) =>
    spellings.map((spelling) => [spelling, streetType as StreetType] as const),
  ),
);
