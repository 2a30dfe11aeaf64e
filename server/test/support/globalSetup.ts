import { randomUUID } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which every test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseName = `fuaye_template_${randomUUID().slice(0, 8)}`;
  const templateUrl = replaceDatabaseName(LOCAL_DATABASE_URL, templateDatabaseName);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseName', templateDatabaseName);
  return () => dropDatabase(templateUrl);
}
