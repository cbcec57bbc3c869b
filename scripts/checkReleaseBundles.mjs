// Reports the size of each bundle in an `expo export --source-maps` directory, and fails if a
// bundle holds a module from dev/, e2e/ or server/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server)\//;

const [exportDirectory] = process.argv.slice(2);
const readJson = (file) => JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));
const getMegabytes = (file) => statSync(path.join(exportDirectory, file)).size / 1_000_000;

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.some((source) => /^\/?Root\.tsx$/.test(source))) {
    throw new Error(`${bundle}.map does not list sources relative to the repository root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const assetMegabytes = assets.reduce((total, asset) => total + getMegabytes(asset.path), 0);
  console.log(
    `${platform}: ${getMegabytes(bundle).toFixed(1)} MB of code, ${assetMegabytes.toFixed(1)} MB of assets`,
  );
}
