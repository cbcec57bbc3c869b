import { build } from 'esbuild';

// Entry points share one flat directory, which src/paths.ts relies on.
await build({
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'error',
});
