import { writeFile } from 'node:fs/promises';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createDependencies } from '../src/dependencies';

// The pool connects on its first query, and declaring routes sends none.
const config = parseConfig({
  DATABASE_URL: 'mysql://localhost/unused',
  SESSION_SECRET: 'unused'.repeat(6),
});
const dependencies = createDependencies(config);
const document = createApp(dependencies).getOpenAPIDocument({
  openapi: '3.0.3',
  info: { title: 'Studshelf API', version: '1.0.0' },
});

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
await dependencies.database.$client.end();
