import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createOpenApiDocument } from './openapi-document';

async function writeOpenApiFile(): Promise<void> {
  const document = await createOpenApiDocument();
  await writeFile(join(__dirname, '../openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
}

void writeOpenApiFile();
