import { networkInterfaces } from 'node:os';

import { runExpo } from '@/dev/processes/runExpo';
import { DEMO_LOGIN } from '@/dev/seed/demoLogin';

export const API_PORT = Number(process.env.API_PORT ?? 4000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

/** Runs Expo until the user stops it. Arguments after `--`, such as `--go`, are passed on. */
export async function runPreview(): Promise<void> {
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              http://localhost:${API_PORT}
  Test login       ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
`);
  await runExpo(['start', '--port', String(PREVIEW_PORT), ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_PORT: String(API_PORT),
  });
}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
