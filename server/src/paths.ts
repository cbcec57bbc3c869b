import path from 'node:path';

// This file runs from src/ in tests and from dist/ when built; both are one level below the root.
const SERVER_ROOT = path.dirname(import.meta.dirname);

export const MIGRATIONS_DIRECTORY = path.join(SERVER_ROOT, 'migrations');
export const DATA_DIRECTORY = path.join(SERVER_ROOT, 'data');
export const BUILD_DIRECTORY = path.join(SERVER_ROOT, 'dist');
