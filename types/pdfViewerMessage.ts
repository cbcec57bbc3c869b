/** What the page in `scripts/pdf-viewer/` posts to the WebView that hosts it. */
export type PdfViewerMessage =
  { type: 'ready' } | { type: 'page'; pageNumber: number; pageCount: number } | { type: 'error' };
