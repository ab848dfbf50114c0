/**
 * Fails if a release artifact holds development or test code, or if the Android bytecode is over
 * its budget. Run it after `npm run export` and the server's build.
 */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BYTECODE_BYTES = 6_200_000;
const NON_RELEASE_PATH = /^\/?(dev|test|e2e|bench)\/|\.test\.[jt]sx?$/;

interface SourceMap {
  sources: string[];
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

function findBundle(platform: string): string {
  const directory = `build/_expo/static/js/${platform}`;
  const fileName = listFiles(directory).find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} holds no bundle`);
  return path.join(directory, fileName);
}

function assertReleasePaths(artifact: string, paths: string[]): void {
  const invalidPaths = paths.filter((filePath) => NON_RELEASE_PATH.test(filePath));
  if (invalidPaths.length > 0) throw new Error(`${artifact} includes ${invalidPaths.join(', ')}`);
  console.log(`${artifact}: ${paths.length} files, none from dev/ or test/`);
}

for (const platform of ['ios', 'android']) {
  const { sources }: SourceMap = JSON.parse(readFileSync(`${findBundle(platform)}.map`, 'utf8'));
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map lacks /src/App.tsx`);
  assertReleasePaths(`The ${platform} bundle`, sources);
}
assertReleasePaths('server/dist', listFiles('server/dist'));

const androidBytes = statSync(findBundle('android')).size;
console.log(`Android bundle: ${androidBytes} of at most ${MAX_ANDROID_BYTECODE_BYTES} bytes`);
if (androidBytes > MAX_ANDROID_BYTECODE_BYTES) process.exitCode = 1;
