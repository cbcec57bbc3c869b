import { API_PORT, runCommand, runPreview } from '@/dev/commands/preview';
import { installFixtures } from '@/dev/fake-server/installFixtures';
import { startFakeServer } from '@/dev/fake-server/startFakeServer';
import { DEMO_LOGIN } from '@/dev/seed/demoLogin';

runCommand(async () => {
  const server = await startFakeServer({ host: '0.0.0.0', port: API_PORT });
  try {
    await installFixtures(server);
    server.createAccount(DEMO_LOGIN);
    await runPreview();
  } finally {
    await server.stop();
  }
});
