import { readFileSync } from 'node:fs';

export const OPENAPI_DOCUMENT = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Every operation of the API, with its `method`, `path` and `name` such as "GET /me". */
export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([lowercaseMethod, operation]) => {
    const method = lowercaseMethod.toUpperCase();
    return { ...operation, method, path, name: `${method} ${path}` };
  }),
);
