import path from 'node:path';

import {
  API_PORT,
  getLanAddress,
  PREVIEW_PORT,
  runCommand,
  runPreview,
} from '@/dev/commands/preview';
import { buildApiServer, createServerEnvironment, startApiServer } from '@/dev/processes/apiServer';
import { getDatabaseUrl } from '@/dev/processes/database';
import { DEVELOPMENT_DIRECTORY } from '@/dev/processes/paths';
import { seedDevelopmentData } from '@/dev/seed/seedDevelopmentData';

runCommand(async () => {
  const serverEnvironment = createServerEnvironment({
    DATABASE_URL: getDatabaseUrl(),
    // Every interface, so that a phone on the same network can connect.
    HOST: '0.0.0.0',
    PORT: String(API_PORT),
    MEDIA_DIRECTORY: path.join(DEVELOPMENT_DIRECTORY, '.data/media'),
  });

  console.log('Starting the API server');
  await buildApiServer();
  const server = await startApiServer(serverEnvironment);
  try {
    console.log('Seeding the sample data');
    const previewUrl = `http://${getLanAddress()}:${PREVIEW_PORT}`;
    await seedDevelopmentData({ apiUrl: server.url, previewUrl, serverEnvironment });
    await runPreview();
  } finally {
    await server.stop();
  }
});
