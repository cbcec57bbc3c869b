import { execFileSync } from 'node:child_process';

/** Workers and commands run from the build. */
export function setup() {
  execFileSync(process.execPath, ['scripts/build.js'], { stdio: 'inherit' });
}
