import { createMigratedDatabase, dropDatabase } from '../../dev/databases.js';

export default async function createTemplateDatabase(project) {
  const templateUrl = await createMigratedDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
