import { installFixtures } from '@/dev/fake-server/installFixtures';
import { startFakeServer } from '@/dev/fake-server/startFakeServer';
import { startTestApiServer } from '@/dev/processes/startTestApiServer';
import { seedCatalog } from '@/dev/seed/seedCatalog';

export async function startFakeContractServer() {
  const server = await startFakeServer();
  await installFixtures(server);
  return server;
}

/** CONTRACT_API_URL selects a running server, whose catalog must hold set 75192-1. */
export async function startRealContractServer() {
  if (process.env.CONTRACT_API_URL) {
    return { url: process.env.CONTRACT_API_URL, stop: async () => {} };
  }
  const server = await startTestApiServer();
  const { url, environment } = server;
  await seedCatalog({ apiUrl: url, previewUrl: url, serverEnvironment: environment });
  return server;
}
