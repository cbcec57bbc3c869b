import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';

const SAMPLE_PDF_PATH = 'dev/sample-data/mocs/harbour-tugboat/instructions.pdf';

/** Loads the page that a phone's WebView hosts, and returns the messages that it posts. */
async function openPdf(page: Page, bytes: Buffer) {
  const messages: { type: string; pageNumber?: number; pageCount?: number }[] = [];
  await page.exposeFunction('recordMessage', (text: string) => messages.push(JSON.parse(text)));
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.recordMessage }');
  await page.setContent(await readFile('assets/generated/pdfViewer.html', 'utf8'));
  await expect.poll(() => messages).toContainEqual({ type: 'ready' });
  await page.evaluate(`window.appendPdfChunk("${bytes.toString('base64')}"); window.openPdf();`);
  return messages;
}

test('draws the first page', async ({ page }) => {
  await openPdf(page, await readFile(SAMPLE_PDF_PATH));
  const firstPage = page.getByRole('img', { name: /^Page 1 of/ });

  const measureEntropy = async () => (await sharp(await firstPage.screenshot()).stats()).entropy;

  await expect.poll(measureEntropy).toBeGreaterThan(1);
});

test('frees the bitmap of a page that has scrolled far away', async ({ page }) => {
  await openPdf(page, await readFile(SAMPLE_PDF_PATH));
  const firstPage = page.getByRole('img', { name: /^Page 1 of/ });
  await expect(firstPage).not.toHaveAttribute('width', '0');

  await page.getByRole('img', { name: /^Page (\d+) of \1$/ }).scrollIntoViewIfNeeded();

  await expect(firstPage).toHaveAttribute('width', '0');
});

test('reports the last page at the end of the document', async ({ page }) => {
  const messages = await openPdf(page, await readFile(SAMPLE_PDF_PATH));

  await page.getByRole('img', { name: /^Page (\d+) of \1$/ }).waitFor();
  await page.evaluate('window.scrollTo(0, document.body.scrollHeight)');

  const pageCount = await page.getByRole('img').count();
  await expect
    .poll(() => messages.at(-1))
    .toEqual({ type: 'page', pageNumber: pageCount, pageCount });
});

test('allows WebAssembly, which decodes JPEG 2000 images', async ({ page }) => {
  await openPdf(page, await readFile(SAMPLE_PDF_PATH));

  // A script element is subject to the page's policy, and `page.evaluate` is not.
  await page.addScriptTag({
    content: `WebAssembly.compile(new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0]))
      .then(() => { document.title = 'compiled'; });`,
  });

  await expect(page).toHaveTitle('compiled');
});

test('reports a damaged file', async ({ page }) => {
  const messages = await openPdf(page, Buffer.from('%PDF-1.4 truncated'));

  await expect.poll(() => messages).toContainEqual({ type: 'error' });
});
