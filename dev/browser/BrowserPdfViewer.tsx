import type { PdfViewerProps } from '@/types/services';

export function BrowserPdfViewer({ fileUri }: PdfViewerProps) {
  return <iframe title="PDF instructions" src={fileUri} style={{ flex: 1, border: 0 }} />;
}
