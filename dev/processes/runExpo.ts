import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEVELOPMENT_DIRECTORY } from '@/dev/processes/paths';

/** Runs the Expo CLI in the development project, with the terminal inherited for its QR code. */
export async function runExpo(expoArguments: string[], environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEVELOPMENT_DIRECTORY,
    stdio: 'inherit',
    env: {
      // Otherwise the CLI contacts Expo's API and fails without an internet connection.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Lazy bundles cannot address files outside the project root.
      EXPO_NO_METRO_LAZY: '1',
      ...process.env,
      ...environment,
    },
  });

  // Expo exits first, so that the caller can then stop what it started.
  const stopExpo = () => child.kill();
  process.once('SIGINT', stopExpo).once('SIGTERM', stopExpo);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGINT', stopExpo).off('SIGTERM', stopExpo);
  if (exitCode) {
    throw new Error(`expo ${expoArguments[0]} exited with code ${exitCode}`);
  }
}
