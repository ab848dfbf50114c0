import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { buildStreetIndex } from '../../src/geocoding/open-data/build-street-index';
import { formatStreetName } from '../../src/geocoding/open-data/format-street-name';
import type { Feature } from '../../src/geocoding/open-data/geojson';
import { readOpenData } from '../../src/geocoding/open-data/read-open-data';
import type { StreetIndex } from '../../src/geocoding/street-index';
import { createTemporaryDirectory, type TemporaryDirectory } from '../support/temporary-directory';

const BUNDLED_POSITION = { lat: 39.45, lon: -0.39, area: 'ciutat-vella' } as const;

let directory: TemporaryDirectory;

function buildStreet(properties: Feature['properties'] = {}): Feature {
  return {
    geometry: null,
    properties: {
      codvia: 1,
      codtipovia: 'C/',
      nomoficial: 'PROVA',
      traducnooficial: 'PRUEBA',
      fechabaja: null,
      ...properties,
    },
  };
}

function buildEntrance(coordinates: number[], properties: Feature['properties'] = {}): Feature {
  return {
    geometry: { type: 'Point', coordinates },
    properties: { codvia: 1, numportal: 1, dupli_trip: null, ...properties },
  };
}

function buildDistrict(coddistrit: string, west: number, east: number): Feature {
  const ring = [
    [west, 39.4],
    [east, 39.4],
    [east, 39.5],
    [west, 39.5],
    [west, 39.4],
  ];
  return { geometry: { type: 'Polygon', coordinates: [ring] }, properties: { coddistrit } };
}

async function writeFeatures(fileName: string, features: Feature[]): Promise<void> {
  await writeFile(
    join(directory.path, fileName),
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
}

async function buildIndex(bundledIndex: Partial<StreetIndex> = {}): Promise<StreetIndex> {
  const openData = await readOpenData(directory.path);
  return buildStreetIndex(
    openData,
    { formatVersion: 1, streets: [], places: [], ...bundledIndex },
    '2027-02-09',
  );
}

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  await writeFeatures('vias.geojson', [buildStreet()]);
  await writeFeatures('portales.geojson', [buildEntrance([-0.39, 39.45])]);
  await writeFeatures('districtes.geojson', [
    buildDistrict('1', -0.4, -0.38),
    buildDistrict('2', -0.38, -0.36),
  ]);
});

afterEach(() => directory.remove());

describe('buildStreetIndex', () => {
  it('names a street in Valencian, with its Spanish name as an alias', async () => {
    const { streets } = await buildIndex();

    expect(streets).toMatchObject([{ name: 'Carrer Prova', aliases: ['Carrer Prueba'] }]);
  });

  it.each([
    ['padding', { nomoficial: "  VALL  D'OR\u0000" }],
    ['a curly apostrophe', { nomoficial: 'VALL D’OR' }],
    ['only a translation', { nomoficial: null, traducnooficial: "VALL D'OR" }],
  ])('reads a name with %s', async (_description, properties) => {
    await writeFeatures('vias.geojson', [buildStreet(properties)]);

    expect((await buildIndex()).streets[0].name).toBe("Carrer Vall d'Or");
  });

  it('gives each house number the area that contains it, or else the nearest', async () => {
    await writeFeatures('portales.geojson', [
      buildEntrance([-0.35, 39.45], { numportal: 5 }),
      buildEntrance([-0.37, 39.45], { numportal: '3' }),
      buildEntrance([-0.39, 39.45], { numportal: 1 }),
    ]);

    const { streets } = await buildIndex();

    expect(streets[0].houseNumbers).toEqual([
      [1, 39.45, -0.39, 'ciutat-vella'],
      [3, 39.45, -0.37, 'l-eixample'],
      [5, 39.45, -0.35, 'l-eixample'],
    ]);
  });

  it('prefers the entrance without a suffix', async () => {
    await writeFeatures('portales.geojson', [
      buildEntrance([-0.39, 39.41], { dupli_trip: 'B' }),
      buildEntrance([-0.39, 39.45]),
    ]);

    const { streets } = await buildIndex();

    expect(streets[0].houseNumbers).toEqual([[1, 39.45, -0.39, 'ciutat-vella']]);
  });

  it('leaves out retired streets and streets without entrances', async () => {
    await writeFeatures('vias.geojson', [
      buildStreet(),
      buildStreet({ nomoficial: 'ANTIC', fechabaja: 820454400000 }),
      buildStreet({ nomoficial: 'BUIT', codvia: 2 }),
    ]);

    const { streets } = await buildIndex();

    expect(streets.map(({ name }) => name)).toEqual(['Carrer Prova']);
  });

  it("takes a street's particles from the bundled index", async () => {
    const { streets } = await buildIndex({
      streets: [{ name: 'Carrer de la Prova', ...BUNDLED_POSITION }],
    });

    expect(streets[0].name).toBe('Carrer de la Prova');
  });

  it('keeps the bundled places', async () => {
    const places = [{ name: 'Mercat Central', ...BUNDLED_POSITION }];

    expect((await buildIndex({ places })).places).toEqual(places);
  });

  it('credits the city, with the day of the modification', async () => {
    expect((await buildIndex()).attribution).toMatch(/Ajuntament de València.*2027-02-09/);
  });

  it.each([
    [
      'projected coordinates',
      buildEntrance([725000, 4372000]),
      /portales.geojson, features\[0\].*EPSG:4326/,
    ],
    ['swapped coordinates', buildEntrance([39.45, -0.39]), /\[longitude, latitude\]/],
    [
      'a house number that is no integer',
      buildEntrance([-0.39, 39.45], { numportal: '1,5' }),
      /numportal \("1,5"\)/,
    ],
    [
      'a missing property',
      buildEntrance([-0.39, 39.45], { codvia: undefined }),
      /codvia \(undefined\)/,
    ],
    [
      'entrances of no registered street',
      buildEntrance([-0.39, 39.45], { codvia: 9 }),
      /No codvia/,
    ],
  ])('refuses %s', async (_description, entrance, expectedMessage) => {
    await writeFeatures('portales.geojson', [entrance]);

    await expect(buildIndex()).rejects.toThrow(expectedMessage);
  });

  it('refuses a file that is not UTF-8', async () => {
    await writeFile(join(directory.path, 'vias.geojson'), '"ÀNGEL"', 'latin1');

    await expect(buildIndex()).rejects.toThrow(/vias.geojson as UTF-8/);
  });

  it('refuses one page of a paged download', async () => {
    const page = { features: [buildStreet()], exceededTransferLimit: true };
    await writeFile(join(directory.path, 'vias.geojson'), JSON.stringify(page));

    await expect(buildIndex()).rejects.toThrow(/exceededTransferLimit/);
  });
});

describe('formatStreetName', () => {
  it.each([
    ['C/', 'PERE III EL GRAN', 'Carrer Pere III el Gran'],
    ['PL', 'JAUME I', 'Plaça Jaume I'],
    ['AV', "ROCA I VALL D'OR", "Avinguda Roca i Vall d'Or"],
    ['CV', 'COL·LEGI', 'Camí Vell Col·legi'],
    ['C/', 'ANNA GIL , MESTRA', 'Carrer Anna Gil (Mestra)'],
  ])('formats %s %s as %s', (typeCode, name, expectedName) => {
    expect(formatStreetName(typeCode, name)).toBe(expectedName);
  });
});
