import { describe, expect, it } from 'vitest';
import { Geocoder } from '../../src/geocoding/geocoder';
import type { StreetIndexEntry } from '../../src/geocoding/street-index';

function buildEntry(name: string, ...aliases: string[]): StreetIndexEntry {
  return { name, aliases, lat: 39.47, lon: -0.37, area: 'ciutat-vella' };
}

const geocoder = new Geocoder({
  hasAllHouseNumbers: true,
  streets: [
    {
      ...buildEntry('Carrer de Cadis', 'Calle Cádiz'),
      houseNumbers: [
        [10, 39.461, -0.371, 'l-eixample'],
        [14, 39.463, -0.373, 'l-eixample'],
        [19, 39.464, -0.374, 'l-eixample'],
        [90, 39.45, -0.36, 'quatre-carreres'],
      ],
    },
    {
      ...buildEntry('Carrer de la Reina'),
      houseNumbers: [[180, 39.47, -0.33, 'poblats-maritims']],
    },
    { ...buildEntry('Plaça de la Reina'), houseNumbers: [[4, 39.474, -0.375, 'ciutat-vella']] },
    buildEntry('Avinguda del Port', 'Avenida del Puerto'),
    buildEntry('Avinguda del Regne de València'),
    buildEntry('Avinguda de la Malva-rosa'),
    buildEntry('Passeig de Neptú', 'Paseo de Neptuno'),
    buildEntry('Gran Via de les Germanies', 'Gran Vía Germanías'),
    buildEntry("Carrer del Nou d'Octubre"),
    buildEntry("Carrer d'Àngel Guimerà"),
    buildEntry('Carrer del Doctor Serrano'),
    buildEntry('Carrer de Nino Bravo (Cantant)'),
    buildEntry('Carrer de Sant Josep', 'Calle San José'),
    buildEntry('Carrer de Sant Pius X'),
    buildEntry('Carrer de la Pobla Llarga', 'Calle Puebla Larga'),
    buildEntry('Carrer de la Pobla de Farnals'),
    buildEntry('Carrer de Russafa'),
    buildEntry('Carrer de la Senda de Senent'),
    buildEntry('Plaça del Col·legi'),
    buildEntry('Avinguda del Doctor Peset Aleixandre'),
    buildEntry('Carrer del Pintor Sorolla'),
    buildEntry("Carrer d'Empar Ballester"),
    buildEntry('Carrer del Camp de Túria'),
    buildEntry('Carrer del Mur de Santa Anna'),
    buildEntry('Carrer de Blanca de Navarra'),
    buildEntry('Carrer de la Gavarra'),
    buildEntry('Carrer de Maximilià Thous'),
    buildEntry('Carrer de les Salines'),
  ],
  places: [buildEntry('Mercat Central', 'Mercado Central')],
});

function getFirstLabel(query: string): string | undefined {
  return geocoder.geocodeAddress(query).at(0)?.label;
}

describe('address forms', () => {
  it.each([
    'Carrer de Cadis 10',
    'carrer cadis 10',
    'C/ Cadis, 10',
    'Calle Cádiz 10, 46006 Valencia',
    'CL. CADIZ,10',
    'c/cadis10',
    '  Cadis\u00a0 10 ',
    'Calle Ca\u0301diz 10',
    'Calle Cádiz nº 10',
    'Calle Cádiz, n.º 10',
    'Calle Cádiz N° 10',
    'Carrer de Cadis, núm. 10',
    'Calle Cádiz 10 bajo',
    'Calle Cádiz 10B, 3º 2ª',
    'Calle Cádiz (local 2), 10',
    'Calle Cádiz 10\n46006 València (España)',
    'Bar Nou, C/ Cadis 10',
    'Bar Nou Calle Cádiz 10',
    '10 Carrer de Cadis',
    'València, Cadis 10',
    'CADIZ, CALLE DE, 10',
  ])('finds the same position for %j', (query) => {
    expect(geocoder.geocodeAddress(query)[0]).toEqual({
      label: 'Carrer de Cadis, 10',
      lat: 39.461,
      lon: -0.371,
      area: 'l-eixample',
      precision: 'address',
    });
  });

  it.each([
    ['Avda. del Puerto', 'Avinguda del Port'],
    ['Pza. de la Reina', 'Plaça de la Reina'],
    ['Pº Neptuno', 'Passeig de Neptú'],
    ['G.V. Germanías', 'Gran Via de les Germanies'],
    ['Calle Gran Vía Germanías', 'Gran Via de les Germanies'],
    ['Senda de Senent', 'Carrer de la Senda de Senent'],
    ['C/ Dr. Serrano', 'Carrer del Doctor Serrano'],
    ['Calle Serrano', 'Carrer del Doctor Serrano'],
    ['Calle Guimerá', "Carrer d'Àngel Guimerà"],
    ['Carrer d’Àngel Guimerà', "Carrer d'Àngel Guimerà"],
    ['Calle Ángel Guimerá Jorge', "Carrer d'Àngel Guimerà"],
    ['Carrer del Cantant Nino Bravo', 'Carrer de Nino Bravo'],
    ['Calle 9 de Octubre', "Carrer del Nou d'Octubre"],
    ['Av. Dr. Peset', 'Avinguda del Doctor Peset Aleixandre'],
    ['Calle Pint. Sorolla', 'Carrer del Pintor Sorolla'],
    ['Calle Joaquín Sorolla', 'Carrer del Pintor Sorolla'],
    ['Calle Amparo Ballester', "Carrer d'Empar Ballester"],
    ['Calle Maximiliano Thous', 'Carrer de Maximilià Thous'],
    ['Calle Pintor Sorolla Bastida', 'Carrer del Pintor Sorolla'],
    ['Calle Ruzafa', 'Carrer de Russafa'],
    ['Calle Puebla de Farnals', 'Carrer de la Pobla de Farnals'],
    ['Avenida Malvarrosa', 'Avinguda de la Malva-rosa'],
    ['Av. Regne de València', 'Avinguda del Regne de València'],
    ['Plaça del Col.legi', 'Plaça del Col·legi'],
  ])('reads the name %j as %s', (name, expectedName) => {
    expect(getFirstLabel(`${name} 4`)).toBe(`${expectedName}, 4`);
  });

  it.each([
    'Carrer de Cadsi 10',
    'Carrer de Cdis 10',
    'Carrer de Cadris 10',
    'Carrer de Cadus 10',
    'Carer de Cadis 10',
    'Carrer dr Cadis 10',
    'Carrer deCadis 10',
  ])('corrects the one typo in %j', (query) => {
    expect(getFirstLabel(query)).toBe('Carrer de Cadis, 10');
  });

  it('completes the last word while the user types', () => {
    expect(getFirstLabel('paseo nep')).toBe('Passeig de Neptú');
  });
});

