import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';

import viewerPage from '@/assets/generated/pdfViewer.html';
import { useServices } from '@/hooks/useServices';
import type { PdfViewerMessage } from '@/types/pdfViewerMessage';
import type { PdfViewerProps } from '@/types/services';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

async function readViewerHtml(): Promise<string> {
  const response = await fetch(Asset.fromModule(viewerPage).uri);
  return (await response.text()).replace('<body>', `<body>${BRIDGE_SCRIPT}`);
}

/** Shows the same PDF.js page as the phone, in an iframe instead of a WebView. */
export function BrowserPdfViewer({ fileUri, onPageChange, onError }: PdfViewerProps) {
  const { fileStorage } = useServices();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  useEffect(() => {
    readViewerHtml().then(setHtml, onError);
  }, [onError]);

  useEffect(() => {
    async function handleMessage({ source, data }: MessageEvent<string>) {
      const viewerWindow = frameRef.current?.contentWindow;
      if (!viewerWindow || source !== viewerWindow) {
        return;
      }
      const message: PdfViewerMessage = JSON.parse(data);
      if (message.type === 'ready') {
        viewerWindow.appendPdfChunk(await fileStorage.readFileAsBase64(fileUri));
        viewerWindow.openPdf();
      } else if (message.type === 'page') {
        onPageChange(message);
      } else {
        onError();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [fileStorage, fileUri, onError, onPageChange]);

  return (
    <iframe
      key={fileUri}
      ref={frameRef}
      title="PDF instructions"
      srcDoc={html}
      style={{ flex: 1, border: 0 }}
    />
  );
}
