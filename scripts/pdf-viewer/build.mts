import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const outputDirectory = new URL('../../assets/generated/', import.meta.url);

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('page.ts', import.meta.url))],
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['safari15', 'chrome100'],
  write: false,
});
const script = outputFiles.map((outputFile) => outputFile.text).join('');
const template = await readFile(new URL('template.html', import.meta.url), 'utf8');

await mkdir(outputDirectory, { recursive: true });
await writeFile(
  new URL('pdfViewer.html', outputDirectory),
  // A replacer function keeps `$&` sequences in `script` literal.
  template.replace('<!-- script -->', () => `<script type="module">${script}</script>`),
);
