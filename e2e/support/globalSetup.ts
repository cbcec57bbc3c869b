import { buildApiServer } from '@/dev/processes/apiServer';
import { startTestApiServer } from '@/dev/processes/startTestApiServer';
import { seedDevelopmentData } from '@/dev/seed/seedDevelopmentData';

import { serveWebBuild } from './serveWebBuild';

/**
 * Serves a web build and starts a seeded server, unless E2E_WEB_URL or E2E_API_URL names one that
 * is running. Workers receive the addresses through the same variables.
 */
export default async function setUpServers() {
  const servers: { stop(): Promise<void> }[] = [];
  async function stopServers() {
    await Promise.all(servers.map((server) => server.stop()));
  }

  try {
    if (!process.env.E2E_WEB_URL) {
      const webServer = await serveWebBuild(Number(process.env.E2E_WEB_PORT ?? 0));
      servers.push(webServer);
      process.env.E2E_WEB_URL = webServer.url;
    }
    if (!process.env.E2E_API_URL) {
      await buildApiServer();
      const apiServer = await startTestApiServer(Number(process.env.E2E_API_PORT ?? 0));
      servers.push(apiServer);
      process.env.E2E_API_URL = apiServer.url;
      process.env.E2E_DATABASE_URL = apiServer.environment.DATABASE_URL;
      await seedDevelopmentData({
        apiUrl: apiServer.url,
        previewUrl: process.env.E2E_WEB_URL,
        serverEnvironment: apiServer.environment,
      });
    }
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
