/** Generates the app's API client and shared constants from the server's OpenAPI file. */
import { readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const OPENAPI_PATH = './server/openapi.json';
const CLIENT_PATH = './src/store/api/api.generated.ts';
const CONSTANTS_PATH = './src/constants/contract.generated.ts';

interface OpenApiDocument {
  paths: Record<string, Record<string, { 'x-public'?: boolean }>>;
  'x-limits': unknown;
  'x-areas': unknown;
}

async function generateClient(): Promise<void> {
  await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: './src/store/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: CLIENT_PATH,
    exportName: 'generatedApi',
    encodePathParams: true,
    useUnknown: true,
    // POST /geocode only reads; it is a POST to keep addresses out of URLs.
    endpointOverrides: [{ pattern: 'geocodeAddress', type: 'query' }],
  });
}

async function generateConstants(): Promise<void> {
  const document: OpenApiDocument = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  const publicRoutes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => operation['x-public'])
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
  const source = `
    // Generated from server/openapi.json by \`npm run generate-api\`.

    export const LIMITS = ${JSON.stringify(document['x-limits'])} as const;

    export const AREAS = ${JSON.stringify(document['x-areas'])} as const;

    export const PUBLIC_ROUTES: readonly string[] = ${JSON.stringify(publicRoutes)};
  `;
  await writeFile(CONSTANTS_PATH, source);
}

void Promise.all([generateClient(), generateConstants()]);
