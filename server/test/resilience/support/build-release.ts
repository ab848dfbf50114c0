import { execFileSync } from 'node:child_process';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { createTemporaryDirectory } from '../../support/temporary-directory';

declare module 'vitest' {
  interface ProvidedContext {
    releaseDirectory: string;
  }
}

/** What a deployment needs beside dist/. It excludes dev/ and test/. */
const RELEASE_ENTRIES = ['package.json', 'node_modules', 'migrations', 'data'];

/** Compiles the server into a temporary release directory. Returns the teardown. */
export default async function buildRelease(project: TestProject): Promise<() => Promise<void>> {
  const { root } = project.config;
  const release = await createTemporaryDirectory();
  const compilerArguments = [
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(release.path, 'dist'),
  ];
  execFileSync(process.execPath, ['node_modules/typescript/bin/tsc', ...compilerArguments], {
    cwd: root,
    stdio: 'inherit',
  });
  for (const entry of RELEASE_ENTRIES) {
    await symlink(join(root, entry), join(release.path, entry));
  }
  project.provide('releaseDirectory', release.path);
  return release.remove;
}