describe('precision', () => {
  it.each([
    'Calle Cádiz s/n',
    'CL. CADIZ, S/N',
    'Calle Cádiz s/n, 2º',
    'Calle Cádiz, 46006',
    'Calle Cádiz Valencia',
    'Calle Cádiz esquina Ruzafa',
    'CL. CADIZ-RUZAFA',
  ])('gives the middle of the street for %j', (query) => {
    expect(geocoder.geocodeAddress(query)[0]).toMatchObject({
      label: 'Carrer de Cadis',
      lat: 39.47,
      precision: 'street',
    });
  });

  it('falls back to the nearest number on the same side, keeping the typed number', () => {
    expect(geocoder.geocodeAddress('Cadis 18')[0]).toMatchObject({
      label: 'Carrer de Cadis, 18',
      lat: 39.463,
      precision: 'nearestNumber',
    });
  });

  it('puts a missing number between two equally near ones', () => {
    expect(geocoder.geocodeAddress('Cadis 12')[0].lat).toBeCloseTo(39.462, 6);
  });

  it("gives the house number's own area", () => {
    expect(geocoder.geocodeAddress('Cadis 90')[0].area).toBe('quatre-carreres');
  });

  it('finds a place by name', () => {
    expect(geocoder.geocodeAddress('mercado central')).toMatchObject([
      { label: 'Mercat Central', precision: 'place' },
    ]);
  });
});

describe('ranking', () => {
  it.each([
    ['Plaza de la Reina', 'Plaça de la Reina'],
    ['Calle de la Reina', 'Carrer de la Reina'],
    ['Reina 4', 'Plaça de la Reina, 4'],
    ['Reina 180', 'Carrer de la Reina, 180'],
  ])('tells a street from a square of the same name in %j', (query, expectedLabel) => {
    expect(getFirstLabel(query)).toBe(expectedLabel);
  });

  it.each([
    ['an unknown name', 'Calle Inventada 10'],
    ['two typos', 'Carrer de Codus 10'],
    ['a typo and a number past the end', 'Carrer de Cadus 100'],
    ['another title', 'Calle Doctor Sorolla 3'],
    ['only a shared title', 'Calle Doctor Inventado 3'],
    ['only a shared given name', 'Calle Ángel Inventado 3'],
    ["another person's surname", 'Calle Pedro Guimerá 3'],
    ['the end of a compound name', 'Carrer del Túria 3'],
    ['a saint at the end of a compound name', 'Carrer de Santa Anna 3'],
    ['a known word that resembles a name', 'Carrer de Navarra 3'],
    ['a typo and a missing title', 'Carrer de Corolla 3'],
    ["a zone with a street's name", 'Partida de Russafa 3'],
    ['a typo and a doubled letter', 'Carrer de les Gallines 3'],
    ['two extra words', 'Carrer del Pont Vell de la Pobla Llarga 3'],
    ['another saint', 'Calle San José de Calasanz 3'],
    ['another numeral', 'Carrer de Sant Pius V, 3'],
    ["a place's name as a street", 'Calle Central 3'],
    ["another city's postcode", 'Calle Cádiz 10, 28012 Madrid'],
    ['a neighbouring town', 'Calle Cádiz 10, Torrent'],
    ['an unknown street in a known neighbourhood', 'Calle Inventada 3, Russafa'],
    ['no name', 'Calle, 5'],
    ['only punctuation', '%_*()'],
  ])('gives no result for %s', (_description, query) => {
    expect(geocoder.geocodeAddress(query)).toEqual([]);
  });
});
