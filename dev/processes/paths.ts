import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const DEVELOPMENT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
