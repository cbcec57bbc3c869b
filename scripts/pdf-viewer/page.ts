import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// The page is a single file with no URL for a worker. This import makes PDF.js parse in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { PdfViewerMessage } from '../../types/pdfViewerMessage';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
    appendPdfChunk(base64Chunk: string): void;
    openPdf(): void;
  }
}

/** Wider than a phone's screen, so that a page stays sharp under pinch zoom. */
const CANVAS_WIDTH = 2048;
const MAX_CANVAS_HEIGHT = 4096;

const base64Chunks: string[] = [];

function postMessage(message: PdfViewerMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportError(): void {
  postMessage({ type: 'error' });
}

function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.width = 0;
  canvas.height = 0;
}

async function appendPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(CANVAS_WIDTH / width, MAX_CANVAS_HEIGHT / height),
  });
  const canvas = document.createElement('canvas');
  canvas.setAttribute('role', 'img');
  canvas.setAttribute('aria-label', `Page ${pageNumber} of ${pdf.numPages}`);
  canvas.style.aspectRatio = `${width} / ${height}`;
  releaseCanvas(canvas);
  document.body.append(canvas);

  let isNearViewport = false;
  let lastUpdate = Promise.resolve();

  // iOS limits the total canvas memory, so only pages near the viewport hold a bitmap.
  async function updateCanvas(): Promise<void> {
    const canvasContext = canvas.getContext('2d');
    if (!isNearViewport || !canvasContext) {
      releaseCanvas(canvas);
      page.cleanup();
      return;
    }
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvasContext, viewport }).promise;
  }

  new IntersectionObserver(
    (entries) => {
      isNearViewport = entries.at(-1)?.isIntersecting ?? false;
      lastUpdate = lastUpdate.then(updateCanvas).catch(reportError);
    },
    { rootMargin: '50% 0px' },
  ).observe(canvas);
}

/** Goes by the scrolled fraction, since short pages at the end never reach the top of the screen. */
function reportPosition(pageCount: number): void {
  const { scrollHeight, clientHeight } = document.documentElement;
  const scrolledFraction = window.scrollY / Math.max(1, scrollHeight - clientHeight);
  const pageNumber = Math.min(Math.max(1, Math.ceil(scrolledFraction * pageCount)), pageCount);
  postMessage({ type: 'page', pageNumber, pageCount });
}

async function showPdf(): Promise<void> {
  const data = atob(base64Chunks.splice(0).join(''));
  const pdf = await getDocument({ data, isEvalSupported: false }).promise;
  reportPosition(pdf.numPages);
  window.addEventListener('scroll', () => reportPosition(pdf.numPages));
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    await appendPage(pdf, pageNumber);
  }
}

window.appendPdfChunk = (base64Chunk) => {
  base64Chunks.push(base64Chunk);
};
window.openPdf = () => {
  showPdf().catch(reportError);
};
postMessage({ type: 'ready' });
