import type { TestProject } from 'vitest/node';
import { createScratchDatabase } from './scratch-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run, which the test files clone. Returns the teardown. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createScratchDatabase();
  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}
