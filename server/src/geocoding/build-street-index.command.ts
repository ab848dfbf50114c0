import { rename, writeFile } from 'node:fs/promises';
import { getMadridDay } from '../common/madrid-time';
import { runCommand } from '../common/run-command';
import { buildStreetIndex } from './open-data/build-street-index';
import { readOpenData } from './open-data/read-open-data';
import { BUNDLED_STREET_INDEX_PATH, readStreetIndex } from './street-index';

async function writeStreetIndex(): Promise<void> {
  const [inputDirectory, outputFile] = process.argv.slice(2);
  if (!inputDirectory || !outputFile) {
    throw new Error('Usage: npm run build-street-index -- INPUT_DIRECTORY OUTPUT_FILE');
  }

  const openData = await readOpenData(inputDirectory);
  const bundledIndex = await readStreetIndex(BUNDLED_STREET_INDEX_PATH);
  const index = buildStreetIndex(openData, bundledIndex, getMadridDay(new Date()));

  // The rename is atomic, so a server that starts meanwhile never reads a partial index.
  await writeFile(`${outputFile}.tmp`, JSON.stringify(index));
  await rename(`${outputFile}.tmp`, outputFile);

  const streetCodes = new Set(openData.streets.map((street) => street.streetCode));
  const skippedEntrances = openData.entrances.filter(
    ({ streetCode }) => !streetCodes.has(streetCode),
  );
  console.log(
    `Entrances skipped because their street is retired or missing: ${skippedEntrances.length}`,
  );

  const houseNumberCount = index.streets.flatMap((street) => street.houseNumbers ?? []).length;
  console.log(
    `Wrote ${index.streets.length} streets, ${houseNumberCount} house numbers and ${index.places.length} places to ${outputFile}`,
  );
}

runCommand(writeStreetIndex);
