import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const resolveProjectPath = relativePath =>
  path.join(ROOT_DIRECTORY, relativePath);
